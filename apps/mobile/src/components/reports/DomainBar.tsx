import { View } from 'react-native';

import { ProgressBar } from '@/components/ui';
import { type DomainScore, TOP_LEVEL } from '@sprout/core';

import { DomainFigure } from './DomainFigure';

interface DomainBarProps {
  score: DomainScore;
  change?: number | null;
}

export const DomainBar = ({ score: { name, avg }, change = null }: DomainBarProps) => (
  <View className="gap-1">
    <DomainFigure name={name} avg={avg} change={change} />
    <ProgressBar value={avg} max={TOP_LEVEL} label={name} />
  </View>
);
