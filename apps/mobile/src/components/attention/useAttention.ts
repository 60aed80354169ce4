import { useQueueValue } from '@/hooks/useQueueValue';
import { type Draft, draftKey, isSendable, needsAttention } from '@/services/sync/queue/draft';
import { runningQueue } from '@/services/sync/running-queue';

interface QueueOverview {
  attention: Draft['target'][];
  waiting: { target: Draft['target']; finished: boolean }[];
  unreadable: string[];
}

/** Covers each of the account's kindergartens, so that no unsent work is ever out of sight. */
export const useQueueOverview = (): QueueOverview =>
  useQueueValue(() => {
    const store = runningQueue()?.store;
    const drafts = store?.list() ?? [];
    return {
      attention: drafts.filter(needsAttention).map(({ target }) => target),
      waiting: drafts.filter(isSendable).map(({ target, finished }) => ({ target, finished })),
      unreadable: store?.unreadableKeys() ?? [],
    };
  });

export const useAttentionDraft = (target: Draft['target']): Draft | null =>
  useQueueValue(() => {
    const draft = runningQueue()?.store.get(draftKey(target));
    return draft && needsAttention(draft) ? draft : null;
  });
