import type { ClassAssessmentRow, Owed, Term } from '@sprout/core';

import { assessorNamesOf } from './assessors';
import { countStages, type Standing } from './owed';
import { classRollOf, type Roll } from './roll';
import { openFramework, presentAssessment, selectAssessments } from './store';
import { can, open, type Caller, type Located } from '../access';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';
import type { Context } from '../kernel/context';
import { read } from '../kernel/handler';
import { presentChild } from '../roster/child-store';

export async function openClassRound(
  ctx: Context,
  { id, frameworkId }: { id: string; frameworkId?: string }
): Promise<Located<'classes'>> {
  const schoolClass = await open(ctx, 'classes', id, 'assessment.write');
  if (frameworkId) await openFramework(ctx, frameworkId, schoolClass.kindergartenId);
  return schoolClass;
}

/** A child's records go with them, so a class's staff may count a child whom they no longer see. */
export const isStaffOf = (
  caller: Caller,
  { kindergartenId, classId }: Pick<Tables['children'], 'kindergartenId' | 'classId'>
): boolean => can(caller, 'assessment.write', { kindergartenId, classId });

/** The class's present children, and those who have gone but have an assessment or a count in it. */
export const listedIn = ({ standings }: Roll, classId: string): Standing[] =>
  standings.filter(
    ({ child, assessments, ...standing }) =>
      standing.classId === classId ||
      child.classId === classId ||
      assessments.some(each => each.classId === classId)
  );

type LastScores = Pick<ClassAssessmentRow, 'lastScores' | 'lastTerm'>;

/** By child, the scores of their latest submitted assessment in one of the `earlier` terms. */
async function lastScoresOf(
  db: Db,
  childIds: string[],
  frameworkId: string,
  earlier: readonly Term[]
): Promise<Map<string, LastScores>> {
  const distances = new Map(earlier.map((term, distance) => [term.id, distance]));
  const submitted = await db
    .selectFrom('assessments')
    .select(['id', 'childId', 'termId'])
    .where('childId', 'in', childIds)
    .where('frameworkId', '=', frameworkId)
    .where('status', '=', 'submitted')
    .execute();
  const nearest = new Map<string, { id: string; distance: number }>();
  for (const { id, childId, termId } of submitted) {
    const distance = distances.get(termId) ?? Infinity;
    if (distance < (nearest.get(childId)?.distance ?? Infinity))
      nearest.set(childId, { id, distance });
  }
  if (nearest.size === 0) return new Map();

  const ids = Array.from(nearest.values(), ({ id }) => id);
  const rows = await db
    .selectFrom('assessments')
    .select(['childId', 'termId', 'scores'])
    .where('id', 'in', ids)
    .execute();
  return new Map(
    rows.map(({ childId, termId, scores }) => [
      childId,
      {
        lastTerm: earlier.find(({ id }) => id === termId)?.name ?? null,
        lastScores: fromJson(scores).flatMap(({ indicatorId, value }) =>
          value === null ? [] : { indicatorId, value }
        ),
      },
    ])
  );
}

async function rowsOf(
  db: Db,
  roll: Roll,
  standings: readonly Standing[],
  { id: classId, frameworkId }: { id: string; frameworkId: string }
): Promise<ClassAssessmentRow[]> {
  const childIds = standings.map(({ child }) => child.id);
  const begun = await selectAssessments(db)
    .where('assessments.childId', 'in', childIds)
    .where('termId', '=', roll.term?.id ?? '')
    .execute();
  const reportIds = new Map(begun.map(each => [each.id, each.reportId]));
  const asked = begun.filter(each => each.frameworkId === frameworkId);
  const byChild = new Map(asked.map(each => [each.childId, each]));
  const nameAssessors = await assessorNamesOf(db, asked);
  const last = await lastScoresOf(db, childIds, frameworkId, roll.earlier);

  const owedOf = ({ stage, owed, excusedFor, classId: countedBy }: Standing): Owed => ({
    stage,
    counted: countedBy === classId,
    countedIn: (countedBy !== classId && roll.classNames.get(countedBy ?? '')) || null,
    frameworkId: owed?.frameworkId ?? null,
    reportId: reportIds.get(owed?.id ?? '') ?? null,
    excusedFor,
  });
  return standings.map(standing => {
    const row = byChild.get(standing.child.id);
    return {
      child: presentChild(standing.child),
      assessment: row ? presentAssessment(row) : null,
      assessorName: row ? nameAssessors(row) : null,
      owed: owedOf(standing),
      ...(last.get(standing.child.id) ?? { lastScores: [], lastTerm: null }),
    };
  });
}

export const classViewHandlers = read('getClassSheet', {
  allow: openClassRound,
  async run(ctx, input, schoolClass) {
    const roll = await classRollOf(ctx, schoolClass, input.term);
    const { members = [], frameworkId = null } = roll.classes[0] ?? {};
    const isSeen = ({ child }: Standing): boolean => isStaffOf(ctx.caller, child);
    const rows: ClassAssessmentRow[] = [];
    for (const batch of inBatches(listedIn(roll, input.id).filter(isSeen)))
      rows.push(...(await rowsOf(ctx.db, roll, batch, input)));
    return {
      rows,
      classFrameworkId: frameworkId,
      unseen: countStages(members.filter(each => !isSeen(each))),
    };
  },
});
