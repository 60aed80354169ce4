import type { FeatureRoutes } from '@/navigation/types';

export interface QualityParams {
  Quality: { part?: 'dashboard' | 'checklists' | 'actions' } | undefined;
  QualityResult: { recordId: string };
  SelfChecks: { classId?: string } | undefined;
  ActionItems: { classId?: string } | undefined;
}

export const qualityRoutes: FeatureRoutes<QualityParams> = {
  Quality: {
    path: 'quality',
    title: 'Quality',
    load: async () => (await import('./QualityScreen')).QualityScreen,
  },
  QualityResult: {
    path: 'quality-records/:recordId',
    title: 'Result',
    roles: ['principal', 'teacher'],
    load: async () => (await import('./QualityResultScreen')).QualityResultScreen,
  },
  SelfChecks: {
    path: 'self-checks',
    title: 'Self-checks',
    roles: ['principal', 'teacher'],
    load: async () => (await import('./SelfChecksScreen')).SelfChecksScreen,
  },
  ActionItems: {
    path: 'action-items',
    title: 'Action items',
    roles: ['principal', 'teacher'],
    load: async () => (await import('./ActionItemsScreen')).ActionItemsScreen,
  },
};
