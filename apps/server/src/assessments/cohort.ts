import type { Framework, ParsedInputOf, Stage } from '@sprout/core';

import type { Standing } from './owed';
import { openTerm } from './progress';
import { groupBy, placeOfTerm, rollOf, type ClassRoll, type Roll } from './roll';
import { openFramework } from './store';
import { frameworkVersions } from './versions';
import { within, type Located, type Reach } from '../access';
import type { Tables } from '../db/tables';
import type { Context } from '../kernel/context';

type SummaryInput = ParsedInputOf<'getAssessmentSummary'>;

export interface SummarySubject {
  framework: Located<'forms'>;
  /** Narrowed to the class that was asked for. */
  reach: Reach;
}

export async function openSummary(
  ctx: Context,
  { frameworkId, classId }: SummaryInput
): Promise<SummarySubject> {
  const framework = await openFramework(ctx, frameworkId);
  const { kindergartenId } = framework;
  return { framework, reach: await openTerm(ctx, { kindergartenId, classId }) };
}

export type Submission = Pick<Tables['assessments'], 'childId' | 'classId' | 'frameworkVersion'> &
  Pick<Tables['reports'], 'id' | 'totals' | 'levels' | 'createdAt'>;

export interface CohortClass {
  classId: string;
  className: string;
  ownFramework: boolean;
  usesFramework: boolean;
  submissions: Submission[];
  /** On the class's framework, all whom it counts. On another, those who were assessed on that. */
  children: Standing[];
}

/** Who a summary is about. */
export interface Cohort extends Omit<Roll, 'classes'> {
  classes: CohortClass[];
  /** The versions that the submissions are on, newest first; the latest if there are none. */
  versions: Framework[];
}

/** By class, the children with an assessment on one framework, at the stage of that assessment. */
function assessedOn({ standings }: Roll, frameworkId: string): Map<string | null, Standing[]> {
  const assessed = standings.flatMap(standing => {
    const owed = standing.assessments.find(each => each.frameworkId === frameworkId);
    if (!owed) return [];
    return { ...standing, owed, stage: owed.status satisfies Stage, classId: owed.classId };
  });
  return groupBy(assessed, each => each.classId);
}

export async function cohortOf(
  ctx: Context,
  input: SummaryInput,
  { framework, reach }: SummarySubject
): Promise<Cohort> {
  const { db } = ctx;
  const roll = await rollOf(db, reach, await placeOfTerm(ctx, reach.kindergartenId, input.term));
  const submissions = await db
    .selectFrom('assessments')
    .innerJoin('reports', 'reports.assessmentId', 'assessments.id')
    .select(['assessments.childId', 'classId', 'frameworkVersion'])
    .select(['reports.id', 'totals', 'levels', 'reports.createdAt'])
    .where('termId', '=', roll.term?.id ?? '')
    .where('frameworkId', '=', framework.id)
    .where(within(reach, 'classId'))
    .execute();
  const used = new Set(submissions.map(each => each.frameworkVersion));
  const submitted = groupBy(submissions, each => each.classId);
  const assessed = assessedOn(roll, framework.id);

  const classOf = ({ classId, className, frameworkId, members }: ClassRoll): CohortClass => {
    const ownFramework = frameworkId === framework.id;
    const usesFramework = ownFramework || assessed.has(classId) || classId === input.classId;
    const children = usesFramework && !ownFramework ? (assessed.get(classId) ?? []) : members;
    const own = submitted.get(classId) ?? [];
    return { classId, className, ownFramework, usesFramework, submissions: own, children };
  };
  return {
    ...roll,
    versions: await frameworkVersions(
      db,
      framework.id,
      used.size > 0 ? [...used] : [framework.version]
    ),
    classes: roll.classes
      .filter(
        ({ classId, archived, members }) =>
          !archived || members.length > 0 || assessed.has(classId) || classId === input.classId
      )
      .map(classOf),
  };
}
