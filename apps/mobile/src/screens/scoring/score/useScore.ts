import { useCallback } from 'react';

import { useMark } from '@/hooks/useDraft';
import { editEntry } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { paintScoresFirst } from '@/services/sync/view-changes';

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

/** A line's score, for the control that takes it. A new one is stored at once and painted first. */
export function useScore(
  target: DraftTarget,
  lineId: string
): [score: number | null, setScore: (score: number | null) => void] {
  const mark = useMark(target, lineId);
  const setScore = useCallback(
    (score: number | null) => {
      paintScoresFirst();
      editEntry(target, lineId, { mark: score });
    },
    [target, lineId]
  );

  return [typeof mark === 'number' ? mark : null, setScore];
}
