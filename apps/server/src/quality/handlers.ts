import { actionHandlers } from './actions/handlers';
import { pdfHandlers } from './pdf/handler';
import { draftHandlers } from './records/drafts';
import { readingHandlers } from './records/reading';
import { submitHandlers } from './records/submit';

export const qualityHandlers = {
  ...draftHandlers,
  ...submitHandlers,
  ...readingHandlers,
  ...actionHandlers,
  ...pdfHandlers,
};
