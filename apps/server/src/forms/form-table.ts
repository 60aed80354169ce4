import {
  FORM_COLUMNS,
  type FormColumn,
  type FormGroup,
  type FormKind,
  LEVEL_COLUMNS,
} from '@sprout/core';

import type { Cell, Worksheet } from '../files/table';

const ALWAYS_THERE: FormColumn[] = ['group', 'text', 'maxScore', 'guidance'];

const rowsOf = ({ name, items }: FormGroup): Partial<Record<FormColumn, Cell>>[] =>
  items.map((item, at) => ({
    group: name,
    // An empty cell would continue the heading above it.
    subgroup: item.subgroup ?? (items[at - 1]?.subgroup && '–'),
    text: item.text,
    maxScore: item.maxScore,
    guidance: item.guidance,
    critical: item.critical ? 'Yes' : null,
    ...Object.fromEntries(LEVEL_COLUMNS.map((column, index) => [column, item.levels?.[index]])),
    atHome: item.atHome,
  }));

/** A form as the table that the importer reads. */
export function formTable(kind: FormKind, groups: FormGroup[]): Worksheet {
  const rows = groups.flatMap(rowsOf);
  const columns = (Object.entries(FORM_COLUMNS[kind]) as [FormColumn, string][]).filter(
    ([column]) => ALWAYS_THERE.includes(column) || rows.some(row => row[column])
  );
  return {
    name: kind === 'template' ? 'Checklist' : 'Framework',
    header: columns.map(([, heading]) => heading),
    rows: rows.map(row => columns.map(([column]) => row[column] ?? null)),
  };
}
