import { isDeepStrictEqual } from 'node:util';

import { LIMITS, type ParsedInputOf, type QualityDashboard } from '@sprout/core';

import { answerOf, type DashboardAsk } from './answer';
import { checklistsAt, type Checklist } from './checklists';
import { demand, openIn } from '../../access';
import type { Context } from '../../kernel/context';
import { actionsByMonth, backlogOf } from '../backlog';
import { boundsOf } from '../list-scope';
import { listPlaces } from '../places';
import { momentOf } from '../schedule/checks';
import { overdueChecks } from '../schedule/overdue';
import { openTemplate } from '../templates';

type DashboardInput = ParsedInputOf<'getQualityDashboard'>;

export async function allowDashboard(
  ctx: Context,
  { kindergartenId, templateId, trendClassId }: DashboardInput
): Promise<void> {
  demand(ctx.caller, 'quality.manage', { kindergartenId });
  if (templateId !== undefined) await openTemplate(ctx, kindergartenId, templateId);
  if (trendClassId !== undefined) await openIn(ctx, kindergartenId, 'places', trendClassId);
}

const lastAnswers = new WeakMap<
  Checklist[],
  { question: DashboardAsk; answer: QualityDashboard }
>();

/** The same question about the same records is not worked out again, nor, once frozen, written again. */
function remembered(checklists: Checklist[], question: DashboardAsk): QualityDashboard {
  const last = lastAnswers.get(checklists);
  if (last && isDeepStrictEqual(last.question, question)) return Object.freeze(last.answer);
  const answer = answerOf(checklists, question);
  lastAnswers.set(checklists, { question, answer });
  return answer;
}

export async function readDashboard(
  ctx: Context,
  input: DashboardInput
): Promise<QualityDashboard> {
  const { kindergartenId, templateId, trendClassId, brief } = input;
  const days = boundsOf(input);
  const moment = await momentOf(ctx, kindergartenId);
  const { today } = moment;
  const [checklists, places, overdue, backlog, byMonth] = await Promise.all([
    checklistsAt(ctx, moment),
    listPlaces(ctx.db, kindergartenId),
    brief ? [] : overdueChecks(ctx.db, { kindergartenId, today, limit: LIMITS.page }),
    backlogOf(ctx, moment),
    actionsByMonth(ctx, moment),
  ]);
  const { open, late } = backlog.actionItems;
  const waiting = { ...backlog, overdue, actionItems: { open, late, byMonth } };
  return remembered(checklists, { days, templateId, trendClassId, brief, places, waiting });
}
