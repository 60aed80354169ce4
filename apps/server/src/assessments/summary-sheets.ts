import { averageOf, dateIn, type AssessmentSummary } from '@sprout/core';

import type { Cohort, Submission, SummarySubject } from './cohort';
import { forEachLevel } from './tally';
import { outlineOf, type Outline } from './versions';
import { demandReach, within } from '../access';
import { fromJson } from '../db/tables/common';
import type { Cell, Sheet } from '../files/export-table';
import { timeZoneOf, type Context } from '../kernel/context';
import { mapInTurns } from '../kernel/take-turns';

const figureCell = (decimal: number | null): Cell => (decimal === null ? null : { decimal });

function resultCells(outline: Outline, submission: Submission | undefined): Cell[] {
  const { domains, indicators } = outline;
  const totals = submission ? fromJson(submission.totals) : [];
  const averages = new Map(totals.map(total => [total.domainId, averageOf(total)]));
  const values = new Map<string, number>();
  if (submission) forEachLevel(outline, submission, (id, level) => values.set(id, level));
  return [
    ...domains.map(({ id }) => figureCell(averages.get(id) ?? null)),
    ...indicators.map(({ id }) => values.get(id) ?? null),
  ];
}

/** A row for each child of the summary whom the caller may see now, by class and then by name. */
export async function childrenSheet(
  ctx: Context,
  { framework }: SummarySubject,
  { classes, versions, term }: Cohort
): Promise<Sheet> {
  const { kindergartenId } = framework;
  const visible = await ctx.db
    .selectFrom('children')
    .leftJoin('assessments', join =>
      join
        .onRef('childId', '=', 'children.id')
        .on('frameworkId', '=', framework.id)
        .on('termId', '=', term?.id ?? '')
    )
    .select(['children.id', 'name', 'birthDate', 'status'])
    .where('kindergartenId', '=', kindergartenId)
    .where(
      within(
        demandReach(ctx.caller, 'child.read', kindergartenId),
        'children.classId',
        'children.id'
      )
    )
    .orderBy('sortName')
    .orderBy('children.id')
    .execute();

  const shown = classes.filter(each => each.usesFramework);
  const submissions = new Map(
    shown.flatMap(each => each.submissions).map(each => [each.childId, each])
  );
  const attending = new Map(
    shown.flatMap(({ classId, childIds }) => childIds.map(id => [id, classId] as const))
  );
  const rows = new Map(shown.map(each => [each.classId, [] as Cell[][]]));
  const outline = outlineOf(versions);
  const timeZone = timeZoneOf(ctx, kindergartenId);

  await mapInTurns(visible, ({ id, name, birthDate, status }) => {
    const submission = submissions.get(id);
    const unsubmitted =
      status === 'draft' ? 'Draft' : status ? 'Assessed in another class' : 'Not started';
    rows
      .get(submission?.classId ?? attending.get(id) ?? '')
      ?.push([
        name,
        { date: birthDate },
        submission ? 'Submitted' : unsubmitted,
        submission ? { date: dateIn(timeZone, Date.parse(submission.createdAt)) } : null,
        ...resultCells(outline, submission),
      ]);
  });

  const names = new Map(outline.domains.map(({ id, name }) => [id, name]));
  return {
    name: 'Children',
    header: [
      ...['Class', 'Child', 'Birth date', 'Status', 'Submitted on'],
      ...outline.domains.map(({ name }) => name),
      ...outline.indicators.map(({ domainId, text }) => `${names.get(domainId)}: ${text}`),
    ],
    rows: shown.flatMap(({ classId, className }) =>
      (rows.get(classId) ?? []).map(row => [className, ...row])
    ),
  };
}

export function figureSheets({ classes }: AssessmentSummary): Sheet[] {
  return [
    {
      name: 'Class means',
      header: ['Class', 'Domain', 'Mean', 'Children', 'Change'],
      rows: classes.flatMap(({ className, domainScores }) =>
        domainScores.map(({ name, avg, children, change }) => [
          className,
          name,
          figureCell(avg),
          children,
          figureCell(change),
        ])
      ),
    },
    {
      name: 'Spread',
      header: ['Class', 'Indicator', 'At 1', 'At 2', 'At 3', 'At 4', 'At 5'],
      rows: classes.flatMap(({ className, spread }) =>
        spread.map(({ text, counts }) => [className, text, ...counts])
      ),
    },
  ];
}
