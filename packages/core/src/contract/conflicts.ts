import { z } from 'zod';

import { str } from './fields';

const value = z.union([z.number(), z.string(), z.null()]);

/** A value that was sent and not stored. A not-applicable mark reads `'notApplicable'`. */
export const conflictSchema = z.object({
  field: z.enum(['score', 'note', 'comment']),
  /** `changed`: somebody else changed it since. `unknown`: the draft's version has no such line. */
  reason: z.enum(['changed', 'unknown']),
  indicatorId: str.optional(),
  itemId: str.optional(),
  stored: value,
  sent: value,
});
export type ScoreConflict = z.infer<typeof conflictSchema>;

export const conflictsField = { conflicts: z.array(conflictSchema) };
