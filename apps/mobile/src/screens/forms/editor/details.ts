import { z } from 'zod';

import { type AnyForm, TEMPLATE_KIND_LABELS } from '@/components/forms/kinds';
import {
  ageBandField,
  DEFAULT_LEVELS,
  formRules,
  LIMITS,
  type TemplateKind,
  templateKindField,
  visitEveryField,
} from '@sprout/core';

/** Everything about a form except its outline. Each kind uses its own share of these. */
export const detailsSchema = z.object({
  name: formRules.name,
  description: formRules.description.trim(),
  kind: templateKindField,
  ageBand: ageBandField.nullable(),
  levels: z.array(formRules.name),
  areaIds: z.array(z.string()),
  visitEvery: visitEveryField.nullable(),
});
export type Details = z.infer<typeof detailsSchema>;

export const WORDING_TITLES = { framework: 'Levels and description', template: 'Description' };

const BLANK: Details = {
  name: '',
  description: '',
  kind: 'inspection',
  ageBand: null,
  levels: DEFAULT_LEVELS,
  areaIds: [],
  visitEvery: null,
};

export const detailsOf = (form: AnyForm): Details => ({
  ...BLANK,
  name: form.name,
  description: form.description ?? '',
  ...('kind' in form
    ? { kind: form.kind, areaIds: form.areaIds, visitEvery: form.visitEvery }
    : { ageBand: form.ageBand, levels: form.levels }),
});

/** The details of a form that is not stored yet: a blank one, or a copy of `source`. */
export function newDetails(source: AnyForm | undefined, templateKind?: TemplateKind): Details {
  const details = source ? detailsOf(source) : BLANK;
  const suffix = ` (${templateKind ? TEMPLATE_KIND_LABELS[templateKind].toLowerCase() : 'copy'})`;
  const stem = [...details.name].slice(0, LIMITS.name - suffix.length).join('');
  return { ...details, name: source ? stem + suffix : '', kind: templateKind ?? details.kind };
}
