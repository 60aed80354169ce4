import type { LegendEntry } from './ChartLegend';

export interface ChartSeries extends LegendEntry {
  /** One per category; null is a gap. */
  values: readonly (number | null)[];
}

export interface ChartProps {
  /** What the chart shows, for a screen reader. */
  label: string;
  categories: readonly string[];
  series: readonly ChartSeries[];
  /** The top of the scale. */
  max: number;
  /** How a value reads in the figures. */
  format: (value: number) => string;
}

export const seriesKey = (at: number): string => `series${at}`;

/** The chart library's rows. `x` is a position, so that two categories may have the same name. */
export const rowsOf = (
  categories: readonly string[],
  series: readonly Pick<ChartSeries, 'values'>[]
): Record<string, string | number | null>[] =>
  categories.map((_, row) => ({
    x: `at${row}`,
    ...Object.fromEntries(series.map(({ values }, at) => [seriesKey(at), values[row] ?? null])),
  }));

export const figureText = (
  value: number | null | undefined,
  format: ChartProps['format']
): string => (typeof value === 'number' ? format(value) : 'no score');
