import type { TemplateKind } from '@sprout/core';

export const KIND_NAMES: Record<TemplateKind, string> = {
  inspection: 'Inspection',
  selfcheck: 'Self-check',
};
