import { LRUCache } from 'lru-cache';

import type { TemplateKind } from '@sprout/core';

import { NO_HISTORY, type History, type Parts } from './history';
import { historiesAt, type Histories } from './rows';
import type { Db } from '../../db/database';
import { precompiled, type Placeholders } from '../../db/precompiled';
import { fromJson } from '../../db/tables/common';
import type { TemplateContent } from '../../db/tables/forms';
import type { Context } from '../../kernel/context';
import { listPlaces, type PlaceRow } from '../places';
import { momentOf } from '../schedule/checks';
import { closestMatch, itemsOf } from '../templates';

const selectChecklists = precompiled(
  (db, { kindergartenId }: Placeholders<{ kindergartenId: string }>) =>
    db
      .selectFrom('forms as f')
      .innerJoin('formVersions as v', join =>
        join.onRef('v.formId', '=', 'f.id').onRef('v.version', '=', 'f.version')
      )
      .select([
        'f.id',
        'f.kind',
        'f.archived',
        'f.seq',
        'f.version',
        'f.areaIds',
        'f.visitEvery',
        'v.content',
      ])
      .where('f.kindergartenId', '=', kindergartenId)
      .where('f.kind', '!=', 'framework')
      .orderBy('f.seq')
      .$narrowType<{ kind: TemplateKind }>()
      .compile()
);

export type ChecklistRow = Awaited<ReturnType<typeof selectChecklists>>[number];

/** A kindergarten's checklists, each at its latest version. */
export const readChecklists = (db: Db, kindergartenId: string): Promise<ChecklistRow[]> =>
  selectChecklists(db, { kindergartenId });

/** The places in use that a checklist is for: its areas, or else the classes. */
export function placesFor(
  { areaIds }: Pick<ChecklistRow, 'areaIds'>,
  places: readonly PlaceRow[]
): PlaceRow[] {
  const areas = fromJson(areaIds);
  return places.filter(
    ({ id, archived, isArea }) => !archived && (areas.length > 0 ? areas.includes(id) : !isArea)
  );
}

export interface Checklist extends ChecklistRow, TemplateContent, Parts {
  history: History;
}

const contents = new LRUCache<ChecklistRow['content'], TemplateContent & Pick<Parts, 'items'>>({
  maxSize: 4_000_000,
  sizeCalculation: (_, text) => text.length,
  memoMethod(text) {
    const content = fromJson(text) as TemplateContent;
    return { ...content, items: itemsOf(content.dimensions) };
  },
});

export const withHistories = (rows: readonly ChecklistRow[], histories: Histories): Checklist[] =>
  rows.map(row => ({
    ...row,
    ...contents.memo(row.content),
    history: histories.get(row.id) ?? NO_HISTORY,
  }));

/** A kindergarten's checklists with all their records, and its places. */
export interface Standing {
  checklists: Checklist[];
  places: PlaceRow[];
}

export async function readStanding(ctx: Context, kindergartenId: string): Promise<Standing> {
  const [histories, checklists, places] = await Promise.all([
    historiesAt(ctx, await momentOf(ctx, kindergartenId)),
    readChecklists(ctx.db, kindergartenId),
    listPlaces(ctx.db, kindergartenId),
  ]);
  return { checklists: withHistories(checklists, histories), places };
}

/** The self-check that an inspection is compared with, or the other way round. */
export const counterpartOf = (own: Checklist, all: readonly Checklist[]): Checklist | undefined =>
  closestMatch(
    own.items,
    all.filter(({ kind, history }) => kind !== own.kind && history.rows.length > 0),
    other => other.items
  );
