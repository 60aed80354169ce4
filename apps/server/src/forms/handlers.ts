import {
  FORM_WORDS,
  type FileData,
  type FormKind,
  type Framework,
  groupsAsDimensions,
  groupsAsDomains,
  groupsOf,
  LIMITS,
  noAccess,
  notFound,
  wrongState,
  type ParsedInputOf,
  type QualityTemplate,
  templateKindField,
} from '@sprout/core';

import { frameworkContent, templateContent } from './content';
import { formTable } from './form-table';
import type { FormPreview } from './import/read-form';
import { readFormJob } from './jobs';
import { starterAdditions } from './starters';
import { insertForm, isInUse, pageOfForms, reviseForm } from './store';
import { formAt, type StoredForm } from './versions';
import { can, demand, open, openLocked } from '../access';
import { flag } from '../db/database';
import type { Tables } from '../db/tables';
import { exportTableJob } from '../files/file-jobs';
import type { Context } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { settleScheduleFor } from '../quality/class-changes';
import { demandAreasOf } from '../quality/places';
import { beginChange } from '../quality/revision';
import { contentOf } from '../uploads/file-input';

type FormRow = Tables['forms'];

const isOfKind = (kind: FormKind, row: FormRow): boolean =>
  (row.kind === 'framework') === (kind === 'framework');

/** Both kinds share a table, but each exists only under its own routes. */
function ofKind(kind: FormKind, row: FormRow): FormRow {
  if (!isOfKind(kind, row)) throw notFound(FORM_WORDS[kind].form);
  return row;
}

const mayCreate = ({ caller }: Context, { kindergartenId }: { kindergartenId: string }): void =>
  demand(caller, 'form.manage', { kindergartenId });

/** A preview belongs to no kindergarten, so managing any one's forms is enough. */
function mayImport({ caller }: Context): void {
  if (!caller.grants.some(grant => can(caller, 'form.manage', grant))) throw noAccess();
}

/** The id that a create repeats may be that of a form of the other kind. */
const createdBefore =
  <Form extends StoredForm>(kind: FormKind) =>
  async (ctx: Context, { id }: { id: string }): Promise<Form> => {
    const stored = await open(ctx, 'forms', id);
    if (!isOfKind(kind, stored)) throw wrongState('That id is taken');
    return formAt<Form>(ctx.db, id, stored.version);
  };

const mayRead =
  (kind: FormKind) =>
  async (ctx: Context, { id }: { id: string }): Promise<FormRow> =>
    ofKind(kind, await open(ctx, 'forms', id));

const mayEdit =
  (kind: FormKind) =>
  async (ctx: Context, { id }: { id: string }): Promise<FormRow> =>
    ofKind(kind, await openLocked(ctx, 'forms', id, 'form.manage'));

function readVersion<Form extends StoredForm>(
  { db }: Context,
  { version }: { version?: number },
  stored: FormRow
): Promise<Form> {
  if (version !== undefined && version > stored.version) throw notFound('version');
  return formAt<Form>(db, stored.id, version ?? stored.version);
}

const preview = (
  { services }: Context,
  kind: FormKind,
  { file, choices }: ParsedInputOf<'importFramework'>
): Promise<FormPreview> =>
  services.jobs.run(readFormJob, {
    kind,
    choices,
    bytes: contentOf(file, LIMITS.importBytes).bytes,
  });

const exporting = (kind: FormKind) => ({
  allow: mayRead(kind),
  async run(
    ctx: Context,
    input: ParsedInputOf<'exportFramework'>,
    stored: FormRow
  ): Promise<FileData> {
    const form = await readVersion(ctx, input, stored);
    return ctx.services.jobs.run(exportTableJob, {
      title: form.name,
      format: input.format,
      sheets: [formTable(kind, groupsOf(form))],
    });
  },
});

export const formHandlers = {
  ...write('createFramework', {
    allow: mayCreate,
    run: (ctx, input) =>
      insertForm<Framework>(ctx, { ...input, kind: 'framework' }, frameworkContent(input)),
    creates: 'forms',
    again: createdBefore<Framework>('framework'),
  }),
  ...read('listFrameworks', {
    allow: ({ caller }, { kindergartenId }) =>
      demand(caller, 'kindergarten.read', { kindergartenId }),
    run: ({ db }, input) => pageOfForms<Framework>(db, ['framework'], input),
  }),
  ...read('getFramework', { allow: mayRead('framework'), run: readVersion<Framework> }),
  ...write('updateFramework', {
    allow: mayEdit('framework'),
    run: ({ db }, input, stored) => reviseForm<Framework>(db, stored, input, frameworkContent),
    again: 'getFramework',
  }),
  ...read('importFramework', {
    allow: mayImport,
    async run(ctx, input) {
      const { groups, ...reading } = await preview(ctx, 'framework', input);
      return { domains: groupsAsDomains(groups), ...reading };
    },
  }),
  ...read('exportFramework', exporting('framework')),

  ...write('createQualityTemplate', {
    async allow(ctx, input) {
      mayCreate(ctx, input);
      await demandAreasOf(ctx.db, input.kindergartenId, input.areaIds ?? []);
    },
    async run(ctx, input) {
      await beginChange(ctx.db, input.kindergartenId);
      return insertForm<QualityTemplate>(ctx, input, templateContent(input));
    },
    creates: 'forms',
    again: createdBefore<QualityTemplate>('template'),
  }),
  ...read('listQualityTemplates', {
    allow: ({ caller }, { kindergartenId }) => demand(caller, 'template.read', { kindergartenId }),
    run: ({ db }, input) => pageOfForms<QualityTemplate>(db, templateKindField.options, input),
  }),
  ...read('getQualityTemplate', { allow: mayRead('template'), run: readVersion<QualityTemplate> }),
  ...write('updateQualityTemplate', {
    allow: mayEdit('template'),
    async run(ctx, input, stored) {
      const { archived, areaIds = [] } = input;
      await demandAreasOf(ctx.db, stored.kindergartenId, areaIds);
      await beginChange(ctx.db, stored.kindergartenId);
      if (archived !== undefined && flag(archived) !== stored.archived) {
        await settleScheduleFor(ctx, stored, archived);
      }
      return reviseForm<QualityTemplate>(ctx.db, stored, input, templateContent);
    },
    again: 'getQualityTemplate',
  }),
  ...read('importQualityTemplate', {
    allow: mayImport,
    async run(ctx, input) {
      const { groups, ...reading } = await preview(ctx, 'template', input);
      return { dimensions: groupsAsDimensions(groups), ...reading };
    },
  }),
  ...read('getQualityTemplateUse', {
    allow: async (ctx, { id }) => ofKind('template', await open(ctx, 'forms', id, 'form.manage')),
    run: async ({ db }, { id }) => ({ inUse: await isInUse(db, id) }),
  }),
  ...read('exportQualityTemplate', exporting('template')),

  ...read('getStarterAdditions', { allow: mayCreate, run: () => ({ items: starterAdditions }) }),
};
