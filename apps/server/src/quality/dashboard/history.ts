import type { Dimension, QualityItem, Ratio } from '@sprout/core';

import { columnOf, type Column, type Span } from './column';

/** What one version of a checklist scores. */
export interface Parts {
  version: number;
  dimensions: Dimension[];
  items: QualityItem[];
}

export type PartKind = 'dimensions' | 'items';

/** A submitted record. Its points are in its version's order; those out of 0 are not applicable. */
export interface Row extends Record<PartKind, Ratio[]> {
  id: string;
  revision: number | null;
  templateId: string;
  parts: Parts;
  classId: string;
  day: string;
  percent: number;
  overall: Ratio;
}

/** The first and last day. */
export type Days = readonly [string, string];

/** All that has been submitted on one checklist. Its dimensions and items are matched by id. */
export interface History extends Record<PartKind, Map<string, Column>> {
  /** By place, and then in the order of time, so that a place's period is one span. */
  rows: Row[];
  /** Each row's day as a number, which is quicker to compare. */
  times: Float64Array;
  places: Map<string, Span>;
  /** Each place's rows again, by `YYYY-MM`. */
  months: Map<string, Map<string, Span>>;
  versions: Map<number, Parts>;
  overall: Column;
}

function spansBy(
  rows: readonly Row[],
  within: Span,
  keyOf: (row: Row) => string
): Map<string, Span> {
  const spans = new Map<string, Span>();
  for (let at = within.first; at < within.end; at++) {
    const key = keyOf(rows[at]!);
    spans.set(key, { first: spans.get(key)?.first ?? at, end: at + 1 });
  }
  return spans;
}

function columnsOf(rows: readonly Row[], kind: PartKind): Map<string, Column> {
  const points = new Map<string, Ratio[]>();
  rows.forEach((row, at) =>
    row.parts[kind].forEach(({ id }, part) => {
      if (!points.has(id)) points.set(id, new Array<Ratio>(rows.length).fill({ sum: 0, of: 0 }));
      points.get(id)![at] = row[kind][part]!;
    })
  );
  return new Map([...points].map(([id, ratios]) => [id, columnOf(ratios)]));
}

/** `rows` are by place, and then in the order of time. */
export function historyOf(rows: Row[]): History {
  const places = spansBy(rows, { first: 0, end: rows.length }, row => row.classId);
  return {
    rows,
    times: Float64Array.from(rows, row => Date.parse(row.day)),
    places,
    months: new Map(
      [...places].map(([id, span]) => [id, spansBy(rows, span, row => row.day.slice(0, 7))])
    ),
    versions: new Map(rows.map(({ parts }) => [parts.version, parts])),
    overall: columnOf(rows.map(row => row.overall)),
    dimensions: columnsOf(rows, 'dimensions'),
    items: columnsOf(rows, 'items'),
  };
}

/** Halves its way to the first row of a span that is not before a time. */
function firstFrom(times: Float64Array, { first, end }: Span, time: number): number {
  while (first < end) {
    const middle = (first + end) >> 1;
    if (times[middle]! < time) first = middle + 1;
    else end = middle;
  }
  return first;
}

/** The records in a period of each of these places that has any. */
export function spansOf(
  { times, places }: History,
  days: Days,
  placeIds: readonly string[] = [...places.keys()]
): Span[] {
  const [from, to] = [Date.parse(days[0]), Date.parse(days[1]) + 1];
  return placeIds
    .map(id => places.get(id) ?? { first: 0, end: 0 })
    .map(all => ({ first: firstFrom(times, all, from), end: firstFrom(times, all, to) }))
    .filter(({ first, end }) => first < end);
}

export const countOf = (spans: readonly Span[]): number =>
  spans.reduce((count, { first, end }) => count + end - first, 0);

/** The scores of a place's last few records before `end`, oldest first. */
export function scoresBefore({ rows, places }: History, end: number, most: number): number[] {
  const { first } = places.get(rows[end - 1]!.classId)!;
  return rows.slice(Math.max(first, end - most), end).map(row => row.percent);
}
