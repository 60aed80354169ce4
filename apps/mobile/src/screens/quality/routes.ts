import type { FeatureRoutes } from '@/navigation/types';

export type QualityPart = 'dashboard' | 'checklists' | 'actions';

export interface QualityParams {
  Quality: { part?: QualityPart; show?: 'visitsDue' } | undefined;
  PlaceQuality: { classId: string; templateId?: string; from?: string; to?: string };
  QualityResult: { recordId: string };
  QualityItems: { recordId: string };
  QualityRecords:
    | { classId?: string; templateId?: string; dimensionId?: string; from?: string; to?: string }
    | undefined;
  SelfChecks: { classId?: string; part?: 'checks' | 'assignments' | 'punctuality' } | undefined;
  Areas: undefined;
  ActionItem: { actionId: string };
  ActionItems: { classId?: string } | undefined;
}

export const qualityRoutes: FeatureRoutes<QualityParams> = {
  Quality: {
    path: 'quality',
    title: 'Quality',
    load: async () => (await import('./QualityScreen')).QualityScreen,
  },
  PlaceQuality: {
    path: 'quality-places/:classId',
    title: 'Quality',
    needs: 'quality.manage',
    load: async () => (await import('./place/PlaceQualityScreen')).PlaceQualityScreen,
  },
  QualityResult: {
    path: 'quality-records/:recordId',
    title: 'Result',
    needs: 'quality.read',
    load: async () => (await import('./QualityResultScreen')).QualityResultScreen,
  },
  QualityItems: {
    path: 'quality-records/:recordId/items',
    title: 'Every item',
    needs: 'quality.read',
    load: async () => (await import('./QualityItemsScreen')).QualityItemsScreen,
  },
  QualityRecords: {
    path: 'quality-records',
    title: 'Records',
    needs: 'quality.manage',
    load: async () => (await import('./QualityRecordsScreen')).QualityRecordsScreen,
  },
  SelfChecks: {
    path: 'self-checks',
    title: 'Self-checks',
    needs: 'quality.read',
    load: async () => (await import('./SelfChecksScreen')).SelfChecksScreen,
  },
  Areas: {
    path: 'areas',
    title: 'Areas',
    needs: 'quality.manage',
    load: async () => (await import('./AreasScreen')).AreasScreen,
  },
  ActionItem: {
    path: 'action-items/:actionId',
    title: 'Action item',
    needs: 'quality.read',
    load: async () => (await import('./ActionItemScreen')).ActionItemScreen,
  },
  ActionItems: {
    path: 'action-items',
    title: 'Action items',
    needs: 'quality.read',
    load: async () => (await import('./ActionItemsScreen')).ActionItemsScreen,
  },
};
