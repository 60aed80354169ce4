import type { QualityItem } from '@sprout/core';

import { itemsOf, type TemplateVersion } from '../templates';

/** A template's version as columns of a sheet: the overall score, then each dimension, then each item. */
export interface Layout extends TemplateVersion {
  items: QualityItem[];
  dimensionColumns: Map<string, number>;
  itemColumns: Map<string, number>;
}

export function layOut({ templateId, version, dimensions }: TemplateVersion): Layout {
  const items = itemsOf(dimensions);
  return {
    templateId,
    version,
    dimensions,
    items,
    dimensionColumns: new Map(dimensions.map(({ id }, at) => [id, 1 + at])),
    itemColumns: new Map(items.map(({ id }, at) => [id, 1 + dimensions.length + at])),
  };
}

/** Stands for the column of something that a version lacks. */
export const ABSENT = -1;

/** Some things that are scored, as the way to their columns in each version. */
export interface Measures {
  count: number;
  columnsIn(layout: Layout): readonly number[];
}

function measuresOf(count: number, find: Measures['columnsIn']): Measures {
  const found = new Map<Layout, readonly number[]>();
  return {
    count,
    columnsIn: layout => found.get(layout) ?? found.set(layout, find(layout)).get(layout)!,
  };
}

type Parts = readonly { id: string }[];

/** The overall score, and then these dimensions. */
export const overallAnd = (dimensions: Parts): Measures =>
  measuresOf(1 + dimensions.length, ({ dimensionColumns }) => [
    0,
    ...dimensions.map(({ id }) => dimensionColumns.get(id) ?? ABSENT),
  ]);

export const theseItems = (items: Parts): Measures =>
  measuresOf(items.length, ({ itemColumns }) =>
    items.map(({ id }) => itemColumns.get(id) ?? ABSENT)
  );

/** The dimensions or items of several versions, each id once. The newest names and orders them; those that it dropped follow. */
export function across<T extends { id: string }>(
  layouts: readonly Layout[],
  partsOf: (layout: Layout) => readonly T[]
): readonly T[] {
  if (layouts.length === 1) return partsOf(layouts[0]!);
  const parts = new Map<string, T>();
  for (const layout of layouts.toSorted((a, b) => b.version - a.version))
    for (const part of partsOf(layout)) if (!parts.has(part.id)) parts.set(part.id, part);
  return [...parts.values()];
}
