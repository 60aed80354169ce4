import type { FeatureRoutes } from '@/navigation/types';

export interface ResourceParams {
  Resources: undefined;
}

export const resourceRoutes: FeatureRoutes<ResourceParams> = {
  Resources: {
    path: 'resources',
    title: 'Resources',
    load: async () => (await import('./ResourcesScreen')).ResourcesScreen,
  },
};
