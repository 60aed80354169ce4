import { useWindowDimensions } from 'react-native';

import WIDTHS from '@/config/widths.json';

interface Widths {
  /** Room for tables, columns side by side, and the tabs as a side rail. */
  laptop: boolean;
  /** Of an ordinary screen's content, with its margins. */
  page: number;
  /** The same for a `wide` screen among the tabs. */
  wide: number;
}

export function useWidths(): Widths {
  const { width } = useWindowDimensions();
  const laptop = width >= WIDTHS.laptop;
  return {
    laptop,
    page: Math.min(width, WIDTHS.page),
    wide: Math.min(laptop ? width - WIDTHS.rail : width, WIDTHS.wide),
  };
}
