import { NoAccess, Screen } from '@/components/common';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import { extentOf, type Role } from '@sprout/core';

import { LazyScreen } from './LazyScreen';
import { ROUTES } from './routes';
import type { RouteName } from './types';

interface RouteScreenProps {
  role: Role | undefined;
  route: { name: RouteName };
  navigation: unknown;
}

/** What every route renders: its check of the right, its error boundary, then its own screen. */
export const RouteScreen = ({ role, ...props }: RouteScreenProps) => {
  const { title, needs } = ROUTES[props.route.name];
  const allowed = !needs || (role !== undefined && extentOf(needs, role) !== undefined);

  return allowed ? (
    <CrashBoundary title={title}>
      <LazyScreen name={props.route.name} screenProps={props} />
    </CrashBoundary>
  ) : (
    <Screen title={title}>
      <NoAccess />
    </Screen>
  );
};
