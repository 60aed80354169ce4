import type { Framework, ParsedInputOf, Term } from '@sprout/core';

import { placeOfTerm } from './calendar';
import { openFramework } from './store';
import { frameworkVersions } from './versions';
import { demandReach, openIn, within, type Located, type Reach } from '../access';
import type { Tables } from '../db/tables';
import type { Context } from '../kernel/context';
import { findTerm } from '../terms/store';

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
  const reach = demandReach(ctx.caller, 'assessment.summarise', kindergartenId);
  if (classId === undefined) return { framework, reach };
  await openIn(ctx, kindergartenId, 'classes', classId, 'assessment.summarise');
  return { framework, reach: { ...reach, everything: false, classIds: [classId] } };
}

export type Submission = Pick<Tables['assessments'], 'childId' | 'classId' | 'frameworkVersion'> &
  Pick<Tables['reports'], 'totals' | 'levels' | 'createdAt'>;

export interface CohortClass {
  classId: string;
  className: string;
  usesFramework: boolean;
  submissions: Submission[];
  /** Those assessed in the class and, until the term ends, its other present children. */
  childIds: string[];
}

/** Who a summary is about. */
export interface Cohort {
  term: Term | undefined;
  earlier: Term[];
  classes: CohortClass[];
  /** The versions that the submissions are on, newest first; the latest if there are none. */
  versions: Framework[];
}

export function byClass<Row extends { classId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.classId);
    if (group) group.push(row);
    else groups.set(row.classId, [row]);
  }
  return groups;
}

export async function cohortOf(
  ctx: Context,
  input: SummaryInput,
  { framework, reach }: SummarySubject
): Promise<Cohort> {
  const { db } = ctx;
  const { kindergartenId } = framework;
  const term = await findTerm(db, kindergartenId, input.term);
  const { earlier, ended } = await placeOfTerm(ctx, kindergartenId, term?.id);
  const classes = await db
    .selectFrom('classes')
    .select(['id', 'name', 'ageBand', 'archived'])
    .where('kindergartenId', '=', kindergartenId)
    .where(within(reach, 'id'))
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const submissions = term
    ? await db
        .selectFrom('assessments')
        .innerJoin('reports', 'reports.assessmentId', 'assessments.id')
        .select(['assessments.childId', 'classId', 'frameworkVersion'])
        .select(['totals', 'levels', 'reports.createdAt'])
        .where('termId', '=', term.id)
        .where('frameworkId', '=', framework.id)
        .where(within(reach, 'classId'))
        .execute()
    : [];
  const present = ended
    ? []
    : await db
        .selectFrom('children')
        .select(['id as childId', 'classId'])
        .where('kindergartenId', '=', kindergartenId)
        .where('archived', '=', 0)
        .where(within(reach, 'classId'))
        .execute();

  const used = new Set(submissions.map(each => each.frameworkVersion));
  const known = await frameworkVersions(db, framework.id, [framework.version, ...used]);
  const ageBand = known[0]?.ageBand ?? null;
  const [submitted, attending] = [byClass(submissions), byClass(present)];
  return {
    term,
    earlier,
    versions: used.size > 0 ? known.filter(({ version }) => used.has(version)) : known,
    classes: classes
      .filter(({ id, archived }) => !archived || submitted.has(id) || id === input.classId)
      .map(each => {
        const own = submitted.get(each.id) ?? [];
        const children = [...own, ...(attending.get(each.id) ?? [])];
        return {
          classId: each.id,
          className: each.name,
          usesFramework:
            own.length > 0 || each.id === input.classId || [null, each.ageBand].includes(ageBand),
          submissions: own,
          childIds: [...new Set(children.map(child => child.childId))],
        };
      }),
  };
}
