import type { QualityDashboard, TemplateFigures } from '@sprout/core';

import {
  counterpartOf,
  withHistories,
  type Checklist,
  type ChecklistRow,
  type PlaceRow,
} from './checklists';
import { figuresOf, meanScore, within, type Days } from './figures';
import type { Histories } from './rows';

/** Everything but the records that the scores on the dashboard depend on. */
export interface Question {
  checklists: ChecklistRow[];
  places: PlaceRow[];
  days: Days;
  templateId?: string | undefined;
  trendClassId?: string | undefined;
  brief?: boolean | undefined;
}

export type Scores = Pick<QualityDashboard, 'cells' | 'classes' | 'checklists' | 'templates'>;

const countWithin = ({ history }: Checklist, days: Days): number =>
  [...history.byPlace.values()].reduce((count, rows) => count + within(rows, days).length, 0);

/** The inspection with the most records, or else any checklist that has some. */
const openingOf = (listed: Scores['checklists']): string | undefined =>
  listed.toSorted(
    (a, b) =>
      Math.sign(b.records) - Math.sign(a.records) ||
      Number(b.kind === 'inspection') - Number(a.kind === 'inspection') ||
      b.records - a.records
  )[0]?.id;

function compare(
  { kind, classScores }: Pick<TemplateFigures, 'kind' | 'classScores'>,
  counterpart: Checklist | undefined,
  days: Days
): TemplateFigures['comparison'] {
  return classScores.flatMap(({ classId, percent }) => {
    const other = meanScore(within(counterpart?.history.byPlace.get(classId), days));
    if (other === null) return [];
    const [inspection, selfcheck] = kind === 'inspection' ? [percent, other] : [other, percent];
    return [{ classId, selfcheck, inspection }];
  });
}

export function scoresOf(histories: Histories, question: Question): Scores {
  const { places, days, templateId, trendClassId, brief } = question;
  const all = withHistories(question.checklists, histories);
  const checklists = all.flatMap(checklist => {
    const { id, name, kind, archived } = checklist;
    const records = countWithin(checklist, days);
    return archived && records === 0 && id !== templateId ? [] : [{ id, name, kind, records }];
  });
  const onlyId = templateId ?? (brief ? openingOf(checklists) : undefined);
  const view = { days, placeIds: places.map(({ id }) => id), trendClassId };

  const cells: Scores['cells'][] = [];
  const seen = new Set<string>();
  const templates = checklists
    .filter(({ id }) => id === (onlyId ?? id))
    .map(({ id, name, kind }): TemplateFigures => {
      const checklist = all.find(each => each.id === id)!;
      const { cells: own, ...figures } = figuresOf(checklist, view);
      const visited = new Set(figures.classScores.map(({ classId }) => classId));
      cells.push(own);
      for (const classId of visited) seen.add(classId);
      return {
        id,
        name,
        kind,
        ...figures,
        unvisitedClassIds: places
          .filter(place => !place.archived && !visited.has(place.id))
          .map(place => place.id),
        comparison: compare({ kind, ...figures }, counterpartOf(checklist, all), days),
      };
    });
  return {
    cells: cells.flat(),
    classes: places
      .filter(({ id, archived }) => !archived || seen.has(id))
      .map(({ id, name }) => ({ id, name })),
    checklists,
    templates,
  };
}
