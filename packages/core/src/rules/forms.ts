import type { z } from 'zod';

import type { Dimension, Domain, formItemSchema } from '../contract/forms';

/** Frameworks and quality templates are the same kind of thing: groups of items to score. */
export type FormKind = 'framework' | 'template';

/** An indicator, or with `maxScore` a template's item. */
export type FormItem = z.infer<typeof formItemSchema>;

/** A domain or a dimension. */
export interface FormGroup {
  id: string;
  name: string;
  items: FormItem[];
}

/** What each kind of form calls its parts. */
export const FORM_WORDS = {
  framework: { form: 'framework', group: 'domain', item: 'indicator' },
  template: { form: 'checklist', group: 'dimension', item: 'item' },
} as const;

/** What a column of each kind's file can hold, with its heading in an export. */
export const FORM_COLUMNS = {
  framework: {
    group: 'Domain',
    subgroup: 'Sub-domain',
    text: 'Indicator',
    guidance: 'Guidance',
    level1: 'Level 1',
    level2: 'Level 2',
    level3: 'Level 3',
    level4: 'Level 4',
    level5: 'Level 5',
    atHome: 'Try at home',
    number: 'Numbering',
  },
  template: {
    group: 'Dimension',
    subgroup: 'Sub-dimension',
    text: 'Item',
    maxScore: 'Max score',
    guidance: 'Guidance',
    critical: 'Critical',
    yesNo: 'Yes or No',
    number: 'Numbering',
  },
} as const;

export type FormColumn = keyof typeof FORM_COLUMNS.framework | keyof typeof FORM_COLUMNS.template;

export const LEVEL_COLUMNS = ['level1', 'level2', 'level3', 'level4', 'level5'] as const;

export const DEFAULT_LEVELS = [
  'Just beginning',
  'With much help',
  'With a little help',
  'Mostly alone',
  'Confidently',
];

export const domainsAsGroups = <Item, Group>(
  domains: (Group & { indicators: Item[] })[]
): (Omit<Group, 'indicators'> & { items: Item[] })[] =>
  domains.map(({ indicators, ...domain }) => ({ ...domain, items: indicators }));

export const groupsAsDomains = (groups: FormGroup[]): Domain[] =>
  groups.map(({ id, name, items }) => ({ id, name, indicators: items }));

/** Only a template's groups have what this needs: a maximum on every item. */
export const groupsAsDimensions = (groups: FormGroup[]): Dimension[] => groups as Dimension[];

export const groupsOf = (form: { domains: Domain[] } | { dimensions: Dimension[] }): FormGroup[] =>
  'domains' in form ? domainsAsGroups(form.domains) : form.dimensions;

export const itemCountOf = (groups: FormGroup[]): number =>
  groups.reduce((count, group) => count + group.items.length, 0);
