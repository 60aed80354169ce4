import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  ageBandField,
  byId,
  download,
  idField,
  kindergartenPage,
  listOf,
  maybeStr,
  nameField,
  newIdField,
  noteField,
  num,
  pageOf,
  requiredText,
  sheetFormatField,
  str,
  strings,
  versionField,
  wholeNumber,
} from './fields';
import { importInput, previewing, readingSchema } from './imports';
import { about } from './operation';

export const templateKindField = z.enum(['inspection', 'selfcheck']);
export type TemplateKind = z.infer<typeof templateKindField>;

export const visitEveryField = z.enum(['month', 'term']);
export type VisitEvery = z.infer<typeof visitEveryField>;

const lineSchema = z.object({
  id: str,
  text: str,
  guidance: str.optional(),
  /** The middle level of a form that has three: a heading between the group and this line. */
  subgroup: str.optional(),
});
const indicatorSchema = lineSchema.extend({
  /** What the scores 1 to 5 look like for this indicator. */
  levels: strings.optional(),
  /** An idea for the family to try. */
  atHome: str.optional(),
});
const qualityItemSchema = lineSchema.extend({ maxScore: num, critical: z.boolean().optional() });
/** A line of either kind of form. */
export const formItemSchema = indicatorSchema.extend(
  qualityItemSchema.partial({ maxScore: true }).shape
);
const domainSchema = z.object({ id: str, name: str, indicators: z.array(indicatorSchema) });
const dimensionSchema = z.object({ id: str, name: str, items: z.array(qualityItemSchema) });
export type Indicator = z.infer<typeof indicatorSchema>;
export type QualityItem = z.infer<typeof qualityItemSchema>;
export type Domain = z.infer<typeof domainSchema>;
export type Dimension = z.infer<typeof dimensionSchema>;

const formSchema = z.object({
  id: str,
  kindergartenId: str,
  name: str,
  description: maybeStr,
  version: num,
  archived: z.boolean(),
});

export const frameworkSchema = formSchema.extend({
  ageBand: ageBandField.nullable(),
  /** What the scores 1 to 5 mean. */
  levels: strings,
  domains: z.array(domainSchema),
});
export type Framework = z.infer<typeof frameworkSchema>;

export const qualityTemplateSchema = formSchema.extend({
  kind: templateKindField,
  dimensions: z.array(dimensionSchema),
  /** The areas that it is for. With none, it is for the classes. The same in every version. */
  areaIds: strings.default([]),
  /** How often each of its places should be visited. The same in every version. */
  visitEvery: visitEveryField.nullable().default(null),
});
export type QualityTemplate = z.infer<typeof qualityTemplateSchema>;

/** The rule for each field of a form, which the editor and the importer apply too. */
export const formRules = {
  name: nameField,
  description: noteField,
  text: requiredText(LIMITS.note),
  guidance: noteField,
  subgroup: noteField,
  level: requiredText(LIMITS.note),
  atHome: noteField,
  maxScore: wholeNumber(1, LIMITS.maxScore),
};

const lineInput = z.object({
  id: idField.optional(),
  text: formRules.text,
  guidance: formRules.guidance.nullish(),
  subgroup: formRules.subgroup.nullish(),
});
const indicatorInput = lineInput.extend({
  levels: z.array(formRules.level).length(5, 'Describe all five levels').nullish(),
  atHome: formRules.atHome.nullish(),
});
const qualityItemInput = lineInput.extend({
  maxScore: formRules.maxScore,
  critical: z.boolean().nullish(),
});
const groupInput = z.object({ id: idField.optional(), name: formRules.name });

const atLeastOne = <S extends z.ZodType>(item: S, max: number, what: string): z.ZodArray<S> =>
  listOf(item, max, what).min(1, 'Add at least one');

interface Part {
  id?: string | undefined;
}

/** The rules that span a whole form: its size, and that no id is used twice. */
const wholeForm =
  <Key extends 'indicators' | 'items'>(key: Key) =>
  (groups: (Part & Record<Key, Part[]>)[], context: z.RefinementCtx): void => {
    const claim = (taken: Set<string>, { id }: Part, path: PropertyKey[]): void => {
      if (id === undefined) return;
      if (taken.has(id))
        context.addIssue({ code: 'custom', path, message: 'Already used in this form' });
      taken.add(id);
    };
    const groupIds = new Set<string>();
    const itemIds = new Set<string>();
    groups.forEach((group, at) => {
      claim(groupIds, group, [at, 'id']);
      group[key].forEach((item, index) => claim(itemIds, item, [at, key, index, 'id']));
    });
    if (groups.flatMap(group => group[key]).length > LIMITS.formItems) {
      context.addIssue(`At most ${LIMITS.formItems} ${key} in all`);
    }
  };

