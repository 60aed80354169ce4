import { classSheetHandlers } from './class-sheet';
import { draftHandlers } from './drafts';
import { monitoringHandlers } from './monitoring';
import { printingHandlers } from './printing';
import { readingHandlers } from './reading';
import { reportHandlers } from './reports';
import { submissionHandlers } from './submission';

export const assessmentHandlers = {
  ...draftHandlers,
  ...submissionHandlers,
  ...readingHandlers,
  ...classSheetHandlers,
  ...reportHandlers,
  ...printingHandlers,
  ...monitoringHandlers,
};
