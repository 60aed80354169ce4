import { badField } from '@sprout/core';

import { fromJson } from '../db/tables/common';

import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { FrameworkContent, TemplateContent } from '../db/tables/forms';
import type { Framework, QualityTemplate, TemplateKind } from '@sprout/core';

type FormRow = Tables['forms'];

async function readVersion(
  db: Db,
  formId: string,
  version: number
): Promise<FormRow & { content: FrameworkContent | TemplateContent }> {
  const row = await db
    .selectFrom('forms')
    .innerJoin('formVersions', 'formId', 'id')
    .selectAll('forms')
    .select('content')
    .where('id', '=', formId)
    .where('formVersions.version', '=', version)
    .executeTakeFirst();
  if (!row) throw badField('version', `There is no version ${version}`);
  return { ...row, content: fromJson(row.content) };
}

/** A framework as it was at one version. It checks no access. */
export async function frameworkAt(db: Db, id: string, version: number): Promise<Framework> {
  const { kindergartenId, archived, content } = await readVersion(db, id, version);
  return {
    id,
    kindergartenId,
    version,
    archived: archived === 1,
    ...(content as FrameworkContent),
  };
}

/** A template as it was at one version. It checks no access. */
export async function templateAt(db: Db, id: string, version: number): Promise<QualityTemplate> {
  const { kindergartenId, archived, kind, content } = await readVersion(db, id, version);
  return {
    id,
    kindergartenId,
    version,
    archived: archived === 1,
    kind: kind as TemplateKind,
    ...(content as TemplateContent),
  };
}
