import { countOf, dotted } from '@/utils/wording';
import {
  FORM_WORDS,
  type FormGroup,
  type FormKind,
  type Framework,
  itemCountOf,
  type QualityTemplate,
  type TemplateKind,
} from '@sprout/core';

export type AnyForm = Framework | QualityTemplate;

export const FORM_OPERATIONS = {
  framework: {
    get: 'getFramework',
    list: 'listFrameworks',
    create: 'createFramework',
    update: 'updateFramework',
    import: 'importFramework',
    export: 'exportFramework',
  },
  template: {
    get: 'getQualityTemplate',
    list: 'listQualityTemplates',
    create: 'createQualityTemplate',
    update: 'updateQualityTemplate',
    import: 'importQualityTemplate',
    export: 'exportQualityTemplate',
  },
} as const;

export const TEMPLATE_KIND_LABELS: Record<TemplateKind, string> = {
  inspection: 'Inspection',
  selfcheck: 'Self-check',
};

export const kindOf = (form: AnyForm): FormKind => ('domains' in form ? 'framework' : 'template');

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** "5 dimensions · 30 items", in which no line ends between a number and its word. */
export const sizeText = (kind: FormKind, groups: FormGroup[]): string =>
  dotted(
    countOf(groups.length, FORM_WORDS[kind].group),
    countOf(itemCountOf(groups), FORM_WORDS[kind].item)
  ).replace(/(\d) /g, '$1\u00a0');
