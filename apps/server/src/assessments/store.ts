import type { SelectQueryBuilder } from 'kysely';

import { notFound, type Assessment } from '@sprout/core';

import { locate, open, openIn, type Action, type Located } from '../access';
import { lock, type Db } from '../db/database';
import { precompiled, type Placeholders } from '../db/precompiled';
import type { Tables } from '../db/tables';
import type { Picks } from '../db/tables/assessments';
import { fromJson } from '../db/tables/common';
import type { Context } from '../kernel/context';

export type AssessmentRow = Tables['assessments'];

interface Surroundings {
  term: string;
  presentClassId: string;
  reportId: string | null;
  releasedAt: string | null;
}

export const selectAssessments = (
  db: Db
): SelectQueryBuilder<
  Tables,
  'assessments' | 'children' | 'terms' | 'reports',
  AssessmentRow & Surroundings
> =>
  db
    .selectFrom('assessments')
    .innerJoin('children', 'children.id', 'assessments.childId')
    .innerJoin('terms', 'terms.id', 'assessments.termId')
    .leftJoin('reports', 'reports.assessmentId', 'assessments.id')
    .selectAll('assessments')
    .select([
      'terms.name as term',
      'children.classId as presentClassId',
      'reports.id as reportId',
      'releasedAt',
    ]);

export function picksOf({ picks }: Pick<AssessmentRow, 'picks'>): Picks {
  const { strengthIds = null, nextStepIds = null, momentIds = [] } = fromJson(picks);
  return { strengthIds, nextStepIds, momentIds };
}

/** A draft is in its child's present class. */
export const presentAssessment = (row: AssessmentRow & Surroundings): Assessment => ({
  id: row.id,
  childId: row.childId,
  classId: row.status === 'draft' ? row.presentClassId : row.classId,
  frameworkId: row.frameworkId,
  frameworkVersion: row.frameworkVersion,
  term: row.term,
  termId: row.termId,
  assessorId: row.createdBy,
  scores: fromJson(row.scores),
  comment: row.comment,
  ...picksOf(row),
  returnNote: row.returnNote,
  reopenings: row.reopenings,
  status: row.status,
  submittedAt: row.submittedAt,
  reportId: row.reportId,
  createdAt: row.createdAt,
});

const selectOne = precompiled((db, { id }: Placeholders<{ id: string }>) =>
  selectAssessments(db).where('assessments.id', '=', id).compile()
);

export async function readAssessment(db: Db, id: string): Promise<Assessment> {
  const [row] = await selectOne(db, { id });
  if (!row) throw notFound('assessment');
  return presentAssessment(row);
}

export const findAlias = (db: Db, id: string): Promise<Tables['assessmentAliases'] | undefined> =>
  db.selectFrom('assessmentAliases').selectAll().where('id', '=', id).executeTakeFirst();

const ownIdOf = async (db: Db, id: string): Promise<string> =>
  (await findAlias(db, id))?.assessmentId ?? id;

/** By its own id, or by the id of a draft that merged into it. */
export const openAssessment = async (ctx: Context, id: string): Promise<Located<'assessments'>> =>
  open(ctx, 'assessments', await ownIdOf(ctx.db, id));

/** Changes to one child's assessments take turns. The lock is the child's because a first draft has no row yet. */
export const lockAssessmentsOf = (db: Db, childId: string): Promise<void> =>
  lock(db, `assessments ${childId}`);

export async function openToChange(
  ctx: Context,
  id: string,
  action: Action
): Promise<Located<'assessments'>> {
  const found = await locate(ctx.db, 'assessments', await ownIdOf(ctx.db, id));
  if (!found) throw notFound('assessment');
  await lockAssessmentsOf(ctx.db, found.childId);
  return open(ctx, 'assessments', found.id, action);
}

/** Templates share the frameworks' table, and are not frameworks. */
export async function openFramework(
  ctx: Context,
  id: string,
  kindergartenId?: string
): Promise<Located<'forms'>> {
  const form = await (kindergartenId
    ? openIn(ctx, kindergartenId, 'forms', id)
    : open(ctx, 'forms', id));
  if (form.kind !== 'framework') throw notFound('framework');
  return form;
}
