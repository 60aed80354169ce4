import { View } from 'react-native';

import { toneOf } from '@/components/quality/wording';
import { TONES, usePalette } from '@/config/theme';

import { depthOf } from './heatLayout';

interface ShadeProps {
  percent: number | null;
}

/** As much of a band's ink as leaves the figure on it readable, in both schemes. */
const DEEPEST = 0.3;

/** Fills its parent with a score's band, deeper or paler by where in the band it lies. */
export const Shade = ({ percent }: ShadeProps) => {
  const { tint, ink } = TONES[toneOf(percent)];
  const backgroundColor = usePalette()[ink];
  const depth = percent === null ? 0.25 : depthOf(percent);

  return (
    <>
      <View
        className={`absolute inset-0 ${tint}`}
        style={{ opacity: Math.min(1, 0.45 + 2.2 * depth) }}
      />
      <View
        className="absolute inset-0"
        style={{ backgroundColor, opacity: DEEPEST * Math.max(0, (depth - 0.25) / 0.75) }}
      />
    </>
  );
};
