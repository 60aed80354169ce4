import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ApiError, nameKey } from '@sprout/core';

import { exportTable } from '../../../src/files/export-table';
import { formTable } from '../../../src/forms/form-table';
import { readForm } from '../../../src/forms/import/read-form';

const PIECES = [
  ...'=+-@\'",;\t\n <&>0é林ن🦕\uFFFD\x07',
  '_x0041_',
  'Total',
  'Item',
  '1E3',
  '&amp;',
];
const text = fc
  .string({ unit: fc.constantFrom(...PIECES), minLength: 1, maxLength: 6 })
  .map(value => value.trim())
  .filter(Boolean);

const groupsOf = kind => {
  const fields = {
    text,
    guidance: text,
    subgroup: text.filter(value => value !== '-'),
    ...(kind === 'template' && {
      maxScore: fc.integer({ min: 1, max: 100 }),
      critical: fc.constant(true),
    }),
    ...(kind === 'framework' && {
      levels: fc.array(text, { minLength: 5, maxLength: 5 }),
      atHome: text,
    }),
  };
  const requiredKeys = Object.keys(fields).filter(key => key === 'text' || key === 'maxScore');
  const items = fc.array(fc.record(fields, { requiredKeys }), { minLength: 1, maxLength: 4 });
  return fc.uniqueArray(fc.record({ name: text, items }), {
    selector: group => nameKey(group.name),
    minLength: 1,
    maxLength: 4,
  });
};

describe.each(['framework', 'template'])('a %s', kind => {
  it.each(['csv', 'xlsx'])('comes back from its %s export unchanged', async format => {
    await fc.assert(
      fc.asyncProperty(groupsOf(kind), async groups => {
        const { bytes } = await exportTable({
          title: 'Form',
          format,
          sheets: [formTable(kind, groups)],
        });
        // An item that is called "Total" is named as skipped, and can be put back.
        const { skipped } = await readForm({ kind, bytes }).catch(error => error.details);
        expect(skipped.filter(row => !row.text.includes('Total'))).toEqual([]);
        const rows = Object.fromEntries(skipped.map(row => [row.key, true]));
        const { groups: read } = await readForm({ kind, bytes, choices: { rows } });
        expect(
          read.map(({ name, items }) => ({ name, items: items.map(({ id, ...item }) => item) }))
        ).toEqual(groups);
      }),
      { numRuns: format === 'csv' ? 300 : 40 }
    );
  });

  it('is either read from a damaged file or refused as bad input', async () => {
    const sheet = formTable(kind, [{ name: 'A', items: [{ text: 'a, "b"\nc', maxScore: 5 }] }]);
    const files = await Promise.all(
      ['csv', 'xlsx'].map(format => exportTable({ title: 'Form', format, sheets: [sheet] }))
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), fc.nat(), fc.nat(255), async (file, at, byte) => {
        const bytes = Uint8Array.from(file.bytes);
        bytes[at % bytes.length] = byte;
        const outcome = await readForm({ kind, bytes }).catch(error => error);
        expect(
          outcome instanceof ApiError ? outcome.status === 400 : outcome.groups.length > 0
        ).toBe(true);
      })
    );
  });
});
