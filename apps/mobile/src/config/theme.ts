import { useColorScheme } from 'react-native';

import palette from './palette.json';

export type Palette = typeof palette.light;
export type ColorName = keyof Palette;

/** What a tinted element means. `low`, `mid` and `high` are the three score bands. */
export type Tone = 'neutral' | 'action' | 'low' | 'mid' | 'high';

/** Each tone's background class, and the colour of the text or icon on it. */
export const TONES = {
  neutral: { tint: 'bg-page', ink: 'muted' },
  action: { tint: 'bg-action-tint', ink: 'action' },
  low: { tint: 'bg-low-tint', ink: 'low' },
  mid: { tint: 'bg-mid-tint', ink: 'mid' },
  high: { tint: 'bg-high-tint', ink: 'high' },
} as const satisfies Record<Tone, { tint: string; ink: ColorName }>;

/** The family's name, for charts, which cannot take a class. */
export const BODY_FONT = 'Inter_400Regular';

/** The present scheme's raw colours, for props that cannot take a class. */
export const usePalette = (): Palette => palette[useColorScheme() === 'dark' ? 'dark' : 'light'];
