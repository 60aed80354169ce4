import type { FeatureRoutes } from '@/navigation/types';

export interface FormParams {
  Frameworks: undefined;
  Terms: undefined;
  FormEditor: { kind: 'framework' | 'template'; id?: string; copyOf?: string };
}

export const formRoutes: FeatureRoutes<FormParams> = {
  Frameworks: {
    path: 'frameworks',
    title: 'Frameworks',
    roles: ['principal'],
    load: async () => (await import('./FrameworksScreen')).FrameworksScreen,
  },
  Terms: {
    path: 'terms',
    title: 'Terms',
    roles: ['principal'],
    load: async () => (await import('./TermsScreen')).TermsScreen,
  },
  FormEditor: {
    path: 'editor/:kind',
    title: 'Editor',
    roles: ['principal'],
    load: async () => (await import('./FormEditorScreen')).FormEditorScreen,
  },
};
