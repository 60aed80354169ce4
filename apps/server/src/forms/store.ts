import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { type Page, type ParsedInputOf, type VisitEvery, wrongState } from '@sprout/core';

import { formAt, presentForm, selectVersions, type StoredForm } from './versions';
import { type Db, flag } from '../db/database';
import { fetchBoundedPage, mapPage } from '../db/paging';
import type { Tables } from '../db/tables';
import { toJson } from '../db/tables/common';
import type { FrameworkContent, TemplateContent } from '../db/tables/forms';
import { nextSeq, type WriteContext } from '../kernel/context';

type FormRow = Tables['forms'];
type Content = FrameworkContent | TemplateContent;

/** What holds for a template as it is now, whichever version a record is on. */
interface Settings {
  areaIds?: string[];
  visitEvery?: VisitEvery | null;
}

const areaList = (areaIds: string[]): FormRow['areaIds'] => toJson([...new Set(areaIds)]);

export async function insertForm<Form extends StoredForm>(
  ctx: WriteContext,
  {
    id = randomUUID(),
    kindergartenId,
    kind,
    areaIds = [],
    visitEvery = null,
  }: Pick<FormRow, 'kindergartenId' | 'kind'> & Settings & { id?: string },
  content: Content
): Promise<Form> {
  const row = {
    id,
    kindergartenId,
    kind,
    version: 1,
    archived: flag(false),
    areaIds: areaList(areaIds),
    visitEvery,
  };
  const json = toJson(content);
  await ctx.db
    .insertInto('forms')
    .values({ ...row, name: content.name, createdBy: ctx.caller.userId, seq: nextSeq(ctx) })
    .execute();
  await ctx.db
    .insertInto('formVersions')
    .values({ formId: id, version: 1, content: json })
    .execute();
  return presentForm({ ...row, content: json });
}

interface Edit extends Settings {
  kind?: FormRow['kind'];
  archived?: boolean;
  versionWas?: number;
}

export async function isInUse(db: Db, templateId: string): Promise<boolean> {
  for (const table of ['qualityRecords', 'assignments'] as const) {
    const use = db.selectFrom(table).select('id').where('templateId', '=', templateId).limit(1);
    if (await use.executeTakeFirst()) return true;
  }
  return false;
}

/** Applies an edit to a locked form. Only a change of content makes a version. */
export async function reviseForm<Form extends StoredForm>(
  db: Db,
  stored: FormRow,
  edit: Edit,
  contentOf: (form: Form) => Content
): Promise<Form> {
  const { id } = stored;
  const latest = await formAt<Form>(db, id, stored.version);
  const named = Object.entries(edit).filter(([, value]) => value !== undefined);
  const content = contentOf({ ...latest, ...Object.fromEntries(named) });
  const json = toJson(content);
  const changed = json !== toJson(contentOf(latest));
  const { kind = stored.kind, archived = latest.archived, versionWas = stored.version } = edit;
  if (changed && versionWas !== stored.version) {
    throw wrongState(`Version ${stored.version} was saved after this edit began`);
  }
  if (kind !== stored.kind && (await isInUse(db, id))) {
    throw wrongState('A checklist that is in use keeps its kind. Copy it as the other kind.');
  }

  const head = {
    kind,
    name: content.name,
    archived: flag(archived),
    areaIds: edit.areaIds ? areaList(edit.areaIds) : stored.areaIds,
    visitEvery: edit.visitEvery === undefined ? stored.visitEvery : edit.visitEvery,
    version: stored.version + Number(changed),
  };
  if (changed) {
    await db
      .insertInto('formVersions')
      .values({ formId: id, version: head.version, content: json })
      .execute();
  }
  await db.updateTable('forms').set(head).where('id', '=', id).execute();
  return presentForm({ ...stored, ...head, content: json });
}

/** The latest version of each form, in the order in which they were added. Long forms make a page shorter. */
export async function pageOfForms<Form extends StoredForm>(
  db: Db,
  kinds: FormRow['kind'][],
  { kindergartenId, archived, ...page }: ParsedInputOf<'listFrameworks'>
): Promise<Page<Form>> {
  let query = selectVersions(db)
    .whereRef('formVersions.version', '=', 'forms.version')
    .where('kindergartenId', '=', kindergartenId)
    .where('kind', 'in', kinds);
  if (archived !== undefined) query = query.where('archived', '=', flag(archived));
  const order = { by: ['forms.seq', 'forms.id'] };
  const forms = await fetchBoundedPage(query, sql`length(content)`, page, order);
  return mapPage(forms, presentForm<Form>);
}
