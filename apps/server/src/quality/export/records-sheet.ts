import type { QualityDashboard } from '@sprout/core';

import type { Cell, LongWorksheet } from '../../files/export-table';
import { partsAcross } from '../dashboard/figures';
import type { Parts } from '../dashboard/history';
import { KIND_NAMES } from '../kind-names';
import { versionKey } from '../templates';

export interface ExportedRecord {
  templateId: string;
  version: number;
  className: string;
  scoredBy: string;
  completedOn: string;
  dueOn: string | null;
  percent: number | null;
  /** By dimension and by item, in the version's order. A null mark is not applicable. */
  percents: (number | null)[];
  marks: (number | null)[];
  notes: [position: number, note: string][];
}

/** A version of a checklist that some of the records are on. */
export interface ExportedVersion extends Parts {
  templateId: string;
  /** Of its items, by id. */
  positions: Map<string, number>;
  /** The items on which any record has a note. */
  noted: Set<string>;
}

type Template = QualityDashboard['templates'][number];

export const decimal = (figure: number | null = null): Cell =>
  figure === null ? null : { decimal: figure };

const FIXED_COLUMNS = [
  'Class',
  'Checklist',
  'Kind',
  'Version',
  'Completed',
  'Due',
  'Scored by',
  'Overall %',
];

interface ItemColumns {
  score: number;
  max?: number;
  note?: number;
}

/** Where a template's dimensions and items go, by id. */
interface Columns {
  percent: Map<string, number>;
  item: Map<string, ItemColumns>;
}

/** Adds one column for each dimension and item that any of the versions has, under its newest name. */
function addColumns(header: string[], prefix: string, newestFirst: ExportedVersion[]): Columns {
  const add = (title: string): number => header.push(prefix + title) - 1;
  const columns: Columns = { percent: new Map(), item: new Map() };
  for (const { id, name } of partsAcross('dimensions', newestFirst))
    columns.percent.set(id, add(`${name} %`));

  const maxima = new Map<string, Set<number>>();
  for (const { id, maxScore } of newestFirst.flatMap(({ items }) => items))
    maxima.set(id, (maxima.get(id) ?? new Set()).add(maxScore));
  for (const { id, text, maxScore } of partsAcross('items', newestFirst)) {
    const rescaled = maxima.get(id)?.size !== 1;
    columns.item.set(id, {
      score: add(rescaled ? text : `${text} (out of ${maxScore})`),
      max: rescaled ? add(`${text} (out of)`) : undefined,
      note: newestFirst.some(({ noted }) => noted.has(id)) ? add(`${text} (note)`) : undefined,
    });
  }
  return columns;
}

/** The columns of one version's dimensions and items, in its order. */
interface Plan {
  template: Template;
  percents: number[];
  items: (ItemColumns & { maxScore: number })[];
}

function rowOf(record: ExportedRecord, { template, percents, items }: Plan, width: number): Cell[] {
  const row: Cell[] = [
    record.className,
    template.name,
    KIND_NAMES[template.kind],
    record.version,
    { date: record.completedOn },
    record.dueOn === null ? null : { date: record.dueOn },
    record.scoredBy,
    decimal(record.percent),
  ];
  while (row.length < width) row.push(null);
  percents.forEach((column, at) => (row[column] = decimal(record.percents[at])));
  items.forEach(({ score, max, maxScore }, at) => {
    row[score] = record.marks[at] ?? 'N/A';
    if (max !== undefined) row[max] = maxScore;
  });
  for (const [at, note] of record.notes) row[items[at]!.note!] = note;
  return row;
}

/** A row per record. What a record's version lacks stays empty. */
export function recordsSheet(
  records: Iterable<ExportedRecord>,
  versions: ExportedVersion[],
  templates: Template[]
): LongWorksheet {
  const header = [...FIXED_COLUMNS];
  const used = templates.filter(({ id }) => versions.some(each => each.templateId === id));
  const plans = new Map<string, Plan>();
  for (const template of used) {
    const own = versions
      .filter(each => each.templateId === template.id)
      .sort((a, b) => b.version - a.version);
    const columns = addColumns(header, used.length > 1 ? `${template.name}: ` : '', own);
    for (const { version, dimensions, items } of own)
      plans.set(versionKey(template.id, version), {
        template,
        percents: dimensions.map(({ id }) => columns.percent.get(id)!),
        items: items.map(({ id, maxScore }) => ({ ...columns.item.get(id)!, maxScore })),
      });
  }

  function* rows(): Generator<Cell[]> {
    for (const record of records) {
      const plan = plans.get(versionKey(record.templateId, record.version));
      if (plan) yield rowOf(record, plan, header.length);
    }
  }
  return { name: 'Records', header, rows: rows() };
}
