import {
  badField,
  entriesOf,
  entryEditOf,
  LIMITS,
  mergeEntries,
  qualityScoresOf,
  type QualityScore,
  type QualityScoreEdit,
  type QualityTemplate,
  type ScoreConflict,
} from '@sprout/core';

import { itemsOf } from '../templates';

const maximaOf = ({ dimensions }: QualityTemplate): Map<string, number> =>
  new Map(itemsOf(dimensions).map(item => [item.id, item.maxScore]));

export const photosOf = (scores: readonly QualityScore[]): string[] =>
  scores.flatMap(score => score.photoUrls ?? []);

export interface MergeVersions {
  /** The version that the record is on. */
  own: QualityTemplate;
  /** Another version that the sender may have had on screen. */
  other?: QualityTemplate | undefined;
  /** The sender said so, which makes a score out of a different maximum meaningless here. */
  madeOnOther?: boolean;
}

/** A score that fits no version is bad input. One that fits only the other version is a conflict. */
export function mergeScores(
  stored: readonly QualityScore[],
  edits: readonly QualityScoreEdit[],
  { own, other = own, madeOnOther = false }: MergeVersions
): { scores: QualityScore[]; conflicts: ScoreConflict[] } {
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

  const { entries, conflicts } = mergeEntries(
    entriesOf(stored),
    edits.map(entryEditOf),
    id => ownMaxima.get(id) === sentMaxOf(id)
  );
  edits.forEach(({ itemId }, at) => {
    if ((entries.get(itemId)?.photoUrls.length ?? 0) > LIMITS.photos)
      throw badField(`scores.${at}.photoUrls`, `At most ${LIMITS.photos} photos`);
  });
  return {
    scores: qualityScoresOf(entries),
    conflicts: conflicts.map(({ id, ...conflict }) => ({ itemId: id, ...conflict })),
  };
}