const domainsInput = atLeastOne(
  groupInput.extend({ indicators: atLeastOne(indicatorInput, LIMITS.formItems, 'indicators') }),
  LIMITS.formGroups,
  'domains'
).superRefine(wholeForm('indicators'));
const dimensionsInput = atLeastOne(
  groupInput.extend({ items: atLeastOne(qualityItemInput, LIMITS.formItems, 'items') }),
  LIMITS.formGroups,
  'dimensions'
).superRefine(wholeForm('items'));

const formFields = z.object({ name: formRules.name, description: formRules.description.nullish() });
const frameworkFields = formFields.extend({
  ageBand: ageBandField.nullish(),
  levels: z.array(formRules.name).length(5, 'Name all five levels').optional(),
  domains: domainsInput,
});
const templateFields = formFields.extend({
  kind: templateKindField,
  dimensions: dimensionsInput,
  areaIds: listOf(idField, LIMITS.page, 'areas').optional(),
  visitEvery: visitEveryField.nullish(),
});

const created = { id: newIdField, kindergartenId: idField };
const updated = {
  id: idField,
  archived: z.boolean().optional(),
  /** The version that the edit started from. If there is a later one, the answer is 409. */
  versionWas: versionField.optional(),
};
const listed = kindergartenPage.extend({ archived: z.boolean().optional() });
const versioned = byId.extend({ version: versionField.optional() });
const exported = versioned.extend({ format: sheetFormatField });

const { get, patch, post } = about({ shows: ['forms'], outdates: ['forms'] });

export const formOperations = {
  createFramework: post(
    '/frameworks',
    'Add a framework',
    frameworkFields.extend(created),
    frameworkSchema
  ),
  listFrameworks: get(
    '/frameworks',
    'Frameworks, archived ones included unless `archived` is false',
    listed,
    pageOf(frameworkSchema)
  ),
  getFramework: get(
    '/frameworks/:id',
    'A framework, or an earlier version',
    versioned,
    frameworkSchema
  ),
  updateFramework: patch(
    '/frameworks/:id',
    'Edit a framework, which makes a version, or archive it',
    frameworkFields.partial().extend(updated),
    frameworkSchema
  ),
  importFramework: post(
    '/frameworks/import',
    'Read a CSV or XLSX file as a preview',
    importInput,
    readingSchema.extend({ domains: z.array(domainSchema) }),
    previewing
  ),
  exportFramework: get(
    '/frameworks/:id/export',
    'A framework as a file that can be imported',
    exported,
    download
  ),

  createQualityTemplate: post(
    '/quality-templates',
    'Add a template',
    templateFields.extend(created),
    qualityTemplateSchema
  ),
  listQualityTemplates: get(
    '/quality-templates',
    'Templates, archived ones included unless `archived` is false',
    listed,
    pageOf(qualityTemplateSchema)
  ),
  getQualityTemplate: get(
    '/quality-templates/:id',
    'A template, or an earlier version',
    versioned,
    qualityTemplateSchema
  ),
  updateQualityTemplate: patch(
    '/quality-templates/:id',
    'Edit a template, which makes a version, or archive it',
    templateFields.partial().extend(updated),
    qualityTemplateSchema
  ),
  importQualityTemplate: post(
    '/quality-templates/import',
    'Read a CSV or XLSX file as a preview',
    importInput,
    readingSchema.extend({ dimensions: z.array(dimensionSchema) }),
    previewing
  ),
  getQualityTemplateUse: get(
    '/quality-templates/:id/use',
    'Whether a template has records or assignments, and so keeps its kind',
    byId,
    z.object({ inUse: z.boolean() }),
    { shows: ['quality'] }
  ),
  exportQualityTemplate: get(
    '/quality-templates/:id/export',
    'A template as a file that can be imported',
    exported,
    download
  ),

  getStarterAdditions: get(
    '/starter-additions',
    'The starters’ level texts, ideas for home and critical marks, for forms that began without them',
    z.object({ kindergartenId: idField }),
    z.object({ items: z.array(formItemSchema) })
  ),
};
