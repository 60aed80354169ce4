import type { Framework } from '@sprout/core';

import type { Db } from '../db/database';
import { presentForm, selectVersions } from '../forms/versions';

/** The named versions of a framework, or else all of them, newest first. */
export async function frameworkVersions(
  db: Db,
  frameworkId: string,
  versions?: readonly number[]
): Promise<Framework[]> {
  let query = selectVersions(db).where('id', '=', frameworkId);
  if (versions) query = query.where('formVersions.version', 'in', [...new Set(versions)]);
  const rows = await query.orderBy('formVersions.version', 'desc').execute();
  return rows.map(presentForm<Framework>);
}

/** A kindergarten's frameworks that are not archived, as they are now and in the order of their list. */
export async function frameworksInUse(db: Db, kindergartenId: string): Promise<Framework[]> {
  const rows = await selectVersions(db)
    .whereRef('formVersions.version', '=', 'forms.version')
    .where('kindergartenId', '=', kindergartenId)
    .where('kind', '=', 'framework')
    .where('archived', '=', 0)
    .orderBy('seq')
    .execute();
  return rows.map(presentForm<Framework>);
}

export const indicatorIdsOf = ({ domains }: Framework): string[] =>
  domains.flatMap(domain => domain.indicators.map(indicator => indicator.id));

export interface Outline {
  domains: { id: string; name: string }[];
  indicators: { id: string; text: string; domainId: string }[];
  /** By version, the ids of its indicators in its own order. */
  orders: Map<number, string[]>;
}

/** Several versions as one form, matched on id. The first version to have a part words and places it. */
export function outlineOf(versions: readonly Framework[]): Outline {
  const domains = new Map<string, Outline['domains'][number]>();
  const indicators = new Map<string, Outline['indicators'][number]>();
  for (const domain of versions.flatMap(version => version.domains)) {
    if (!domains.has(domain.id)) domains.set(domain.id, { id: domain.id, name: domain.name });
    for (const { id, text } of domain.indicators)
      if (!indicators.has(id)) indicators.set(id, { id, text, domainId: domain.id });
  }
  return {
    domains: [...domains.values()],
    indicators: [...indicators.values()],
    orders: new Map(versions.map(each => [each.version, indicatorIdsOf(each)])),
  };
}
