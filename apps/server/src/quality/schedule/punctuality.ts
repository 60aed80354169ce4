import { sql, type RawBuilder } from 'kysely';

import { momentOf } from './checks';
import { demandReach, within } from '../../access';
import { read } from '../../kernel/handler';
import { boundsOf } from '../list-scope';

const countOf = (condition: RawBuilder<unknown>): RawBuilder<number> =>
  sql`count(case when ${condition} then 1 end)`;

export const punctualityHandlers = read('getPunctuality', {
  allow: (ctx, { kindergartenId }) => demandReach(ctx.caller, 'quality.read', kindergartenId),
  async run(ctx, { kindergartenId, ...period }, reach) {
    const { db } = ctx;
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
    const excuses = await db
      .selectFrom('excusedChecks')
      .select(['classId', sql<number>`count(*)`.as('excused')])
      .where(inPeriod)
      .groupBy('classId')
      .execute();
    const classes = await db
      .selectFrom('classes')
      .select(['id', 'name', 'archived'])
      .where('kindergartenId', '=', kindergartenId)
      .where(within(reach, 'id'))
      .orderBy('sortName')
      .orderBy('id')
      .execute();

    const checksOf = new Map(checks.map(row => [row.classId, row]));
    const excusedOf = new Map(excuses.map(row => [row.classId, row.excused]));
    return {
      classes: classes
        .filter(({ id, archived }) => !archived || checksOf.has(id) || excusedOf.has(id))
        .map(({ id, name }) => ({
          classId: id,
          className: name,
          ...(checksOf.get(id) ?? { onTime: 0, late: 0, missing: 0 }),
          excused: excusedOf.get(id) ?? 0,
        })),
    };
  },
});
