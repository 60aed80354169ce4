import { sql } from 'kysely';

import { isOverdue, notFound, type QualityRecord } from '@sprout/core';

import type { Db } from '../../db/database';
import { lookUp } from '../../db/look-up';
import type { Ordering } from '../../db/paging';
import { precompiled } from '../../db/precompiled';
import type { Tables } from '../../db/tables';
import { fromJson, toJson } from '../../db/tables/common';
import { todayAt, type Context } from '../../kernel/context';

export type RecordRow = Tables['qualityRecords'];

/** The columns of a record in which nobody has entered anything. */
export const BLANK_RECORD = { scores: toJson([]), scorerIds: toJson([]) };

export const IN_TIME: Ordering = { by: ['r.day', 'r.seq', 'r.id'] };

/** Records as `r`, with the names that go with them. */
export const selectRecords = (db: Db) =>
  db
    .selectFrom('qualityRecords as r')
    .selectAll('r')
    .select([
      lookUp('classes', 'name', 'r.classId').as('className'),
      lookUp('forms', 'name', 'r.templateId').as('templateName'),
      lookUp('users', 'displayName', 'r.raterId').$castTo<string | null>().as('raterName'),
      sql<number>`coalesce(r."templateVersion", ${lookUp('forms', 'version', 'r.templateId')})`.as(
        'shownVersion'
      ),
    ]);

export type NamedRecordRow = RecordRow & {
  className: string;
  templateName: string;
  /** The template's latest while the record has none of its own. */
  shownVersion: number;
  raterName: string | null;
};

export function presentRecord(row: NamedRecordRow, today: string): QualityRecord {
  const outcome = row.outcome === null ? undefined : fromJson(row.outcome);
  return {
    id: row.id,
    kindergartenId: row.kindergartenId,
    templateId: row.templateId,
    templateVersion: row.shownVersion,
    templateName: row.templateName,
    kind: row.kind,
    classId: row.classId,
    className: row.className,
    raterId: row.raterId,
    raterName: row.raterName,
    assignmentId: row.assignmentId,
    scores: fromJson(row.scores),
    status: row.status,
    dueOn: row.dueOn,
    overdue: row.status === 'draft' && isOverdue(row.dueOn, today),
    completedOn: row.completedOn,
    submittedAt: row.submittedAt,
    createdAt: row.createdAt,
    percent: outcome?.percent ?? null,
    dimensionScores: outcome?.dimensionScores ?? [],
  };
}

const selectOne = precompiled((db, { id }: { id: string }) =>
  selectRecords(db).where('r.id', '=', id).compile()
);

export async function readRecord(ctx: Context, { id }: { id: string }): Promise<QualityRecord> {
  const [row] = await selectOne(ctx.db, { id });
  if (!row) throw notFound('record');
  return presentRecord(row, todayAt(ctx, row.kindergartenId));
}

export type Place = Pick<RecordRow, 'id' | 'classId' | 'templateId' | 'day' | 'seq'>;

const selectNeighbour = (side: '<' | '>', order: 'asc' | 'desc') =>
  precompiled((db, { id, classId, templateId, day, seq }: Place) =>
    selectRecords(db)
      .where('r.classId', '=', classId)
      .where('r.templateId', '=', templateId)
      .where('r.status', '=', 'submitted')
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('r.day', 'r.seq', 'r.id'), side, tuple(day, seq, id))
      )
      .orderBy('r.day', order)
      .orderBy('r.seq', order)
      .orderBy('r.id', order)
      .limit(sql.lit(1))
      .compile()
  );
const NEIGHBOURS = { before: selectNeighbour('<', 'desc'), after: selectNeighbour('>', 'asc') };

/** The class's submitted record of a template just before or after a place in time. */
export const findNeighbour = async (
  db: Db,
  side: keyof typeof NEIGHBOURS,
  place: Place
): Promise<NamedRecordRow | undefined> => (await NEIGHBOURS[side](db, place))[0];
