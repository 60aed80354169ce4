import { actionHandlers } from './actions/handlers';
import { draftHandlers } from './records/drafts';
import { readingHandlers } from './records/reading';
import { submitHandlers } from './records/submit';
import { assignmentHandlers } from './schedule/assignments';
import { punctualityHandlers } from './schedule/punctuality';

export const qualityHandlers = {
  ...draftHandlers,
  ...submitHandlers,
  ...readingHandlers,
  ...actionHandlers,
  ...assignmentHandlers,
  ...punctualityHandlers,
};
