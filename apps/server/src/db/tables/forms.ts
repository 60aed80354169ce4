import type {
  Framework,
  QualityTemplate,
  RolloverCounts,
  TemplateKind,
  VisitEvery,
} from '@sprout/core';

import type { Flag } from '../database';
import type { Json } from './common';

export type FrameworkContent = Pick<
  Framework,
  'name' | 'description' | 'ageBand' | 'levels' | 'domains'
>;
export type TemplateContent = Pick<QualityTemplate, 'name' | 'description' | 'dimensions'>;

export interface FormTables {
  /** Frameworks and quality templates. `name` and `version` are the latest. */
  forms: {
    id: string;
    kindergartenId: string;
    kind: 'framework' | TemplateKind;
    name: string;
    version: number;
    archived: Flag;
    areaIds: Json<string[]>;
    visitEvery: VisitEvery | null;
    createdBy: string;
    seq: number;
  };
  /** Never changed once written. */
  formVersions: {
    formId: string;
    version: number;
    content: Json<FrameworkContent | TemplateContent>;
  };
  terms: {
    id: string;
    kindergartenId: string;
    name: string;
    startsOn: string;
    endsOn: string | null;
    assessmentsDueOn: string | null;
    createdBy: string;
    seq: number;
  };
  /** Every name that a term has had. */
  termNames: { kindergartenId: string; nameKey: string; termId: string };
  /** Each moving up that was carried out, with what it answered. */
  rollovers: RolloverCounts & { kindergartenId: string; id: string; doneOn: string };
  /** Where a child was until a day on which they moved, left or came; null for not attending. */
  formerClasses: { childId: string; leftOn: string; classId: string | null };
}

export const FORM_TABLES = [
  'forms',
  'formVersions',
  'terms',
  'termNames',
  'rollovers',
  'formerClasses',
] as const;
