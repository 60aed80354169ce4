import type { QualityDashboard, TemplateFigures } from '@sprout/core';

import { counterpartOf, placesFor, type Checklist } from './checklists';
import { meanIn } from './column';
import { cellsOf, figuresOf } from './figures';
import { countOf, spansOf, type Days } from './history';
import type { PlaceRow } from '../places';

/** Everything but the checklists and their records that the dashboard depends on. */
export interface DashboardAsk {
  places: PlaceRow[];
  days: Days;
  templateId?: string | undefined;
  trendClassId?: string | undefined;
  brief?: boolean | undefined;
  waiting: Pick<QualityDashboard, 'overdue' | 'overdueCount' | 'actionItems'>;
}

/** The checklists to choose from: those in use, those with records, and the one that is asked for. */
export const listed = (
  all: readonly Checklist[],
  recordsOf: (checklist: Checklist) => number,
  askedId: string | undefined
): QualityDashboard['checklists'] =>
  all.flatMap(checklist => {
    const { id, name, kind, archived } = checklist;
    const records = recordsOf(checklist);
    return archived && records === 0 && id !== askedId ? [] : [{ id, name, kind, records }];
  });

/** The inspection with the most records, or else any checklist that has some. */
export const openingOf = (checklists: QualityDashboard['checklists']): string | undefined =>
  checklists.toSorted(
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
  if (!counterpart) return [];
  const { history } = counterpart;
  const theirs = new Map(
    spansOf(history, days).map(span => [history.rows[span.first]!.classId, span])
  );
  return classScores.flatMap(({ classId, percent }) => {
    const span = theirs.get(classId);
    if (!span) return [];
    const other = meanIn(history.overall, [span]).percent()!;
    const [inspection, selfcheck] = kind === 'inspection' ? [percent, other] : [other, percent];
    return [{ classId, selfcheck, inspection }];
  });
}

export function answerOf(all: readonly Checklist[], question: DashboardAsk): QualityDashboard {
  const { places, days, templateId, trendClassId, brief } = question;
  const checklists = listed(
    all,
    checklist => countOf(spansOf(checklist.history, days)),
    templateId
  );
  const onlyId = templateId ?? (brief ? openingOf(checklists) : undefined);
  const view = {
    days,
    placeIds: places.map(({ id }) => id),
    trendClassId,
    detailed: onlyId !== undefined,
  };

  const cells: QualityDashboard['cells'][] = [];
  const seen = new Set<string>();
  const templates = checklists
    .filter(({ id }) => id === (onlyId ?? id))
    .map(({ id, name, kind }): TemplateFigures => {
      const checklist = all.find(each => each.id === id)!;
      const figures = figuresOf(checklist, view);
      const visited = new Set(figures.classScores.map(({ classId }) => classId));
      if (!brief) cells.push(cellsOf(checklist, figures.dimensions, view));
      const unvisitedClassIds = placesFor(checklist, places)
        .map(place => place.id)
        .filter(placeId => !visited.has(placeId));
      for (const placeId of [...visited, ...unvisitedClassIds]) seen.add(placeId);
      return {
        id,
        name,
        kind,
        ...figures,
        unvisitedClassIds,
        comparison: compare({ kind, ...figures }, counterpartOf(checklist, all), days),
      };
    });
  return {
    ...question.waiting,
    cells: ([] as QualityDashboard['cells']).concat(...cells),
    classes: places
      .filter(({ id, archived, isArea }) => seen.has(id) || !(archived || isArea))
      .map(({ id, name }) => ({ id, name })),
    checklists,
    templates,
  };
}
