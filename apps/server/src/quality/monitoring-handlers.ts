import { allowDashboard, readDashboard } from './dashboard/read-dashboard';
import { exportHandlers } from './export/handler';
import { assignmentHandlers } from './schedule/assignments';
import { excuseHandlers } from './schedule/excuse';
import { punctualityHandlers } from './schedule/punctuality';
import { read } from '../kernel/handler';

export const monitoringHandlers = {
  ...assignmentHandlers,
  ...excuseHandlers,
  ...punctualityHandlers,
  ...exportHandlers,
  ...read('getQualityDashboard', { allow: allowDashboard, run: readDashboard }),
};
