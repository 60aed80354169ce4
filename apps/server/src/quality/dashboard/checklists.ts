import type { TemplateKind } from '@sprout/core';

import type { Histories, History, Parts } from './rows';
import type { Db } from '../../db/database';
import { precompiled } from '../../db/precompiled';
import { fromJson } from '../../db/tables/common';
import type { TemplateContent } from '../../db/tables/forms';
import { closestMatch, itemsOf } from '../templates';

const selectChecklists = precompiled((db, { kindergartenId }: { kindergartenId: string }) =>
  db
    .selectFrom('forms as f')
    .innerJoin('formVersions as v', join =>
      join.onRef('v.formId', '=', 'f.id').onRef('v.version', '=', 'f.version')
    )
    .select(['f.id', 'f.kind', 'f.archived', 'f.seq', 'v.content'])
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

const selectPlaces = precompiled((db, { kindergartenId }: { kindergartenId: string }) =>
  db
    .selectFrom('classes')
    .select(['id', 'name', 'archived'])
    .where('kindergartenId', '=', kindergartenId)
    .orderBy('sortName')
    .orderBy('id')
    .compile()
);

export type PlaceRow = Awaited<ReturnType<typeof selectPlaces>>[number];

/** In the order in which they are shown. */
export const readPlaces = (db: Db, kindergartenId: string): Promise<PlaceRow[]> =>
  selectPlaces(db, { kindergartenId });

export interface Checklist extends Omit<ChecklistRow, 'content'>, TemplateContent, Parts {
  history: History;
}

export const withHistories = (rows: readonly ChecklistRow[], histories: Histories): Checklist[] =>
  rows.map(({ content, ...row }) => {
    const latest = fromJson(content) as TemplateContent;
    return {
      ...row,
      ...latest,
      items: itemsOf(latest.dimensions),
      history: histories.get(row.id) ?? { versions: new Map(), byPlace: new Map() },
    };
  });

/** The self-check that an inspection is compared with, or the other way round. */
export const counterpartOf = (own: Checklist, all: readonly Checklist[]): Checklist | undefined =>
  closestMatch(
    own.items,
    all.filter(({ kind, history }) => kind !== own.kind && history.byPlace.size > 0),
    other => other.items
  );
