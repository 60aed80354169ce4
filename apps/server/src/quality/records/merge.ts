import {
  badField,
  entriesOf,
  entryEditOf,
  LIMITS,
  mergeEntries,
  mergeFields,
  qualityScoresOf,
  type ParsedInputOf,
  type QualityScore,
  type QualityScoreEdit,
  type QualityTemplate,
  type ScoreConflict,
} from '@sprout/core';

import type { RecordRow } from './store';
import { creditParts, lineParts, type DraftPart } from '../../db/authorship';
import { fromJson, toJson } from '../../db/tables/common';
import type { RecordContent } from '../../db/tables/quality';
import { itemsOf } from '../templates';

export const maximaOf = ({
  dimensions,
}: Pick<QualityTemplate, 'dimensions'>): Map<string, number> =>
  new Map(itemsOf(dimensions).map(item => [item.id, item.maxScore]));

export interface MergeVersions {
  /** The version that the record is on. */
  own: QualityTemplate;
  /** Another version that the sender may have had on screen. */
  other?: QualityTemplate | undefined;
  /** The sender said so, which makes a score out of a different maximum meaningless here. */
  madeOnOther?: boolean;
}

/** A score that fits no version is bad input. One that fits only the other version is a conflict. */
function mergeScores(
  stored: readonly QualityScore[],
  edits: readonly QualityScoreEdit[],
  { own, other = own, madeOnOther = false }: MergeVersions
): { scores: QualityScore[]; parts: DraftPart[]; conflicts: ScoreConflict[] } {
  const ownMaxima = maximaOf(own);
  const otherMaxima = maximaOf(other);
  const [first, second] = madeOnOther ? [otherMaxima, ownMaxima] : [ownMaxima, otherMaxima];
  const sentMaxOf = (id: string): number | undefined => first.get(id) ?? second.get(id);

  edits.forEach(({ itemId, value }, at) => {
    const max = sentMaxOf(itemId);
    if (max === undefined) throw badField(`scores.${at}.itemId`, 'Is not on this checklist');
    if ((value ?? 0) > max)
      throw badField(`scores.${at}.value`, `Must be a whole number from 0 to ${max}`);
  });

  const [before, lineEdits] = [entriesOf(stored), edits.map(entryEditOf)];
  const { entries, conflicts } = mergeEntries(
    before,
    lineEdits,
    id => ownMaxima.get(id) === sentMaxOf(id)
  );
  edits.forEach(({ itemId }, at) => {
    if ((entries.get(itemId)?.photoUrls.length ?? 0) > LIMITS.photos)
      throw badField(`scores.${at}.photoUrls`, `At most ${LIMITS.photos} photos`);
  });
  return {
    scores: qualityScoresOf(entries),
    parts: lineParts(lineEdits, before, entries),
    conflicts: conflicts.map(({ id, ...conflict }) => ({ itemId: id, ...conflict })),
  };
}

type Draft = RecordContent & Pick<RecordRow, 'completedOn' | 'chosenDay'>;

/** Lays somebody's edits over a draft, and credits them with what they entered. */
export function mergeDraft(
  draft: Draft,
  edits: Omit<ParsedInputOf<'updateQualityRecord'>, 'id'>,
  versions: MergeVersions,
  userId: string
): { content: Omit<Draft, 'completedOn'>; conflicts: ScoreConflict[] } {
  const lines = mergeScores(fromJson(draft.scores), edits.scores ?? [], versions);
  const { strengths, nextStep, chosenDay, completedOn } = draft;
  const { fields, conflicts } = mergeFields(
    { strengths, nextStep, completedOn: chosenDay ?? completedOn },
    edits
  );
  const words = (['strengths', 'nextStep'] as const).map(key => ({
    key,
    before: draft[key] ?? '',
    sent: edits[key],
    after: fields[key],
  }));
  const parts = [...lines.parts, ...words];
  return {
    content: {
      scores: toJson(lines.scores),
      strengths: fields.strengths || null,
      nextStep: fields.nextStep || null,
      chosenDay: fields.completedOn === completedOn ? null : fields.completedOn,
      authorship: toJson(creditParts(fromJson(draft.authorship), userId, parts)),
    },
    conflicts: [...lines.conflicts, ...conflicts],
  };
}
