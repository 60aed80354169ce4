import type { FeatureRoutes } from '@/navigation/types';

export interface SyncParams {
  NeedsAttention: undefined;
}

export const syncRoutes: FeatureRoutes<SyncParams> = {
  NeedsAttention: {
    path: 'needs-attention',
    title: 'Needs attention',
    load: async () => (await import('./NeedsAttentionScreen')).NeedsAttentionScreen,
  },
};
