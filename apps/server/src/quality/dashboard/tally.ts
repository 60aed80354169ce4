import { meanPercentOf, type Ratio } from '@sprout/core';

/** Shares from 0 to 1 added up in floating point, and how many there were. */
export interface Tally {
  total: number;
  count: number;
}

/** In tenths of a per cent: far more than floating point can be off by over a million records. */
const DOUBT = 1e-6;

/** The exact mean, rounded half up. Only next to a half are the whole-number ratios needed to tell. */
export function percentFrom({ total, count }: Tally, exactRatios: () => Ratio[]): number {
  const tenths = (total / count) * 1000 + 0.5;
  if (Math.abs(tenths - Math.round(tenths)) > DOUBT) return Math.floor(tenths) / 10;
  return meanPercentOf(exactRatios(), count) ?? 0;
}
