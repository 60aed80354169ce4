import {
  type Dimension,
  isLow,
  type QualityItem,
  type QualityResult,
  type QualityScore,
} from '@sprout/core';

/** One item of a submitted record, with what other records said about it. */
export interface ItemLine extends QualityItem {
  dimension: Dimension;
  score: QualityScore | undefined;
  low: boolean;
  previous: number | null;
  counterpart: { label: string; value: number } | null;
}

const byItem = (scores: QualityScore[] = []): Map<string, QualityScore> =>
  new Map(scores.map(score => [score.itemId, score]));

export function itemLinesOf({
  record,
  template,
  previous,
  counterpart,
}: QualityResult): ItemLine[] {
  const own = byItem(record.scores);
  const before = byItem(previous?.scores);
  const other = byItem(counterpart?.scores);
  const label = record.kind === 'inspection' ? 'Self-check' : 'Inspection';

  return template.dimensions.flatMap(dimension =>
    dimension.items.map(item => {
      const score = own.get(item.id);
      const value = other.get(item.id)?.value ?? null;
      return {
        ...item,
        dimension,
        score,
        low: typeof score?.value === 'number' && isLow(score.value, item.maxScore),
        previous: before.get(item.id)?.value ?? null,
        counterpart: value === null ? null : { label, value },
      };
    })
  );
}
