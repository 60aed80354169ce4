import { randomUUID } from 'node:crypto';

import {
  DEFAULT_LEVELS,
  domainsAsGroups,
  type FormGroup,
  type FormItem,
  groupsAsDimensions,
  groupsAsDomains,
  type ParsedInputOf,
} from '@sprout/core';

import type { FrameworkContent, TemplateContent } from '../db/tables/forms';

// Content is built field by field in one order, so equal content gives equal JSON.

type ItemInput = Pick<FormItem, 'text'> & { id?: string } & {
  [Field in Exclude<keyof FormItem, 'id' | 'text'>]?: FormItem[Field] | null;
};

interface GroupInput {
  id?: string;
  name: string;
  items: ItemInput[];
}

const storedItem = ({ id = randomUUID(), text, maxScore, ...item }: ItemInput): FormItem => ({
  id,
  text,
  ...(item.guidance?.trim() && { guidance: item.guidance.trim() }),
  ...(item.subgroup?.trim() && { subgroup: item.subgroup.trim() }),
  ...(item.levels && { levels: item.levels }),
  ...(item.atHome?.trim() && { atHome: item.atHome.trim() }),
  ...(maxScore && { maxScore }),
  ...(item.critical && { critical: true }),
});

const withIds = (groups: GroupInput[]): FormGroup[] =>
  groups.map(({ id = randomUUID(), name, items }) => ({ id, name, items: items.map(storedItem) }));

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
