import { actionHandlers } from './actions/handlers';
import { allowDashboard, readDashboard } from './dashboard/read-dashboard';
import { serialiseDashboard } from './dashboard/serialise';
import { exportHandlers } from './export/handler';
import { pdfHandlers } from './pdf/handler';
import { draftHandlers } from './records/drafts';
import { readingHandlers } from './records/reading';
import { submitHandlers } from './records/submit';
import { assignmentHandlers } from './schedule/assignments';
import { punctualityHandlers } from './schedule/punctuality';
import { read } from '../kernel/handler';

export const qualityHandlers = {
  ...draftHandlers,
  ...submitHandlers,
  ...readingHandlers,
  ...actionHandlers,
  ...assignmentHandlers,
  ...punctualityHandlers,
  ...pdfHandlers,
  ...exportHandlers,
  ...read('getQualityDashboard', {
    allow: allowDashboard,
    run: async (ctx, input) => serialiseDashboard(await readDashboard(ctx, input)),
  }),
};
