import { isDeepStrictEqual } from 'node:util';

import { averageOf, dateIn, type AssessmentSummary, type Stage } from '@sprout/core';

import { isStaffOf } from './class-view';
import type { Cohort, Submission, SummarySubject } from './cohort';
import type { Standing } from './owed';
import { forEachLevel } from './tally';
import { outlineOf, type Outline } from './versions';
import { fromJson } from '../db/tables/common';
import type { Cell, Worksheet } from '../files/export-table';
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

const STAGES: Record<Stage, string> = {
  notStarted: 'Not started',
  draft: 'Draft',
  submitted: 'Submitted',
  excused: 'Excused',
};

function statusOf({ stage, owed }: Standing, frameworkId: string): string {
  const elsewhere = owed && stage !== 'excused' && owed.frameworkId !== frameworkId;
  return `${STAGES[stage]}${elsewhere ? ' on another framework' : ''}`;
}

/** A row for each child of the summary whom the caller may see now, by class and then by name. */
export async function childrenTable(
  ctx: Context,
  { framework }: SummarySubject,
  { classes, versions }: Cohort
): Promise<Worksheet> {
  const outline = outlineOf(versions);
  const timeZone = timeZoneOf(ctx, framework.kindergartenId);
  const shown = classes.filter(each => each.usesFramework);
  const rows = await mapInTurns(shown, ({ className, children, submissions }) => {
    const byChild = new Map(submissions.map(each => [each.childId, each]));
    return children
      .filter(({ child }) => isStaffOf(ctx.caller, child))
      .map((standing): Cell[] => {
        const { id, name, birthDate } = standing.child;
        const submission = byChild.get(id);
        return [
          className,
          name,
          { date: birthDate },
          statusOf(standing, framework.id),
          submission ? { date: dateIn(timeZone, Date.parse(submission.createdAt)) } : null,
          ...resultCells(outline, submission),
        ];
      });
  });

  const names = new Map(outline.domains.map(({ id, name }) => [id, name]));
  return {
    name: 'Children',
    header: [
      ...['Class', 'Child', 'Birth date', 'Status', 'Submitted on'],
      ...outline.domains.map(({ name }) => name),
      ...outline.indicators.map(({ domainId, text }) => `${names.get(domainId)}: ${text}`),
    ],
    rows: rows.flat(),
  };
}

export function figureTables({ classes, overall }: AssessmentSummary): Worksheet[] {
  const assessed = classes.filter(each => each.domainScores.length > 0);
  // One class can stand for all this term, and not in the term that they are compared with.
  const differs = assessed.some(
    each => !isDeepStrictEqual(each.domainScores, overall.domainScores)
  );
  const all = assessed.length > 1 || differs ? [{ className: 'All classes', ...overall }] : [];
  return [
    {
      name: 'Class means',
      header: ['Class', 'Domain', 'Mean', 'Children', 'Change', 'Change since'],
      rows: [...assessed, ...all].flatMap(({ className, domainScores, previousTerm }) =>
        domainScores.map(({ name, avg, children, change }) => [
          className,
          name,
          figureCell(avg),
          children,
          figureCell(change),
          change === null ? null : previousTerm,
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
