import { actionExportHandlers } from './actions/export';
import { actionHandlers } from './actions/handlers';
import { areaHandlers } from './areas';
import { pdfHandlers } from './pdf/handler';
import { acknowledgeHandlers } from './records/acknowledge';
import { draftHandlers } from './records/drafts';
import { readingHandlers } from './records/reading';
import { removalHandlers } from './records/removal';
import { submitHandlers } from './records/submit';

export const qualityHandlers = {
  ...areaHandlers,
  ...draftHandlers,
  ...submitHandlers,
  ...removalHandlers,
  ...acknowledgeHandlers,
  ...readingHandlers,
  ...actionHandlers,
  ...actionExportHandlers,
  ...pdfHandlers,
};
