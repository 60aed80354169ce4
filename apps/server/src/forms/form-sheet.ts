import type { FormGroup, FormKind } from '@sprout/core';

import { standardHeader } from './import/columns';
import type { Sheet } from '../files/export-table';

/** A form as the table that the importer reads. */
export const formSheet = (kind: FormKind, groups: FormGroup[]): Sheet => ({
  name: kind === 'template' ? 'Checklist' : 'Framework',
  header: standardHeader(kind),
  rows: groups.flatMap(group =>
    group.items.map(({ text, maxScore, guidance }) => [
      group.name,
      text,
      ...(maxScore === undefined ? [] : [maxScore]),
      guidance ?? null,
    ])
  ),
});
