import { z } from 'zod';

import { assessmentTaskSchema } from './assessments';
import { idField, num, str } from './fields';
import { noticeSchema } from './messaging';
import { about } from './operation';
import { qualityTasksSchema } from './quality';

export const homeSchema = z.object({
  /** In the kindergarten's time zone. */
  today: str,
  /** The caller's classes that are not archived. */
  classCount: num,
  /** For a principal: the last term has ended, so the next should be started. */
  termEnded: z.boolean(),
  assessments: z.array(assessmentTaskSchema),
  quality: qualityTasksSchema,
  unreadMessages: num,
  notices: z.array(noticeSchema),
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
