import { useMemo } from 'react';

import { type ActionGroup, groupRepeats } from '@/components/quality/action-groups';
import { pointsText, RECORD_WORDS } from '@/components/quality/wording';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useField } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import type { ActionItem, QualityResult } from '@sprout/core';

import type { Checklist } from './useChecklist';

/** What came before on one item. */
export interface ItemHistory {
  /** Such as "Last visit: 1 of 5". */
  last?: string;
  /** Its open action items, or else the latest fix that no visit has seen. */
  action?: ActionGroup;
  /** This record is the first since a fix, so its score settles that. */
  settles?: boolean;
}

const previousOf = ({ previous }: QualityResult) => previous;

/** By item id, what was found and done before the day of this record. */
export function useHistory(checklist: Checklist, submitted: boolean): Map<string, ItemHistory> {
  const { target, template, correctionOf } = checklist;
  const { recordId, classId, templateId } = target;
  const today = useToday();
  const day = useField(target, 'completedOn') ?? today;
  const place = useApiQuery('getLastVisits', { id: classId }).data;
  // The place's latest record may be later than the one that is being corrected.
  const previous = useApiQuery('getQualityResult', correctionOf ? { id: recordId } : null, {
    select: previousOf,
  }).data;

  return useMemo(() => {
    const history = new Map<string, ItemHistory>();
    if (submitted) return history;
    const note = (itemId: string, part: ItemHistory) =>
      history.set(itemId, { ...history.get(itemId), ...part });

    const last = correctionOf
      ? previous
      : place?.visits.find(each => each.templateId === templateId && each.recordId !== recordId);
    if (last?.completedOn && last.completedOn <= day) {
      for (const { itemId, value } of last.scores) {
        const max = last.maxima[itemId];
        const points = value === null ? 'N/A' : max && pointsText(value, max);
        if (points) note(itemId, { last: `Last ${RECORD_WORDS[template.kind]}: ${points}` });
      }
    }

    // On one day it is the time of the first Submit that decides, and a correction's is past.
    const closedBefore = ({ doneOn }: ActionItem) =>
      !!doneOn && (doneOn < day || (doneOn === day && !correctionOf));
    const actions = (place?.toCheck ?? []).filter(
      item => item.templateId === templateId && item.recordId !== recordId && item.raisedOn <= day
    );
    for (const action of groupRepeats(actions.filter(item => item.status === 'done')))
      note(action.latest.itemId!, { action, settles: action.items.some(closedBefore) });
    for (const action of groupRepeats(actions.filter(item => item.status === 'open')))
      note(action.latest.itemId!, { action });
    return history;
  }, [submitted, correctionOf, previous, place, templateId, recordId, template.kind, day]);
}
