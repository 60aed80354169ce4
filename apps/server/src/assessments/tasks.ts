import {
  currentTerm,
  defaultFramework,
  hasEnded,
  type AssessmentTask,
  type Term,
} from '@sprout/core';

import { byClass } from './cohort';
import { frameworksInUse } from './versions';
import { findReach, within } from '../access';
import type { Db } from '../db/database';
import { todayAt, type Context } from '../kernel/context';

type Progress = Pick<AssessmentTask, 'frameworkId' | 'submitted' | 'drafts'>;

/** By class, how far its present children are on each framework that any of them has been started on. */
async function progressOf(
  db: Db,
  classIds: string[],
  termId: string
): Promise<Map<string, Progress[]>> {
  // The left join makes the database start from these classes, and not from everybody's assessments.
  const rows = await db
    .selectFrom('children')
    .leftJoin('assessments', join =>
      join.onRef('childId', '=', 'children.id').on('termId', '=', termId)
    )
    .select(eb => [
      'children.classId',
      'frameworkId',
      eb.fn.count<number>('submittedAt').as('submitted'),
      eb.fn.countAll<number>().as('started'),
    ])
    .where('children.classId', 'in', classIds)
    .where('archived', '=', 0)
    .groupBy(['children.classId', 'frameworkId'])
    .orderBy('frameworkId')
    .execute();
  return byClass(
    rows.flatMap(({ classId, frameworkId, submitted, started }) =>
      frameworkId === null ? [] : { classId, frameworkId, submitted, drafts: started - submitted }
    )
  );
}

/**
 * The caller's classes whose assessments are unfinished in the current term, then those with drafts
 * left from the term before. Empty for a parent.
 */
export async function assessmentTasks(
  ctx: Context,
  kindergartenId: string,
  terms: Term[]
): Promise<AssessmentTask[]> {
  const { db, caller } = ctx;
  const reach = findReach(caller, 'assessment.write', kindergartenId);
  const today = todayAt(ctx, kindergartenId);
  const term = currentTerm(terms, today);
  if (!reach || !term) return [];

  const classes = await db
    .selectFrom('classes')
    .select(['id', 'name', 'ageBand'])
    .select(eb =>
      eb
        .selectFrom('children')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('classId', '=', 'classes.id')
        .where('archived', '=', 0)
        .as('childCount')
    )
    .$narrowType<{ childCount: number }>()
    .where('kindergartenId', '=', kindergartenId)
    .where('archived', '=', 0)
    .where(within(reach, 'id'))
    .orderBy('sortName')
    .execute();
  if (classes.length === 0) return [];
  const frameworks = await frameworksInUse(db, kindergartenId);
  const classIds = classes.map(({ id }) => id);

  const tasksIn = async (during: Term): Promise<AssessmentTask[]> => {
    const progress = await progressOf(db, classIds, during.id);
    const open = during === term && !hasEnded(terms, term, today);
    const takesNewDrafts = (frameworkId: string): boolean =>
      open && frameworks.some(framework => framework.id === frameworkId);

    return classes.flatMap(({ id, name, ageBand, childCount }) => {
      const usual = defaultFramework(frameworks, ageBand);
      const unstarted = usual ? [{ frameworkId: usual.id, submitted: 0, drafts: 0 }] : [];
      return (progress.get(id) ?? unstarted)
        .filter(
          ({ frameworkId, submitted, drafts }) =>
            drafts > 0 || (submitted < childCount && takesNewDrafts(frameworkId))
        )
        .map(each => ({
          classId: id,
          className: name,
          term: during.name,
          termId: during.id,
          childCount,
          ...each,
        }));
    });
  };
  const previous = terms[terms.indexOf(term) - 1];
  return [...(await tasksIn(term)), ...(previous ? await tasksIn(previous) : [])];
}
