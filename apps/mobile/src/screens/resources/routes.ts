import type { FeatureRoutes } from '@/navigation/types';

export interface ResourceParams {
  Resources: undefined;
  Resource: { resourceId: string };
  ResourceEditor: { resourceId?: string } | undefined;
}

export const resourceRoutes: FeatureRoutes<ResourceParams> = {
  Resources: {
    path: 'resources',
    title: 'Resources',
    load: async () => (await import('./ResourcesScreen')).ResourcesScreen,
  },
  Resource: {
    path: 'resources/:resourceId',
    title: 'Resource',
    load: async () => (await import('./ResourceScreen')).ResourceScreen,
  },
  ResourceEditor: {
    path: 'resource-editor',
    title: 'Resource',
    needs: 'resource.write',
    load: async () => (await import('./ResourceEditorScreen')).ResourceEditorScreen,
  },
};
