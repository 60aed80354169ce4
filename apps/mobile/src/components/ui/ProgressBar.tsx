import { View } from 'react-native';

const FILLS = { action: 'bg-action', low: 'bg-low', mid: 'bg-mid', high: 'bg-high' };

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  tone?: keyof typeof FILLS;
  className?: string;
}

export const ProgressBar = ({
  value,
  max,
  label,
  tone = 'action',
  className = '',
}: ProgressBarProps) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(share(value, max))}
    className={`h-2 overflow-hidden rounded-full bg-line ${className}`}
  >
    <View className={`h-full ${FILLS[tone]}`} style={{ width: `${share(value, max)}%` }} />
  </View>
);

const share = (value: number, max: number): number => (max > 0 ? (value / max) * 100 : 0);
