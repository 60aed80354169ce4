import { sql, type RawBuilder } from 'kysely';

import type { OutputOf } from '@sprout/core';

import { momentOf } from './checks';
import { can, demandReach, within, type Reach } from '../../access';
import type { Context } from '../../kernel/context';
import { read } from '../../kernel/handler';
import { boundsOf, type Period } from '../list-scope';
import { listPlaces } from '../places';

const REASONS_SHOWN = 10;

const countOf = (condition: RawBuilder<unknown>): RawBuilder<number> =>
  sql`count(case when ${condition} then 1 end)`;

export async function readPunctuality(
  ctx: Context,
  period: Period,
  reach: Reach
): Promise<OutputOf<'getPunctuality'>> {
  const { db } = ctx;
  const { kindergartenId } = reach;
  const [from, to] = boundsOf(period);
  const { today } = await momentOf(ctx, kindergartenId);
  const inPeriod = sql<boolean>`"kindergartenId" = ${kindergartenId} and "dueOn" between ${from} and ${to}`;

  const checks = await db
    .selectFrom('qualityRecords')
    .select([
      'classId',
      countOf(sql`"completedOn" <= "dueOn"`).as('onTime'),
      countOf(sql`"completedOn" > "dueOn"`).as('late'),
      countOf(sql`"completedOn" is null and "dueOn" < ${today}`).as('missing'),
    ])
    .where(inPeriod)
    // Naming both statuses lets the index on due dates serve the period.
    .where('status', 'in', ['draft', 'submitted'])
    .groupBy('classId')
    .execute();
  const excused = db
    .selectFrom('excusedChecks')
    .select(sql<number>`count(*)`.as('checks'))
    .where(inPeriod)
    .where(within(reach, 'classId'));
  const byPlace = await excused.select('classId').groupBy('classId').execute();
  const excuses = await excused
    .select('reason')
    .where('reason', 'is not', null)
    .groupBy('reason')
    .orderBy('checks', 'desc')
    .orderBy(sql`min("dueOn")`)
    .limit(REASONS_SHOWN)
    .$narrowType<{ reason: string }>()
    .execute();

  const checksOf = new Map(checks.map(row => [row.classId, row]));
  const excusedOf = new Map(byPlace.map(row => [row.classId, row.checks]));
  return {
    classes: (await listPlaces(db, kindergartenId))
      .filter(({ id }) => can(ctx.caller, 'quality.read', { kindergartenId, classId: id }))
      .filter(({ id, archived }) => !archived || checksOf.has(id) || excusedOf.has(id))
      .map(({ id, name }) => ({
        classId: id,
        className: name,
        ...(checksOf.get(id) ?? { onTime: 0, late: 0, missing: 0 }),
        excused: excusedOf.get(id) ?? 0,
      })),
    excuses,
  };
}

export const punctualityHandlers = read('getPunctuality', {
  allow: (ctx, { kindergartenId }) => demandReach(ctx.caller, 'quality.read', kindergartenId),
  run: readPunctuality,
});
