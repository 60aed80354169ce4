import type { FeatureRoutes } from '@/navigation/types';

export interface ObservationParams {
  ObservationEditor: { childId: string; draftId?: string };
  ClassObservations: { classId: string };
}

export const observationRoutes: FeatureRoutes<ObservationParams> = {
  ObservationEditor: {
    path: 'children/:childId/observe',
    title: 'Observation',
    load: async () => (await import('./ObservationEditorScreen')).ObservationEditorScreen,
  },
  ClassObservations: {
    path: 'classes/:classId/observations',
    title: 'Observations',
    roles: ['principal', 'teacher'],
    load: async () => (await import('./ClassObservationsScreen')).ClassObservationsScreen,
  },
};
