import type { QualityTemplate } from '@sprout/core';

import { historyOf, type History, type Parts } from './history';
import { readRows } from './rows';
import type { Db } from '../../db/database';
import { presentForm, selectVersions } from '../../forms/versions';
import type { Context } from '../../kernel/context';
import { untilChanged } from '../memory';
import { listPlaces, type PlaceRow } from '../places';
import { momentOf } from '../schedule/checks';
import { closestMatch, itemsOf, type TemplateRow } from '../templates';

/** A checklist at its latest version, with all that has been submitted on it. */
export interface Checklist
  extends Omit<QualityTemplate, 'archived'>, Pick<TemplateRow, 'archived' | 'seq'>, Parts {
  history: History;
}

/** Over all kindergartens, at about 30 bytes each. */
const MOST_SCORES_KEPT = 3_000_000;
/** About what an item's own text weighs, in scores. */
const ITEM_WEIGHT = 10;

async function readChecklists(
  db: Db,
  kindergartenId: string,
  last: Checklist[] = []
): Promise<Checklist[]> {
  const rows = await readRows(
    db,
    kindergartenId,
    last.flatMap(({ history }) => history.rows)
  );
  const forms = await selectVersions(db)
    .where('kindergartenId', '=', kindergartenId)
    .where('kind', '!=', 'framework')
    .whereRef('formVersions.version', '=', 'forms.version')
    .orderBy('seq')
    .execute();
  return forms.map(form => {
    const template = presentForm<QualityTemplate>(form);
    const own = rows.filter(row => row.templateId === form.id);
    const kept = last.find(({ id }) => id === form.id)?.history;
    const same = kept?.rows.length === own.length && own.every((row, at) => row === kept.rows[at]);
    const history = same ? kept : historyOf(own);
    const { archived, seq } = form;
    return { ...template, archived, seq, items: itemsOf(template.dimensions), history };
  });
}

export const checklistsAt = untilChanged<Checklist[]>(
  (db, { kindergartenId }, last) => readChecklists(db, kindergartenId, last),
  {
    most: MOST_SCORES_KEPT,
    weigh: all =>
      all.reduce(
        (sum, { items, history }) => sum + items.length * (ITEM_WEIGHT + history.rows.length),
        0
      ),
  }
);

export interface Standing {
  checklists: Checklist[];
  places: PlaceRow[];
}

export const readStanding = async (ctx: Context, kindergartenId: string): Promise<Standing> => ({
  checklists: await checklistsAt(ctx, await momentOf(ctx, kindergartenId)),
  places: await listPlaces(ctx.db, kindergartenId),
});

/** The places in use that a checklist is for: its areas, or else the classes. */
export const placesFor = (
  { areaIds }: Pick<Checklist, 'areaIds'>,
  places: readonly PlaceRow[]
): PlaceRow[] =>
  places.filter(
    ({ id, archived, isArea }) => !archived && (areaIds.length > 0 ? areaIds.includes(id) : !isArea)
  );

/** The self-check that an inspection is compared with, or the other way round. */
export const counterpartOf = (own: Checklist, all: readonly Checklist[]): Checklist | undefined =>
  closestMatch(
    own.items,
    all.filter(({ kind, history }) => kind !== own.kind && history.rows.length > 0),
    other => other.items
  );
