import {
  assessmentScoresOf,
  entriesOf,
  entryEditOf,
  mergeEntries,
  mergeFields,
  type ParsedInputOf,
  type ScoreConflict,
} from '@sprout/core';

import type { AssessmentRow } from './store';
import { creditParts, lineParts } from '../db/authorship';
import { fromJson, toJson } from '../db/tables/common';

export type DraftContent = Pick<AssessmentRow, 'scores' | 'comment' | 'picks' | 'authorship'>;
export type DraftEdits = Omit<ParsedInputOf<'updateAssessment'>, 'id'>;

export const EMPTY_DRAFT: DraftContent = {
  scores: '[]',
  comment: '',
  picks: '{}',
  authorship: '{}',
};

const OWN_FIELDS = ['comment', 'strengthIds', 'nextStepIds', 'momentIds'] as const;

/** Scores come out in the order of `indicatorIds`, the form that the draft is on. */
export function mergeDraft(
  draft: DraftContent,
  { scores = [], ...sent }: DraftEdits,
  indicatorIds: readonly string[],
  userId: string
): { content: DraftContent; conflicts: ScoreConflict[] } {
  const places = new Map(indicatorIds.map((id, place) => [id, place]));
  const edits = scores.map(entryEditOf);
  const before = entriesOf(fromJson(draft.scores));
  const lines = mergeEntries(before, edits, id => places.has(id));
  const stored = { comment: draft.comment, ...fromJson(draft.picks) };
  const own = mergeFields(stored, sent);
  const { comment, strengthIds, nextStepIds, momentIds } = own.fields;

  const parts = [
    ...lineParts(edits, before, lines.entries),
    ...OWN_FIELDS.map(key => {
      const [was, given, now] = [stored, sent, own.fields].map(each => String(each[key] ?? ''));
      return { key, before: was, sent: given, after: now };
    }),
  ];
  const placeOf = ({ indicatorId }: { indicatorId: string }): number =>
    places.get(indicatorId) ?? 0;
  return {
    content: {
      scores: toJson(assessmentScoresOf(lines.entries).sort((a, b) => placeOf(a) - placeOf(b))),
      comment,
      picks: toJson({ strengthIds, nextStepIds, momentIds }),
      authorship: toJson(creditParts(fromJson(draft.authorship), userId, parts)),
    },
    conflicts: [
      ...lines.conflicts.map(({ id, ...conflict }) => ({ ...conflict, indicatorId: id })),
      ...own.conflicts,
    ],
  };
}
