import { z } from 'zod';

import { parseStored } from '@/utils/stored-text';
import { classSheetRowSchema, type OutputOf } from '@sprout/core';

// A class's sheet holds every child's scores. A save stores only that child's row, as a patch.

export type ClassSheet = OutputOf<'getClassSheet'>;

const patchSchema = z.object({ at: z.number(), row: classSheetRowSchema });

/** The text of each row that a save has replaced, by child. */
export const patchesBetween = (
  before: ClassSheet,
  after: ClassSheet,
  at: number
): [childId: string, text: string][] =>
  after.rows
    .filter((row, index) => row !== before.rows[index])
    .map(row => [row.child.id, JSON.stringify({ at, row })]);

/** The sheet stored at a moment, with the patches made since; null if one of them is damaged. */
export function withPatches(sheet: ClassSheet, at: number, texts: string[]): ClassSheet | null {
  const rows = new Map(sheet.rows.map(row => [row.child.id, row]));
  for (const text of texts) {
    const patch = parseStored(patchSchema, text);
    if (!patch) return null;
    // Another tab may have stored a newer sheet without knowing of this patch.
    if (patch.at >= at && rows.has(patch.row.child.id)) rows.set(patch.row.child.id, patch.row);
  }
  return { ...sheet, rows: [...rows.values()] };
}
