import { attentionHandlers } from './dashboard/attention';
import { placeHandlers } from './dashboard/place';
import { allowDashboard, readDashboard } from './dashboard/read-dashboard';
import { exportHandlers } from './export/handler';
import { reportHandlers } from './report/handler';
import { assignmentHandlers } from './schedule/assignments';
import { excuseHandlers } from './schedule/excuse';
import { punctualityHandlers } from './schedule/punctuality';
import { read } from '../kernel/handler';

export const monitoringHandlers = {
  ...assignmentHandlers,
  ...excuseHandlers,
  ...punctualityHandlers,
  ...exportHandlers,
  ...attentionHandlers,
  ...placeHandlers,
  ...reportHandlers,
  ...read('getQualityDashboard', { allow: allowDashboard, run: readDashboard }),
};
