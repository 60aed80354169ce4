import type { AssessmentSummary, SummaryFigures, Term } from '@sprout/core';

import type { Cohort, CohortClass, Submission, SummarySubject } from './cohort';
import { countStages } from './owed';
import { groupBy } from './roll';
import { averagesOf, countLevels, domainMeans, spreadOf } from './tally';
import { outlineOf } from './versions';
import { within } from '../access';
import type { Db } from '../db/database';
import { mapInTurns } from '../kernel/take-turns';

const ALL = 'all';

interface Round {
  term: Term;
  reports: Pick<Submission, 'totals'>[];
}

/**
 * For each class, and under `ALL` for all in view, the nearest earlier term with reports on this
 * framework. They are the reports behind that term's own summary, whatever has become of their
 * classes since.
 */
async function previousRounds(
  db: Db,
  { framework, reach }: SummarySubject,
  { earlier, classes }: Cohort
): Promise<Map<string, Round>> {
  const rounds = new Map<string, Round>();
  for (const term of earlier) {
    const lacking = classes.filter(
      each => each.submissions.length > 0 && !rounds.has(each.classId)
    );
    if (rounds.has(ALL) && lacking.length === 0) break;
    const classIds = lacking.map(each => each.classId);
    const reports = await db
      .selectFrom('assessments')
      .innerJoin('reports', 'reports.assessmentId', 'assessments.id')
      .select(['classId', 'totals'])
      .where('termId', '=', term.id)
      .where('frameworkId', '=', framework.id)
      .where(within(rounds.has(ALL) ? { ...reach, everything: false, classIds } : reach, 'classId'))
      .execute();
    if (reports.length > 0 && !rounds.has(ALL)) rounds.set(ALL, { term, reports });
    for (const [classId, own] of groupBy(reports, each => each.classId))
      rounds.set(classId, { term, reports: own });
  }
  return rounds;
}

export async function summarise(
  db: Db,
  subject: SummarySubject,
  cohort: Cohort
): Promise<AssessmentSummary> {
  const { classes, versions } = cohort;
  const outline = outlineOf(versions);
  const rounds = await previousRounds(db, subject, cohort);

  const figuresOf = (
    { submissions, children }: Pick<CohortClass, 'submissions' | 'children'>,
    before: Round | undefined
  ): SummaryFigures => {
    const { childCount, submitted, excused } = countStages(children);
    return {
      ...{ childCount, submitted, excused },
      domainScores: domainMeans(
        outline,
        averagesOf(submissions),
        averagesOf(before?.reports ?? [])
      ),
      previousTerm: before?.term.name ?? null,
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
    rounds.get(ALL)
  );
  return {
    previousTerm: overall.previousTerm,
    classes: await mapInTurns(classes, each => {
      const { classId, className, usesFramework, ownFramework } = each;
      const figures = figuresOf(each, rounds.get(classId));
      return { classId, className, usesFramework, ownFramework, ...figures };
    }),
    overall,
  };
}
