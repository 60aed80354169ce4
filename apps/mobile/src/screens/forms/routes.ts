import type { FeatureRoutes } from '@/navigation/types';
import type { FormKind, TemplateKind } from '@sprout/core';

export interface FormParams {
  Frameworks: undefined;
  Terms: undefined;
  FormEditor: {
    kind: FormKind;
    id?: string;
    copyOf?: string;
    /** What a new or copied template starts as. */
    templateKind?: TemplateKind;
    /** Opens on the file import. */
    start?: 'import';
  };
}

export const formRoutes: FeatureRoutes<FormParams> = {
  Frameworks: {
    path: 'frameworks',
    title: 'Frameworks',
    needs: 'form.manage',
    load: async () => (await import('./FrameworksScreen')).FrameworksScreen,
  },
  Terms: {
    path: 'terms',
    title: 'Terms',
    needs: 'term.manage',
    load: async () => (await import('./TermsScreen')).TermsScreen,
  },
  FormEditor: {
    path: 'editor/:kind',
    title: 'Editor',
    needs: 'form.manage',
    load: async () => (await import('./FormEditorScreen')).FormEditorScreen,
  },
};
