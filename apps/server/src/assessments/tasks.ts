import type { Context } from '../kernel/context';
import type { AssessmentTask, Term } from '@sprout/core';

/** The caller's classes whose assessments are unfinished in the current term. Empty for a parent. */
export async function assessmentTasks(
  _ctx: Context,
  _kindergartenId: string,
  _terms: Term[]
): Promise<AssessmentTask[]> {
  return [];
}
