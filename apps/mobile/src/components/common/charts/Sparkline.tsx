import { View } from 'react-native';

import { type Tone, TONES, usePalette } from '@/config/theme';

import { useChartKit } from './useChartKit';

interface SparklineProps {
  /** Percentages, oldest first. */
  values: readonly number[];
  tone: Tone;
}

const SIZE = { width: 60, height: 30 };
const DOT = 3;
/** The least that the height stands for, so that a steady score draws a steady line. */
const LEAST_RANGE = 30;

/** A small line without axes. Its figures stand beside it, so a screen reader skips it. */
export const Sparkline = ({ values, tone }: SparklineProps) => {
  const kit = useChartKit();
  const color = usePalette()[TONES[tone].ink];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const scale = (SIZE.height - 2 * DOT) / Math.max(LEAST_RANGE, high - low);
  const points = values.map((value, at) => [
    DOT + (at / (values.length - 1)) * (SIZE.width - 2 * DOT),
    SIZE.height / 2 - (value - (low + high) / 2) * scale,
  ]);
  const [cx, cy] = points.at(-1) ?? [];

  return (
    <View aria-hidden style={SIZE}>
      {kit && values.length > 1 && (
        <kit.Svg {...SIZE}>
          <kit.Polyline
            points={points.join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <kit.Circle cx={cx} cy={cy} r={DOT} fill={color} />
        </kit.Svg>
      )}
    </View>
  );
};
