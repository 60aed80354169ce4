import { sql } from 'kysely';

import { LIMITS } from '@sprout/core';

import { precompiled } from '../../db/precompiled';
import type { Context } from '../../kernel/context';
import { untilChanged, type Moment } from '../memory';
import { overdueChecks } from '../schedule/overdue';
import type { TemplateRow } from '../templates';

const readFrame = untilChanged(async (db, { kindergartenId, today }) => ({
  classes: await db
    .selectFrom('classes')
    .select(['id', 'name', 'archived'])
    .where('kindergartenId', '=', kindergartenId)
    .orderBy('sortName')
    .orderBy('id')
    .execute(),
  templates: await db
    .selectFrom('forms')
    .select(['id as templateId', 'name', 'kind', 'version', 'archived', 'seq'])
    .where('kindergartenId', '=', kindergartenId)
    .where('kind', '!=', 'framework')
    .orderBy('seq')
    .$narrowType<Pick<TemplateRow, 'kind'>>()
    .execute(),
  overdue: await overdueChecks(db, { kindergartenId, today, limit: LIMITS.page }),
}));

/** All in the frame that can change without a new revision. As one text it costs a fraction of its rows. */
const selectStamp = precompiled((db, { id, today }: { id: string; today: string }) =>
  sql<{ stamp: string }>`select concat(
    (select string_agg(concat(id, name, archived), ',') from classes where "kindergartenId" = ${id}),
    (select string_agg(concat(id, kind, version, archived), ',') from forms where "kindergartenId" = ${id}),
    (select string_agg(concat(r.id, r."templateVersion", r.scores, u."displayName"), ',')
      from "qualityRecords" r join users u on u.id = r."raterId"
      where r."kindergartenId" = ${id} and r.status = 'draft' and r."dueOn" < ${today})
  ) as stamp`.compile(db)
);

/** The part of the dashboard that no period changes: the classes, the templates and the overdue checks. */
export async function frameAt(
  ctx: Context,
  moment: Moment
): Promise<Awaited<ReturnType<typeof readFrame>>> {
  const [row] = await selectStamp(ctx.db, { id: moment.kindergartenId, today: moment.today });
  return readFrame(ctx, { ...moment, stamp: row?.stamp });
}
