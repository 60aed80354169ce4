import type { PlaceFigures } from '@sprout/core';

import { listed, openingOf } from './answer';
import { counterpartOf, placesFor, readStanding, type Checklist } from './checklists';
import { meanIn, percentAt } from './column';
import { classScoreOf, partsAcross, versionsIn } from './figures';
import { countOf, spansOf, type Days } from './history';
import { open } from '../../access';
import { read } from '../../kernel/handler';
import { boundsOf } from '../list-scope';
import { openTemplate } from '../templates';

const RECORDS_SHOWN = 24;

function placeFigures(
  checklist: Checklist,
  counterpart: Checklist | undefined,
  placeId: string,
  days: Days
): PlaceFigures {
  const { id, name, kind, history } = checklist;
  const spans = spansOf(history, days, [placeId]);
  const [span] = spans;
  const first = span ? Math.max(span.first, span.end - RECORDS_SHOWN) : 0;
  const shown = history.rows.slice(first, span?.end ?? 0);
  const theirs = counterpart ? spansOf(counterpart.history, days, [placeId]) : [];
  const theirMean = meanIn(counterpart?.history.overall, theirs).percent();
  return {
    id,
    name,
    kind,
    records: countOf(spans),
    score: span ? classScoreOf(history, span, true) : null,
    history: shown.map(row => ({ recordId: row.id, completedOn: row.day, percent: row.percent })),
    dimensions: partsAcross('dimensions', versionsIn(checklist, spans)).map(dimension => {
      const column = history.dimensions.get(dimension.id);
      return {
        id: dimension.id,
        name: dimension.name,
        scores: shown.map((_, at) => percentAt(column, first + at)),
        percent: meanIn(column, spans).percent(),
        counterpart: meanIn(counterpart?.history.dimensions.get(dimension.id), theirs).percent(),
      };
    }),
    counterpart:
      counterpart && theirMean !== null ? { name: counterpart.name, percent: theirMean } : null,
  };
}

export const placeHandlers = read('getPlaceQuality', {
  async allow(ctx, { id, templateId }) {
    const place = await open(ctx, 'places', id, 'quality.manage');
    if (templateId !== undefined) await openTemplate(ctx, place.kindergartenId, templateId);
    return place;
  },
  async run(ctx, { id, templateId, ...period }, place) {
    const days = boundsOf(period);
    const { checklists: all } = await readStanding(ctx, place.kindergartenId);
    const own = all.filter(
      each => each.id === templateId || each.history.places.has(id) || placesFor(each, [place])[0]
    );
    const checklists = listed(own, each => countOf(spansOf(each.history, days, [id])), templateId);
    const shownId = templateId ?? openingOf(checklists);
    const shown = own.find(each => each.id === shownId);
    return {
      id,
      name: place.name,
      archived: place.archived === 1,
      checklists,
      figures: shown ? placeFigures(shown, counterpartOf(shown, all), id, days) : null,
    };
  },
});
