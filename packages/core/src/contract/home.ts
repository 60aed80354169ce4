import { z } from 'zod';

import { countFields, reportSchema } from './assessments';
import { familyNewsSchema } from './books';
import { idField, maybeStr, num, str } from './fields';
import { noticeSchema } from './messaging';
import { about } from './operation';
import { qualityTasksSchema } from './quality';

const inTerm = { term: str, termId: str };

const assessmentTaskSchema = z.object({
  classId: str,
  className: str,
  ...inTerm,
  frameworkId: str,
  ...countFields,
});
export type AssessmentTask = z.infer<typeof assessmentTaskSchema>;

const termTotalsSchema = z.object({ ...inTerm, dueOn: maybeStr, ...countFields });
export type TermTotals = z.infer<typeof termTotalsSchema>;

const returnedSchema = z.object({
  assessmentId: str,
  childId: str,
  childName: str,
  frameworkId: str,
  ...inTerm,
  returnNote: maybeStr,
});
export type ReturnedAssessment = z.infer<typeof returnedSchema>;

export const homeSchema = z.object({
  /** In the kindergarten's time zone. */
  today: str,
  /** The caller's classes that are not archived. */
  classCount: num,
  /** For a principal: the last term has ended, so the next should be started. */
  termEnded: z.boolean(),
  /** The caller's unfinished classes. */
  assessments: z.array(assessmentTaskSchema),
  /** For each term among those, all the caller's classes together, finished ones included. */
  assessmentTotals: z.array(termTotalsSchema).default([]),
  /** Reopened and not yet submitted again, in any term. */
  returned: z.array(returnedSchema).default([]),
  /** For a principal: how many reports wait to be released. */
  heldReports: z.array(z.object({ ...inTerm, count: num })).default([]),
  /** For a guardian: the released reports that they have not opened, newest first. */
  newReports: z.array(reportSchema).default([]),
  quality: qualityTasksSchema,
  unreadMessages: num,
  notices: z.array(noticeSchema),
  ...familyNewsSchema.shape,
});
export type HomeSummary = z.infer<typeof homeSchema>;

const { get } = about({
  shows: [
    'assessments',
    'quality',
    'messages',
    'books',
    'observations',
    'forms',
    'terms',
    'members',
    'roster',
  ],
  outdates: [],
});

export const homeOperations = {
  getHome: get(
    '/home',
    'Notices, due tasks and unread counts',
    z.object({ kindergartenId: idField }),
    homeSchema
  ),
};
