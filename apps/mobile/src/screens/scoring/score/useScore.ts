import { useCallback } from 'react';

import { useQueueValue } from '@/hooks/useQueueValue';
import { viewOf } from '@/services/sync/draft-views';
import { editEntry } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';

export interface ScoreInputProps {
  target: DraftTarget;
  lineId: string;
  label: string;
  min: number;
  max: number;
  /** What each score means, from `min` up. */
  meanings?: readonly string[];
  disabled: boolean;
}

/** A line's score, for the control that takes it. */
export function useScore(
  target: DraftTarget,
  lineId: string
): [score: number | null, setScore: (score: number | null) => void] {
  const mark = useQueueValue(() => viewOf(target).entries.get(lineId)?.mark);
  const setScore = useCallback(
    (score: number | null) => editEntry(target, lineId, { mark: score }),
    [target, lineId]
  );

  return [typeof mark === 'number' ? mark : null, setScore];
}
