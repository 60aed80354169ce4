import type { QualityTemplate } from '@sprout/core';

import { FormLibrary } from './FormLibrary';
import type { RowAction } from './FormRow';
import { type AnyForm, TEMPLATE_KIND_LABELS } from './kinds';

interface TemplateListProps {
  /** The button on a template's row, such as Inspect or Assign. */
  actionFor?: (template: QualityTemplate) => RowAction | undefined;
}

const SECTIONS = Object.entries(TEMPLATE_KIND_LABELS).map(([kind, label]) => ({
  title: `${label}s`,
  holds: (form: AnyForm) => 'kind' in form && form.kind === kind,
}));

/** The quality templates, for a screen that scrolls. */
export const TemplateList = ({ actionFor }: TemplateListProps) => (
  <FormLibrary
    kind="template"
    sections={SECTIONS}
    actionFor={form => ('kind' in form ? actionFor?.(form) : undefined)}
  />
);
