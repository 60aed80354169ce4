import { allowDashboard, readDashboard } from './dashboard/read-dashboard';
import { serialiseDashboard } from './dashboard/serialise';
import { exportHandlers } from './export/handler';
import { assignmentHandlers } from './schedule/assignments';
import { punctualityHandlers } from './schedule/punctuality';
import { read } from '../kernel/handler';

export const monitoringHandlers = {
  ...assignmentHandlers,
  ...punctualityHandlers,
  ...exportHandlers,
  ...read('getQualityDashboard', {
    allow: allowDashboard,
    run: async (ctx, input) => serialiseDashboard(await readDashboard(ctx, input)),
  }),
};
