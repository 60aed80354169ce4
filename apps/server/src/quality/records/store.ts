import { sql } from 'kysely';

import { isOverdue, notFound, type QualityRecord } from '@sprout/core';

import { scorersOf } from '../../db/authorship';
import type { Db } from '../../db/database';
import { lookUp } from '../../db/look-up';
import type { Ordering } from '../../db/paging';
import { precompiled, type Placeholders } from '../../db/precompiled';
import type { Tables } from '../../db/tables';
import { fromJson, toJson } from '../../db/tables/common';
import type { StoredAcknowledgement } from '../../db/tables/quality';
import { todayAt, type Context } from '../../kernel/context';

export type RecordRow = Tables['qualityRecords'];

/** The columns of a record in which nobody has entered anything. */
export const BLANK_RECORD = { scores: toJson([]), authorship: toJson({}), reopenings: 0 };

export const IN_TIME: Ordering = { by: ['r.day', 'r.seq', 'r.id'] };

const NAMES = [
  lookUp('places', 'name', 'r.classId').as('className'),
  lookUp('forms', 'name', 'r.templateId').as('templateName'),
  lookUp('users', 'displayName', 'r.raterId').$castTo<string | null>().as('raterName'),
  sql<number>`coalesce(r."templateVersion", ${lookUp('forms', 'version', 'r.templateId')})`.as(
    'shownVersion'
  ),
];

/** Records as `r`, with the names that go with them. */
export const selectRecords = (db: Db) =>
  db.selectFrom('qualityRecords as r').selectAll('r').select(NAMES);

/** The same without what people wrote, which can be long. */
export const selectBriefRecords = (db: Db): ReturnType<typeof selectRecords> =>
  db
    .selectFrom('qualityRecords as r')
    .select(['r.id', 'r.kindergartenId', 'r.classId', 'r.templateId', 'r.templateVersion'])
    .select(['r.kind', 'r.status', 'r.assignmentId', 'r.dueOn', 'r.completedOn', 'r.chosenDay'])
    .select(['r.submittedAt', 'r.day', 'r.seq', 'r.createdBy', 'r.createdAt', 'r.raterId'])
    .select(['r.outcome', 'r.authorship', 'r.revision', 'r.reopenings'])
    .select([
      sql.lit(BLANK_RECORD.scores).as('scores'),
      sql.lit(null).as('strengths'),
      sql.lit(null).as('nextStep'),
      sql.lit(null).as('acknowledgements'),
      sql.lit(null).as('beforeCorrection'),
    ])
    .select(NAMES);

export const WRITTEN_BYTES = sql<number>`octet_length(r.scores) + ${sql.join(
  ['strengths', 'nextStep', 'acknowledgements', 'beforeCorrection'].map(
    column => sql`coalesce(octet_length(${sql.ref(`r.${column}`)}), 0)`
  ),
  sql` + `
)}`;

export type NamedRecordRow = RecordRow & {
  className: string;
  templateName: string;
  /** The template's latest while the record has none of its own. */
  shownVersion: number;
  raterName: string | null;
};

/** A record that was submitted, and has been reopened. */
export const isCorrection = ({ status, completedOn }: RecordRow): boolean =>
  status === 'draft' && completedOn !== null;

export const acknowledgementsOf = ({ acknowledgements }: RecordRow): StoredAcknowledgement[] =>
  acknowledgements === null ? [] : fromJson(acknowledgements);

export const scorerIdsOf = ({
  raterId,
  authorship,
}: Pick<RecordRow, 'raterId' | 'authorship'>): string[] =>
  raterId === null ? [] : [...new Set([raterId, ...scorersOf(fromJson(authorship))])];

/** `names` has those of everybody but the rater. */
function presentRecord(
  row: NamedRecordRow,
  today: string,
  names: ReadonlyMap<string, string>
): QualityRecord {
  const nameOf = (id: string): string => (id === row.raterId ? row.raterName : names.get(id)) ?? '';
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
    scorerNames: scorerIdsOf(row).map(nameOf),
    assignmentId: row.assignmentId,
    scores: fromJson(row.scores),
    strengths: row.strengths,
    nextStep: row.nextStep,
    acknowledgements: acknowledgementsOf(row).map(each => ({ ...each, name: nameOf(each.userId) })),
    status: row.status,
    correcting: isCorrection(row),
    submittedDay: row.completedOn,
    reopenings: row.reopenings,
    dueOn: row.dueOn,
    overdue: row.completedOn === null && isOverdue(row.dueOn, today),
    completedOn: row.chosenDay ?? row.completedOn,
    submittedAt: row.submittedAt,
    createdAt: row.createdAt,
    percent: outcome?.percent ?? null,
    dimensionScores: outcome?.dimensionScores ?? [],
  };
}

/** Rows of one kindergarten as the API answers them. */
export async function presentRecords(
  db: Db,
  rows: readonly NamedRecordRow[],
  today: string
): Promise<QualityRecord[]> {
  const others = rows.flatMap(row =>
    [...scorerIdsOf(row), ...acknowledgementsOf(row).map(each => each.userId)].filter(
      id => id !== row.raterId
    )
  );
  const users = db.selectFrom('users').select(['id', 'displayName']);
  const named =
    others.length > 0 ? await users.where('id', 'in', [...new Set(others)]).execute() : [];
  const names = new Map(named.map(({ id, displayName }) => [id, displayName]));
  return rows.map(row => presentRecord(row, today, names));
}

const selectOne = precompiled((db, { id }: Placeholders<{ id: string }>) =>
  selectRecords(db).where('r.id', '=', id).compile()
);

export async function readRow(db: Db, id: string): Promise<NamedRecordRow> {
  const [row] = await selectOne(db, { id });
  if (!row) throw notFound('record');
  return row;
}

export const presentOne = async (ctx: Context, row: NamedRecordRow): Promise<QualityRecord> =>
  (await presentRecords(ctx.db, [row], todayAt(ctx, row.kindergartenId)))[0]!;

export const readRecord = async (ctx: Context, { id }: { id: string }): Promise<QualityRecord> =>
  presentOne(ctx, await readRow(ctx.db, id));

/** Where a record stands among those of its place and checklist. */
export type RecordPosition = Pick<RecordRow, 'id' | 'classId' | 'templateId' | 'day' | 'seq'>;

const selectNeighbour =
  (side: '<' | '>', order: 'asc' | 'desc') =>
  (db: Db, { id, classId, templateId, day, seq }: RecordPosition) =>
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
      .execute();
const NEIGHBOURS = { before: selectNeighbour('<', 'desc'), after: selectNeighbour('>', 'asc') };

/** A place's submitted record of a template just before or after a position. */
export const findNeighbour = async (
  db: Db,
  side: keyof typeof NEIGHBOURS,
  position: RecordPosition
): Promise<NamedRecordRow | undefined> => (await NEIGHBOURS[side](db, position))[0];
