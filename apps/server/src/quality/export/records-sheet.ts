import type { QualityDashboard, QualityItem } from '@sprout/core';

import type { Cell, LongWorksheet } from '../../files/export-table';
import { KIND_NAMES } from '../kind-names';
import { itemsOf, versionKey, type TemplateVersion } from '../templates';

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
  notes: [itemId: string, note: string][];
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

/** Where a template's dimensions and items go, by id. */
interface Columns {
  percent: Map<string, number>;
  item: Map<string, { score: number; max?: number; note?: number }>;
}

/** Adds one column for each dimension and item that any of the versions has, under its newest name. */
function addColumns(
  header: string[],
  prefix: string,
  newestFirst: TemplateVersion[],
  noted: Set<string>
): Columns {
  const add = (title: string): number => header.push(prefix + title) - 1;
  const columns: Columns = { percent: new Map(), item: new Map() };
  const dimensions = newestFirst.flatMap(version => version.dimensions);
  for (const { id, name } of dimensions)
    if (!columns.percent.has(id)) columns.percent.set(id, add(`${name} %`));

  const items = itemsOf(dimensions);
  const maxima = new Map<string, Set<number>>();
  for (const { id, maxScore } of items) maxima.set(id, (maxima.get(id) ?? new Set()).add(maxScore));
  for (const { id, text, maxScore } of items) {
    if (columns.item.has(id)) continue;
    const rescaled = maxima.get(id)?.size !== 1;
    columns.item.set(id, {
      score: add(rescaled ? text : `${text} (out of ${maxScore})`),
      max: rescaled ? add(`${text} (out of)`) : undefined,
      note: noted.has(id) ? add(`${text} (note)`) : undefined,
    });
  }
  return columns;
}

interface Plan {
  template: Template;
  version: TemplateVersion;
  items: QualityItem[];
  columns: Columns;
}

function rowOf(record: ExportedRecord, plan: Plan, width: number): Cell[] {
  const { template, version, columns } = plan;
  const row: Cell[] = [
    record.className,
    template.name,
    KIND_NAMES[template.kind],
    record.version,
    { date: record.completedOn },
    record.dueOn === null ? null : { date: record.dueOn },
    record.scoredBy,
    decimal(record.percent),
    ...new Array<Cell>(width - FIXED_COLUMNS.length).fill(null),
  ];
  const put = (column: number | undefined, cell: Cell): void => {
    if (column !== undefined) row[column] = cell;
  };
  version.dimensions.forEach(({ id }, at) =>
    put(columns.percent.get(id), decimal(record.percents[at]))
  );
  plan.items.forEach(({ id, maxScore }, at) => {
    put(columns.item.get(id)?.score, record.marks[at] ?? 'N/A');
    put(columns.item.get(id)?.max, maxScore);
  });
  for (const [itemId, note] of record.notes) put(columns.item.get(itemId)?.note, note);
  return row;
}

/** A row per record. What a record's version lacks stays empty. */
export function recordsSheet(
  records: ExportedRecord[],
  versions: TemplateVersion[],
  templates: Template[]
): LongWorksheet {
  const header = [...FIXED_COLUMNS];
  const used = templates.filter(({ id }) => versions.some(each => each.templateId === id));
  const plans = new Map<string, Plan>();
  for (const template of used) {
    const own = versions
      .filter(each => each.templateId === template.id)
      .sort((a, b) => b.version - a.version);
    const noted = records.flatMap(({ templateId, notes }) =>
      templateId === template.id ? notes.map(([itemId]) => itemId) : []
    );
    const columns = addColumns(
      header,
      used.length > 1 ? `${template.name}: ` : '',
      own,
      new Set(noted)
    );
    for (const version of own)
      plans.set(versionKey(template.id, version.version), {
        template,
        version,
        items: itemsOf(version.dimensions),
        columns,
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
