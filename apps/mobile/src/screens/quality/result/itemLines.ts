import { pointsText } from '@/components/quality/wording';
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
  /** Such as "Last time: 4 of 5". */
  others: string[];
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
  const compared = [
    { label: 'Last time', other: previous },
    { label: record.kind === 'inspection' ? 'Self-check' : 'Inspection', other: counterpart },
  ].map(({ label, other }) => ({ label, scores: byItem(other?.scores), maxima: other?.maxima }));

  return template.dimensions.flatMap(dimension =>
    dimension.items.map(item => {
      const score = own.get(item.id);
      return {
        ...item,
        dimension,
        score,
        low: typeof score?.value === 'number' && isLow(score.value, item.maxScore),
        others: compared.flatMap(({ label, scores, maxima }) => {
          const [value, max] = [scores.get(item.id)?.value, maxima?.[item.id]];
          return typeof value === 'number' && max ? [`${label}: ${pointsText(value, max)}`] : [];
        }),
      };
    })
  );
}
