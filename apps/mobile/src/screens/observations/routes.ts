import type { FeatureRoutes } from '@/navigation/types';

export interface ObservationParams {
  /** `others` holds the ids of more children for a new note, joined by commas. */
  ObservationEditor: { childId: string; draftId?: string; others?: string };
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
    needs: 'observation.writeSchool',
    load: async () => (await import('./ClassObservationsScreen')).ClassObservationsScreen,
  },
};
