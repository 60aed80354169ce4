import { FORM_COLUMNS, type FormGroup, type FormKind } from '@sprout/core';

import type { Sheet } from '../files/export-table';

/** A form as the table that the importer reads. */
export const formSheet = (kind: FormKind, groups: FormGroup[]): Sheet => ({
  name: kind === 'template' ? 'Checklist' : 'Framework',
  header: FORM_COLUMNS[kind],
  rows: groups.flatMap(group =>
    group.items.map(({ text, maxScore, guidance }) => [
      group.name,
      text,
      ...(maxScore === undefined ? [] : [maxScore]),
      guidance ?? null,
    ])
  ),
});
