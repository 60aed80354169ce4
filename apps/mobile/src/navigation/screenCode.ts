import type { ComponentType } from 'react';

import { ROUTES } from './routes';
import type { RouteName } from './types';

const loaded = new Map<RouteName, ComponentType<object>>();

export const loadedScreen = (name: RouteName): ComponentType<object> | undefined =>
  loaded.get(name);

export const loadScreen = async (name: RouteName): Promise<void> => {
  loaded.set(name, await ROUTES[name].load());
};

/**
 * Fetches every screen's code and the charts', so that a browser which loses its connection can still open them.
 * One that fails here is fetched again when it is opened.
 */
export const loadAllScreens = async (): Promise<void> => {
  await Promise.allSettled([
    ...(Object.keys(ROUTES) as RouteName[]).map(loadScreen),
    import('@/components/common/charts/kit'),
  ]);
};
