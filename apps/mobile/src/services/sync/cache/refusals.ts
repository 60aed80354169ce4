import { hashKey, type Query } from '@tanstack/react-query';

import { checkAccount } from '@/services/account';
import { forgetAnswers } from '@/services/api/last-answers';
import { sweepPhotoCopies } from '@/services/photos/photo-copies';
import type { ApiError } from '@sprout/core';

import { cachedQueries, queryClient } from '../query-client';
import type { CacheKey } from './keys';
import { forgetAnswer } from './persistence';

/** Longer than it takes a screen to reload and ask again, on the slowest connection. */
const REPEAT_MS = 30_000;

const lastCleared = new WeakMap<Query, { at: number; answers: number }>();

function subjectOf(input: object | null): string | undefined {
  const { id, childId, threadId, classId } = input as Partial<Record<string, string>>;
  return id ?? childId ?? threadId ?? classId;
}

/**
 * A screen that was emptied reloads, and may ask for the refused part again. What it then shows was
 * allowed after the refusal, and emptying that too would go on for ever.
 */
function isRepeat(refused: Query): boolean {
  const last = lastCleared.get(refused);
  const now = { at: performance.now(), answers: refused.state.dataUpdateCount };
  if (last?.answers === now.answers && now.at - last.at < REPEAT_MS) return true;
  lastCleared.set(refused, now);
  return false;
}

/** Empties a refused query. A 403 also empties every other answer that mentions the thing refused. */
export function forgetRefused(key: CacheKey, error: ApiError): void {
  const [scope, , , input] = key;
  const refused = queryClient.getQueryCache().get(hashKey(key)) as Query | undefined;
  if (refused?.state.data !== undefined) forgetAnswer(refused);
  if (error.code !== 'no_access') return;
  checkAccount();
  if (refused && isRepeat(refused)) return;

  const subject = subjectOf(input);
  if (subject) forgetMentions(scope, subject);
}

/** Empties every answer that mentions a record, and reloads those on screen. */
export function forgetMentions(scope: string, subject: string): void {
  for (const query of cachedQueries(scope)) {
    const { data } = query.state;
    if (data !== undefined && (query.queryHash + JSON.stringify(data)).includes(subject)) {
      forgetAnswer(query);
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }
  forgetAnswers();
  void sweepPhotoCopies();
}
