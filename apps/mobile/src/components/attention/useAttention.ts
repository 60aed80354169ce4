import { useQueueValue } from '@/hooks/useQueueValue';
import { allDrafts } from '@/services/sync/draft-views';
import { type Draft, draftKey, isSendable, needsAttention } from '@/services/sync/queue/draft';

interface QueueOverview {
  attention: Draft['target'][];
  waiting: { target: Draft['target']; finished: boolean }[];
  unreadable: string[];
}

/** Covers each of the account's kindergartens, so that no unsent work is ever out of sight. */
export const useQueueOverview = (): QueueOverview =>
  useQueueValue(({ unreadable }) => {
    const drafts = allDrafts();
    return {
      attention: drafts.filter(needsAttention).map(({ target }) => target),
      waiting: drafts.filter(isSendable).map(({ target, finished }) => ({ target, finished })),
      unreadable,
    };
  });

export const useAttentionDraft = (target: Draft['target']): Draft | null =>
  useQueueValue(({ held }) => {
    const draft = held.get(draftKey(target))?.draft;
    return draft && needsAttention(draft) ? draft : null;
  });
