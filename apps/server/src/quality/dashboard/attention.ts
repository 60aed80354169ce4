import { changeBetween, directionOf, LIMITS, SLIPPING, type SlippingPlace } from '@sprout/core';

import { placesFor, readStanding, type Checklist, type Standing } from './checklists';
import { percentAt } from './column';
import { scoresBefore } from './history';
import { demandReach } from '../../access';
import { todayAt } from '../../kernel/context';
import { read } from '../../kernel/handler';
import type { PlaceRow } from '../places';
import { overdueChecks } from '../schedule/overdue';
import { visitsDue } from '../schedule/visits-due';
import { criticalItems } from '../tasks';

const DIMENSIONS_NAMED = 2;
const OVERDUE_NAMED = 3;

function slipOf(checklist: Checklist, place: PlaceRow): SlippingPlace[] {
  const { history } = checklist;
  const end = history.places.get(place.id)?.end;
  if (end === undefined) return [];
  const scores = scoresBefore(history, end, 1 + SLIPPING.records);
  const { latest, slipping } = directionOf(scores);
  if (!slipping) return [];

  const best = Math.max(...scores);
  const bestAt = end - scores.length + scores.lastIndexOf(best);
  const falls = checklist.dimensions.flatMap(({ id, name }) => {
    const column = history.dimensions.get(id);
    const [then, now] = [percentAt(column, bestAt), percentAt(column, end - 1)];
    return then === null || now === null || now >= then
      ? []
      : { name, by: changeBetween(now, then) };
  });
  return [
    {
      templateId: checklist.id,
      templateName: checklist.name,
      classId: place.id,
      className: place.name,
      latest,
      best,
      dimensions: falls
        .sort((a, b) => b.by - a.by)
        .slice(0, DIMENSIONS_NAMED)
        .map(({ name }) => name),
    },
  ];
}

/** The places that are slipping at their latest inspection, the furthest fallen first. */
export const slippingPlaces = ({ checklists, places }: Standing): SlippingPlace[] =>
  checklists
    .filter(({ kind, archived }) => kind === 'inspection' && !archived)
    .flatMap(checklist => placesFor(checklist, places).flatMap(place => slipOf(checklist, place)))
    .sort((a, b) => changeBetween(a.best, a.latest) - changeBetween(b.best, b.latest))
    .slice(0, LIMITS.page);

export const attentionHandlers = read('getQualityAttention', {
  allow: (ctx, { kindergartenId }) => demandReach(ctx.caller, 'quality.manage', kindergartenId),
  run: async (ctx, { kindergartenId }, reach) => ({
    critical: await criticalItems(ctx, reach),
    slipping: slippingPlaces(await readStanding(ctx, kindergartenId)),
    visitsDue: await visitsDue(ctx, kindergartenId),
    overdue: await overdueChecks(ctx.db, {
      kindergartenId,
      today: todayAt(ctx, kindergartenId),
      limit: OVERDUE_NAMED,
    }),
  }),
});
