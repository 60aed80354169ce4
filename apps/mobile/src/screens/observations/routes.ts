import type { FeatureRoutes } from '@/navigation/types';

export interface ObservationParams {
  ObservationEditor: { childId: string; draftId?: string };
}

export const observationRoutes: FeatureRoutes<ObservationParams> = {
  ObservationEditor: {
    path: 'children/:childId/observe',
    title: 'Observation',
    load: async () => (await import('./ObservationEditorScreen')).ObservationEditorScreen,
  },
};
