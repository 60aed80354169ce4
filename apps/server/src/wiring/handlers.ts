import { erasureHandlers } from '../accounts/erasure';
import { accountHandlers } from '../accounts/handlers';
import { resetCodeHandlers } from '../accounts/reset-codes';
import { signInHandlers } from '../accounts/sign-in';
import { assessmentHandlers } from '../assessments/handlers';
import { bookHandlers } from '../books/handlers';
import { formHandlers } from '../forms/handlers';
import { homeHandlers } from '../home/handlers';
import { serverInfoHandlers } from '../http/server-info';
import type { Handlers } from '../kernel/handler';
import { messagingHandlers } from '../messaging/handlers';
import { observationHandlers } from '../observations/handlers';
import { qualityHandlers } from '../quality/handlers';
import { monitoringHandlers } from '../quality/monitoring-handlers';
import { resourceHandlers } from '../resources/handlers';
import { rosterHandlers } from '../roster/handlers';
import { schoolYearHandlers } from '../school-year/handlers';
import { termHandlers } from '../terms/handlers';
import { uploadHandlers } from '../uploads/handlers';

export const handlers: Handlers = {
  ...serverInfoHandlers,
  ...signInHandlers,
  ...resetCodeHandlers,
  ...erasureHandlers,
  ...accountHandlers,
  ...homeHandlers,
  ...rosterHandlers,
  ...uploadHandlers,
  ...formHandlers,
  ...termHandlers,
  ...schoolYearHandlers,
  ...assessmentHandlers,
  ...qualityHandlers,
  ...monitoringHandlers,
  ...observationHandlers,
  ...bookHandlers,
  ...messagingHandlers,
  ...resourceHandlers,
};
