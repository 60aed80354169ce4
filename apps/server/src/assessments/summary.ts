import type { AssessmentSummary, SummaryFigures, Term } from '@sprout/core';

import type { Cohort, CohortClass, Submission, SummarySubject } from './cohort';
import { countStages } from './owed';
import { averagesOf, countLevels, domainMeans, spreadOf } from './tally';
import { outlineOf } from './versions';
import { within } from '../access';
import type { Db } from '../db/database';
import { mapInTurns } from '../kernel/take-turns';

interface Round {
  term?: Term;
  reports: Pick<Submission, 'totals'>[];
}

/**
 * Makes the function that finds, for one class or for all in view, the nearest earlier term with
 * reports on this framework. They are the reports behind that term's own summary, whatever has
 * become of their classes since.
 */
async function previousRounds(
  db: Db,
  { framework, reach }: SummarySubject,
  { earlier, classes }: Cohort
): Promise<(classId?: string) => Round> {
  const submitted = db
    .selectFrom('assessments')
    .where('frameworkId', '=', framework.id)
    .where('status', '=', 'submitted')
    .where(within(reach, 'classId'));
  const used = await submitted.select(['termId', 'classId']).distinct().execute();
  const rounds = new Set(used.flatMap(({ termId, classId }) => [termId, termId + classId]));
  const termFor = (classId = ''): Term | undefined =>
    earlier.find(({ id }) => rounds.has(id + classId));

  const terms = [termFor(), ...classes.map(each => termFor(each.classId))];
  const termIds = [...new Set(terms.flatMap(term => term?.id ?? []))];
  const reports =
    termIds.length === 0
      ? []
      : await submitted
          .innerJoin('reports', 'reports.assessmentId', 'assessments.id')
          .select(['termId', 'classId', 'totals'])
          .where('termId', 'in', termIds)
          .execute();
  return classId => {
    const term = termFor(classId);
    const inRound = (each: (typeof reports)[number]): boolean =>
      each.termId === term?.id && (classId === undefined || each.classId === classId);
    return { term, reports: reports.filter(inRound) };
  };
}

export async function summarise(
  db: Db,
  subject: SummarySubject,
  cohort: Cohort
): Promise<AssessmentSummary> {
  const { classes, versions } = cohort;
  const outline = outlineOf(versions);
  const roundBefore = await previousRounds(db, subject, cohort);

  const figuresOf = (
    { submissions, children }: Pick<CohortClass, 'submissions' | 'children'>,
    before: Round
  ): SummaryFigures => {
    const { childCount, submitted, excused } = countStages(children);
    return {
      ...{ childCount, submitted, excused },
      domainScores: domainMeans(outline, averagesOf(submissions), averagesOf(before.reports)),
      previousTerm: before.term?.name ?? null,
      spread: spreadOf(outline, countLevels(outline, submissions)),
    };
  };

  // A child who stands in on this framework is counted once, with their class on its own.
  const own = classes.filter(each => each.ownFramework);
  const counted = own.length > 0 ? own : classes.filter(each => each.usesFramework);
  const overall = figuresOf(
    {
      submissions: classes.flatMap(each => each.submissions),
      children: counted.flatMap(each => each.children),
    },
    roundBefore()
  );
  return {
    previousTerm: overall.previousTerm,
    classes: await mapInTurns(classes, each => {
      const { classId, className, usesFramework, ownFramework } = each;
      const figures = figuresOf(each, roundBefore(classId));
      return { classId, className, usesFramework, ownFramework, ...figures };
    }),
    overall,
  };
}
