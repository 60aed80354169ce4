import { isDeepStrictEqual } from 'node:util';

import { LIMITS, type ParsedInputOf, type QualityDashboard } from '@sprout/core';

import { answerOf, type Question } from './answer';
import { readChecklists } from './checklists';
import { historiesAt, type Histories } from './rows';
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

const lastAnswers = new WeakMap<Histories, { question: Question; answer: QualityDashboard }>();

/** The same question about the same records is not worked out again, nor, being frozen, written again. */
function remembered(histories: Histories, question: Question): QualityDashboard {
  const last = lastAnswers.get(histories);
  if (last && isDeepStrictEqual(last.question, question)) return last.answer;
  const answer = Object.freeze(answerOf(histories, question));
  lastAnswers.set(histories, { question, answer });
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
  const [histories, checklists, places, overdue, backlog, byMonth] = await Promise.all([
    historiesAt(ctx, moment),
    readChecklists(ctx.db, kindergartenId),
    listPlaces(ctx.db, kindergartenId),
    brief ? [] : overdueChecks(ctx.db, { kindergartenId, today, limit: LIMITS.page }),
    backlogOf(ctx, moment),
    actionsByMonth(ctx, moment),
  ]);
  const {
    overdueCount,
    actionItems: { open, late },
  } = backlog;
  const waiting = { overdue, overdueCount, actionItems: { open, late, byMonth } };
  return remembered(histories, {
    days,
    templateId,
    trendClassId,
    brief,
    checklists,
    places,
    waiting,
  });
}
