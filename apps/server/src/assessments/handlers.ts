import { classViewHandlers } from './class-view';
import { deliveryHandlers } from './delivery';
import { draftHandlers } from './drafts';
import { excusalHandlers } from './excusals';
import { printingHandlers } from './printing';
import { progressHandlers } from './progress';
import { readingHandlers } from './reading';
import { releaseHandlers } from './release';
import { reportHandlers } from './reports';
import { submissionHandlers } from './submission';
import { summaryHandlers } from './summaries';

export const assessmentHandlers = {
  ...draftHandlers,
  ...submissionHandlers,
  ...excusalHandlers,
  ...readingHandlers,
  ...classViewHandlers,
  ...reportHandlers,
  ...releaseHandlers,
  ...deliveryHandlers,
  ...printingHandlers,
  ...progressHandlers,
  ...summaryHandlers,
};
