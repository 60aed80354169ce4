import {
  assessmentScoresOf,
  changedSince,
  entriesOf,
  entryEditOf,
  mergeEntries,
  type Entries,
  type EntryEdit,
  type ParsedInputOf,
  type ScoreConflict,
} from '@sprout/core';

import type { AssessmentRow } from './store';
import type { Authorship } from '../db/tables/assessments';
import { fromJson, toJson } from '../db/tables/common';

export type DraftContent = Pick<AssessmentRow, 'scores' | 'comment' | 'authorship'>;
export type DraftEdits = Omit<ParsedInputOf<'updateAssessment'>, 'id'>;

export const EMPTY_DRAFT: DraftContent = { scores: '[]', comment: '', authorship: '{}' };

type PartValue = string | number | null | undefined;

/** One score, one note or the comment, as it was, as it was sent, and as it is now. */
interface Part {
  key: string;
  before: PartValue;
  sent: PartValue;
  after: PartValue;
}

const SCORE_PART = 'mark ';

const partsOf = (edits: readonly EntryEdit[], before: Entries, after: Entries): Part[] =>
  edits.flatMap(({ id, to }) =>
    (['mark', 'note'] as const).map(field => ({
      key: `${field} ${id}`,
      before: before.get(id)?.[field],
      sent: to[field],
      after: after.get(id)?.[field],
    }))
  );

/** A value is the work of whoever changed it last, and of anyone who has sent the same since. */
function credit(authorship: Authorship, userId: string, parts: readonly Part[]): Authorship {
  const replaced = new Set(parts.filter(part => part.before !== part.after).map(part => part.key));
  const entered = parts.filter(part => part.after && part.after === part.sent);
  const next: Authorship = {};
  for (const author of new Set([...Object.keys(authorship), userId])) {
    const keys = (authorship[author] ?? []).filter(key => !replaced.has(key));
    if (author === userId) keys.push(...entered.map(part => part.key));
    if (keys.length > 0) next[author] = [...new Set(keys)];
  }
  return next;
}

export const holdsWorkOfOthers = (draft: DraftContent, userId: string): boolean =>
  Object.keys(fromJson(draft.authorship)).some(author => author !== userId);

/** The people whose scores an assessment holds. */
export const scorersOf = ({ authorship }: Pick<DraftContent, 'authorship'>): string[] =>
  Object.entries(fromJson(authorship))
    .filter(([, keys]) => keys.some(key => key.startsWith(SCORE_PART)))
    .map(([userId]) => userId);

/** Scores come out in the order of `indicatorIds`, the form that the draft is on. */
export function mergeDraft(
  draft: DraftContent,
  { scores = [], comment: sent, commentWas }: DraftEdits,
  indicatorIds: readonly string[],
  userId: string
): { content: DraftContent; conflicts: ScoreConflict[] } {
  const places = new Map(indicatorIds.map((id, place) => [id, place]));
  const edits = scores.map(entryEditOf);
  const before = entriesOf(fromJson(draft.scores));
  const merged = mergeEntries(before, edits, id => places.has(id));
  const conflicts: ScoreConflict[] = merged.conflicts.map(({ id, ...conflict }) => ({
    ...conflict,
    indicatorId: id,
  }));

  let { comment } = draft;
  if (sent !== undefined) {
    if (changedSince(comment, commentWas === null ? '' : commentWas, sent))
      conflicts.push({ field: 'comment', reason: 'changed', stored: comment, sent });
    else comment = sent;
  }

  const placeOf = ({ indicatorId }: { indicatorId: string }): number =>
    places.get(indicatorId) ?? 0;
  const parts = [
    ...partsOf(edits, before, merged.entries),
    { key: 'comment', before: draft.comment, sent, after: comment },
  ];
  return {
    content: {
      scores: toJson(assessmentScoresOf(merged.entries).sort((a, b) => placeOf(a) - placeOf(b))),
      comment,
      authorship: toJson(credit(fromJson(draft.authorship), userId, parts)),
    },
    conflicts,
  };
}
