import { notFound, type Dimension, type QualityItem, type TemplateKind } from '@sprout/core';

import { openIn } from '../access';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';
import type { TemplateContent } from '../db/tables/forms';
import type { Context } from '../kernel/context';

export type TemplateRow = Tables['forms'] & { kind: TemplateKind };

export async function openTemplate(
  ctx: Context,
  kindergartenId: string,
  id: string
): Promise<TemplateRow> {
  const form = await openIn(ctx, kindergartenId, 'forms', id);
  if (form.kind === 'framework') throw notFound('template');
  return { ...form, kind: form.kind };
}

export const itemsOf = (dimensions: readonly Dimension[]): QualityItem[] =>
  dimensions.flatMap(dimension => dimension.items);

interface TemplateVersion {
  templateId: string;
  version: number;
  dimensions: Dimension[];
}

export const versionKey = (templateId: string, version: number): string =>
  `${templateId} ${version}`;

const VERSIONS_PER_QUERY = 200;

/** Reads many versions together. */
export async function readVersions(
  db: Db,
  wanted: readonly Omit<TemplateVersion, 'dimensions'>[]
): Promise<TemplateVersion[]> {
  const distinct = new Map(wanted.map(each => [versionKey(each.templateId, each.version), each]));
  const versions: TemplateVersion[] = [];
  for (const batch of inBatches([...distinct.values()], VERSIONS_PER_QUERY)) {
    const rows = await db
      .selectFrom('formVersions')
      .selectAll()
      .where(({ or, and }) =>
        or(batch.map(({ templateId, version }) => and({ formId: templateId, version })))
      )
      .execute();
    for (const { formId, version, content } of rows) {
      const { dimensions } = fromJson(content) as TemplateContent;
      versions.push({ templateId: formId, version, dimensions });
    }
  }
  return versions;
}

/**
 * Which template of the other kind a form is compared with. A copy keeps its item ids, and matches
 * while at least half of the shorter form is common to both. Of several, one in use comes before
 * an archived one, then the one that shares most, then the newest.
 */
export function closestMatch<T extends Pick<TemplateRow, 'archived' | 'seq'>>(
  items: readonly QualityItem[],
  candidates: readonly T[],
  itemsOfCandidate: (candidate: T) => readonly QualityItem[]
): T | undefined {
  const ids = new Set(items.map(item => item.id));
  return candidates
    .flatMap(template => {
      const theirs = itemsOfCandidate(template);
      const shared = theirs.filter(item => ids.has(item.id)).length;
      return shared * 2 >= Math.min(ids.size, theirs.length) ? [{ template, shared }] : [];
    })
    .sort(
      (a, b) =>
        a.template.archived - b.template.archived ||
        b.shared - a.shared ||
        b.template.seq - a.template.seq
    )[0]?.template;
}
