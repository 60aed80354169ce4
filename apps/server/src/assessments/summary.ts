import type { AssessmentSummary, SummaryFigures, Term } from '@sprout/core';

import {
  byClass,
  type Cohort,
  type CohortClass,
  type Submission,
  type SummarySubject,
} from './cohort';
import {
  addCounts,
  averagesOf,
  countLevels,
  domainMeans,
  spreadOf,
  type LevelCounts,
} from './tally';
import { outlineOf } from './versions';
import { within } from '../access';
import type { Db } from '../db/database';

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
  const before = byClass(previous.reports);

  const figuresOf = (group: readonly CohortClass[], counts: LevelCounts): SummaryFigures => {
    const submissions = group.flatMap(each => each.submissions);
    const earlierReports = group.flatMap(each => before.get(each.classId) ?? []);
    return {
      childCount: new Set(group.flatMap(each => each.childIds)).size,
      submitted: submissions.length,
      domainScores: domainMeans(outline, averagesOf(submissions), averagesOf(earlierReports)),
      spread: spreadOf(outline, counts),
    };
  };

  const counted = classes.map(each => ({ each, counts: countLevels(each.submissions) }));
  return {
    previousTerm: previous.term?.name ?? null,
    classes: counted.map(({ each, counts }) => ({
      classId: each.classId,
      className: each.className,
      usesFramework: each.usesFramework,
      ...figuresOf([each], counts),
    })),
    overall: figuresOf(
      classes.filter(each => each.usesFramework),
      addCounts(counted.map(({ counts }) => counts))
    ),
  };
}
