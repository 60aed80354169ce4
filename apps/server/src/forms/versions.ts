import { badField, type Framework, type QualityTemplate } from '@sprout/core';

import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';

export type StoredForm = Framework | QualityTemplate;

type VersionRow = Pick<
  Tables['forms'],
  'id' | 'kindergartenId' | 'kind' | 'archived' | 'areaIds' | 'visitEvery'
> &
  Pick<Tables['formVersions'], 'version' | 'content'>;

/** One row for each version of each form. */
export const selectVersions = (db: Db) =>
  db
    .selectFrom('forms')
    .innerJoin('formVersions', 'formId', 'id')
    .select(['id', 'kindergartenId', 'kind', 'archived', 'areaIds', 'visitEvery', 'seq'])
    .select(['formVersions.version', 'content']);

/** The caller names the type that it knows the row's kind to have. */
export const presentForm = <Form extends StoredForm>(row: VersionRow): Form =>
  ({
    id: row.id,
    kindergartenId: row.kindergartenId,
    version: row.version,
    archived: row.archived === 1,
    ...(row.kind !== 'framework' && {
      kind: row.kind,
      areaIds: fromJson(row.areaIds),
      visitEvery: row.visitEvery,
    }),
    ...fromJson(row.content),
  }) as Form;

/** A form as it was at one version. It checks no access. */
export async function formAt<Form extends StoredForm>(
  db: Db,
  id: string,
  version: number
): Promise<Form> {
  const row = await selectVersions(db)
    .where('id', '=', id)
    .where('formVersions.version', '=', version)
    .executeTakeFirst();
  if (!row) throw badField('version', `There is no version ${version}`);
  return presentForm(row);
}

export const frameworkAt = formAt<Framework>;
export const templateAt = formAt<QualityTemplate>;
