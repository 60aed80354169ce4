import type { FeatureRoutes } from '@/navigation/types';

export interface HomeParams {
  Home: undefined;
}

export const homeRoutes: FeatureRoutes<HomeParams> = {
  Home: {
    path: 'home',
    title: 'Home',
    load: async () => (await import('./HomeScreen')).HomeScreen,
  },
};
