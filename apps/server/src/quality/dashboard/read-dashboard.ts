import { setImmediate } from 'node:timers/promises';

import type { ParsedInputOf, QualityDashboard } from '@sprout/core';

import { frameAt } from './frame';
import { scoreIndexAt } from './score-index';
import { dayNumber } from './sheet';
import { figuresOf, type TemplateFigures, type View } from './template-figures';
import { demand, openIn } from '../../access';
import type { Context } from '../../kernel/context';
import { actionsByMonth, backlogOf } from '../backlog';
import { boundsOf } from '../list-scope';
import { catchUp } from '../schedule/checks';
import { closestMatch, openTemplate } from '../templates';

type DashboardInput = ParsedInputOf<'getQualityDashboard'>;

export async function allowDashboard(
  ctx: Context,
  { kindergartenId, templateId, trendClassId }: DashboardInput
): Promise<void> {
  demand(ctx.caller, 'quality.manage', { kindergartenId });
  if (templateId !== undefined) await openTemplate(ctx, kindergartenId, templateId);
  if (trendClassId !== undefined) await openIn(ctx, kindergartenId, 'classes', trendClassId);
}

function compare(
  inspections: TemplateFigures,
  selfChecks: TemplateFigures
): QualityDashboard['templates'][number]['comparison'] {
  const rows: ReturnType<typeof compare> = [];
  for (const { classId, percent: inspection } of inspections.classScores.values()) {
    const selfcheck = selfChecks.classScores.get(classId)?.percent;
    if (selfcheck !== undefined) rows.push({ classId, selfcheck, inspection });
  }
  return rows;
}

export async function readDashboard(
  ctx: Context,
  input: DashboardInput
): Promise<QualityDashboard> {
  const { kindergartenId, templateId: onlyId, trendClassId } = input;
  const [from, to] = boundsOf(input);
  const moment = await catchUp(ctx, kindergartenId);
  const [{ classes, templates, overdue }, { overdueCount, actionItems }, byMonth] =
    await Promise.all([frameAt(ctx, moment), backlogOf(ctx, moment), actionsByMonth(ctx, moment)]);
  const index = await scoreIndexAt(ctx, moment, templates);
  // Requests that wake together would otherwise all hold their large answers at once, long enough
  // for the collector to keep them. This way each is made and sent before the next begins.
  await setImmediate();

  const view: View = {
    span: [dayNumber(from), dayNumber(to)],
    classIds: classes.map(({ id }) => id),
    trendClassId,
  };
  const worked = new Map<string, TemplateFigures>();
  const figuresFor = (template: (typeof templates)[number]): TemplateFigures => {
    const { templateId } = template;
    const figures =
      worked.get(templateId) ??
      figuresOf(index.layoutOf(template), index.sheetsOf(templateId), view);
    worked.set(templateId, figures);
    return figures;
  };
  const comparisonFor = (template: (typeof templates)[number]): ReturnType<typeof compare> => {
    if (figuresFor(template).records === 0) return [];
    const match = closestMatch(
      index.layoutOf(template).items,
      templates.filter(other => other.kind !== template.kind && index.sheetsOf(other.templateId)),
      other => index.layoutOf(other).items
    );
    if (!match) return [];
    return template.kind === 'inspection'
      ? compare(figuresFor(template), figuresFor(match))
      : compare(figuresFor(match), figuresFor(template));
  };

  const shown = templates.filter(template =>
    onlyId === undefined
      ? !template.archived || figuresFor(template).records > 0
      : template.templateId === onlyId
  );
  return {
    cells: ([] as TemplateFigures['cells']).concat(...shown.map(each => figuresFor(each).cells)),
    overdue,
    overdueCount,
    actionItems: { open: actionItems.open, late: actionItems.late, byMonth },
    classes: classes
      .filter(({ id, archived }) => !archived || shown.some(t => figuresFor(t).classScores.has(id)))
      .map(({ id, name }) => ({ id, name })),
    templates: shown.map(template => {
      const { dimensions, average, records, trend, weakestItems, classScores } =
        figuresFor(template);
      return {
        id: template.templateId,
        name: template.name,
        kind: template.kind,
        dimensions,
        average,
        records,
        classScores: [...classScores.values()],
        unvisitedClassIds: classes
          .filter(({ id, archived }) => !archived && !classScores.has(id))
          .map(({ id }) => id),
        trend,
        weakestItems,
        comparison: comparisonFor(template),
      };
    }),
  };
}
