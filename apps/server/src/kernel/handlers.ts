import type { Handlers } from './handler';
import { accountHandlers } from '../accounts/handlers';
import { assessmentHandlers } from '../assessments/handlers';
import { bookHandlers } from '../books/handlers';
import { formHandlers } from '../forms/handlers';
import { homeHandlers } from '../home/handlers';
import { messagingHandlers } from '../messaging/handlers';
import { observationHandlers } from '../observations/handlers';
import { qualityHandlers } from '../quality/handlers';
import { resourceHandlers } from '../resources/handlers';
import { rosterHandlers } from '../roster/handlers';
import { termHandlers } from '../terms/handlers';
import { uploadHandlers } from '../uploads/handlers';

export const handlers: Handlers = {
  ...accountHandlers,
  ...homeHandlers,
  ...rosterHandlers,
  ...uploadHandlers,
  ...formHandlers,
  ...termHandlers,
  ...assessmentHandlers,
  ...qualityHandlers,
  ...observationHandlers,
  ...bookHandlers,
  ...messagingHandlers,
  ...resourceHandlers,
};
