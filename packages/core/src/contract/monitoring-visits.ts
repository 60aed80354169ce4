import { z } from 'zod';

import { maybeStr, str } from './fields';

/** A place that has had no visit on a checklist in the month or term that the checklist asks for. */
export const visitDueSchema = z.object({
  templateId: str,
  templateName: str,
  classId: str,
  className: str,
  /** Null if it has never had one. */
  lastOn: maybeStr,
  /** The last day of the month or term; null for a term without an end. */
  dueBy: maybeStr,
});
export type VisitDue = z.infer<typeof visitDueSchema>;
