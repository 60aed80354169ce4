import type { AssessmentSummary, SummaryFigures, Term } from '@sprout/core';

import { byClass, type Cohort, type Submission, type SummarySubject } from './cohort';
import { addCounts, averagesOf, countLevels, domainMeans, joinAverages, spreadOf } from './tally';
import { outlineOf } from './versions';
import { within } from '../access';
import type { Db } from '../db/database';
import { mapInTurns } from '../kernel/take-turns';

/** The nearest earlier term in which the classes in view had reports on this framework, with those reports. */
async function previousRound(
  db: Db,
  { framework, reach }: SummarySubject,
  earlier: readonly Term[]
): Promise<{ term?: Term; reports: Pick<Submission, 'classId' | 'totals'>[] }> {
  const submitted = db
    .selectFrom('assessments')
    .innerJoin('reports', 'reports.assessmentId', 'assessments.id')
    .where('frameworkId', '=', framework.id)
    .where(within(reach, 'classId'));
  const used = await db
    .selectFrom('terms')
    .select('id')
    .where('kindergartenId', '=', framework.kindergartenId)
    .where(eb => eb.exists(submitted.select('classId').where('termId', '=', eb.ref('terms.id'))))
    .execute();
  const usedIds = new Set(used.map(({ id }) => id));
  const term = earlier.find(({ id }) => usedIds.has(id));
  if (!term) return { reports: [] };
  const reports = await submitted
    .select(['classId', 'totals'])
    .where('termId', '=', term.id)
    .execute();
  return { term, reports };
}

export async function summarise(
  db: Db,
  subject: SummarySubject,
  { classes, versions, earlier }: Cohort
): Promise<AssessmentSummary> {
  const outline = outlineOf(versions);
  const previous = await previousRound(db, subject, earlier);
  const earlierReports = byClass(previous.reports);

  const tallies = await mapInTurns(classes, each => ({
    ...each,
    now: averagesOf(each.submissions),
    before: averagesOf(earlierReports.get(each.classId) ?? []),
    counts: countLevels(outline, each.submissions),
  }));
  const figuresOf = (group: typeof tallies): SummaryFigures => ({
    childCount: new Set(group.flatMap(each => each.childIds)).size,
    submitted: group.reduce((sum, each) => sum + each.submissions.length, 0),
    domainScores: domainMeans(
      outline,
      joinAverages(group.map(each => each.now)),
      joinAverages(group.map(each => each.before))
    ),
    spread: spreadOf(outline, addCounts(group.map(each => each.counts))),
  });

  return {
    previousTerm: previous.term?.name ?? null,
    classes: await mapInTurns(tallies, each => ({
      classId: each.classId,
      className: each.className,
      usesFramework: each.usesFramework,
      ...figuresOf([each]),
    })),
    overall: figuresOf(tallies.filter(each => each.usesFramework)),
  };
}
