import { randomUUID } from 'node:crypto';

import {
  DEFAULT_LEVELS,
  domainsAsGroups,
  type FormGroup,
  groupsAsDimensions,
  groupsAsDomains,
  type ParsedInputOf,
} from '@sprout/core';

import type { FrameworkContent, TemplateContent } from '../db/tables/forms';

// Content is built field by field in one order, so equal content gives equal JSON.

interface GroupInput {
  id?: string;
  name: string;
  items: { id?: string; text: string; guidance?: string | null; maxScore?: number }[];
}

const withIds = (groups: GroupInput[]): FormGroup[] =>
  groups.map(({ id = randomUUID(), name, items }) => ({
    id,
    name,
    items: items.map(({ id: itemId = randomUUID(), text, guidance, maxScore }) => ({
      id: itemId,
      text,
      ...(guidance?.trim() && { guidance: guidance.trim() }),
      ...(maxScore !== undefined && { maxScore }),
    })),
  }));

export const frameworkContent = (
  input: Omit<ParsedInputOf<'createFramework'>, 'kindergartenId'>
): FrameworkContent => ({
  name: input.name,
  description: input.description?.trim() || null,
  ageBand: input.ageBand ?? null,
  levels: input.levels ?? DEFAULT_LEVELS,
  domains: groupsAsDomains(withIds(domainsAsGroups(input.domains))),
});

export const templateContent = (
  input: Omit<ParsedInputOf<'createQualityTemplate'>, 'kindergartenId'>
): TemplateContent => ({
  name: input.name,
  description: input.description?.trim() || null,
  dimensions: groupsAsDimensions(withIds(input.dimensions)),
});
