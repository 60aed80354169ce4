import { accountRoutes } from '@/screens/accounts/routes';
import { bookRoutes } from '@/screens/books/routes';
import { formRoutes } from '@/screens/forms/routes';
import { homeRoutes } from '@/screens/home/routes';
import { messageRoutes } from '@/screens/messages/routes';
import { observationRoutes } from '@/screens/observations/routes';
import { qualityRoutes } from '@/screens/quality/routes';
import { reportRoutes } from '@/screens/reports/routes';
import { resourceRoutes } from '@/screens/resources/routes';
import { rosterRoutes } from '@/screens/roster/routes';
import { schoolYearRoutes } from '@/screens/school-year/routes';
import { scoringRoutes } from '@/screens/scoring/routes';
import { syncRoutes } from '@/screens/sync/routes';

import type { RouteEntry, RouteName } from './types';

/** Every feature's routes. Each feature checks its screens' props; here they no longer matter. */
export const ROUTES = {
  ...accountRoutes,
  ...bookRoutes,
  ...formRoutes,
  ...homeRoutes,
  ...messageRoutes,
  ...observationRoutes,
  ...qualityRoutes,
  ...reportRoutes,
  ...resourceRoutes,
  ...rosterRoutes,
  ...schoolYearRoutes,
  ...scoringRoutes,
  ...syncRoutes,
} as Record<RouteName, RouteEntry<never>> as Record<RouteName, RouteEntry<object>>;
