import type { FeatureRoutes } from '@/navigation/types';

export interface SchoolYearParams {
  RosterImport: undefined;
  MoveUp: undefined;
}

export const schoolYearRoutes: FeatureRoutes<SchoolYearParams> = {
  RosterImport: {
    path: 'roster-import',
    title: 'Import the roster',
    needs: 'class.manage',
    load: async () => (await import('./RosterImportScreen')).RosterImportScreen,
  },
  MoveUp: {
    path: 'move-up',
    title: 'Move up',
    needs: 'class.manage',
    load: async () => (await import('./MoveUpScreen')).MoveUpScreen,
  },
};
