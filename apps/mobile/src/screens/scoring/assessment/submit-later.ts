import { viewOf } from '@/services/sync/draft-views';
import { submitDraft } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { toast } from '@/store/overlays';
import { assessmentScoresOf, isSameValue, type Seen, seenOf } from '@sprout/core';

function stateOf(target: DraftTarget): Seen {
  const { entries, fields, record } = viewOf(target);
  return seenOf({
    ...fields,
    scores: assessmentScoresOf(entries),
    reopenings: record?.reopenings ?? 0,
  });
}

/**
 * For a Submit that asks a question first. The function that it answers submits the draft, unless a
 * colleague's change has arrived behind the question.
 */
export function submitLater(target: DraftTarget): () => boolean {
  const seen = stateOf(target);
  return () => {
    if (isSameValue(seen, stateOf(target))) return submitDraft(target);
    toast(`Not submitted: ${target.label} has just been changed. Read it again first.`, 'failed');
    return false;
  };
}
