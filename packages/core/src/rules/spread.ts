import type { SummaryFigures } from '../contract/summaries';

export type IndicatorSpread = SummaryFigures['spread'][number];

const SUGGESTIONS = 3;

export const childrenIn = (counts: readonly number[]): number =>
  counts.reduce((sum, count) => sum + count, 0);

/** How many children are at 1 or 2. */
export const beginnersIn = ({ counts }: IndicatorSpread): number => childrenIn(counts.slice(0, 2));

/** The indicators on which the largest share of the children is at 1 or 2. */
export function worthPlanning(spread: readonly IndicatorSpread[]): IndicatorSpread[] {
  const shareOf = (each: IndicatorSpread): number => beginnersIn(each) / childrenIn(each.counts);
  return spread
    .filter(each => beginnersIn(each) > 0)
    .sort((a, b) => shareOf(b) - shareOf(a))
    .slice(0, SUGGESTIONS);
}
