import { useEffect, useState } from 'react';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { BODY_FONT, usePalette } from '@/config/theme';
import { useOffline } from '@/store/connection';

export type ChartKit = typeof import('./kit');

let loaded: ChartKit | undefined;

/** Undefined until the drawing code has arrived, which in a browser needs a connection. */
export function useChartKit(): ChartKit | undefined {
  const [kit, setKit] = useState(loaded);
  const offline = useOffline();

  useEffect(() => {
    import('./kit').then(
      module => setKit((loaded = module)),
      // The chart's figures are there as text, and coming back online tries again.
      () => undefined
    );
  }, [offline]);
  return kit;
}

export function useChartTheme(): CartesianChartTheme {
  const { card, line, ink, muted } = usePalette();
  return {
    background: card,
    plotBackground: card,
    grid: line,
    axis: line,
    text: ink,
    mutedText: muted,
    typography: { fontFamily: BODY_FONT, axisLabelSize: 11 },
  };
}
