import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import { formatChange, formatFigure } from '@sprout/core';

export interface DomainFigureProps {
  name: string;
  subtitle?: string;
  avg: number | null;
  change: number | null;
}

/** A rise is green and anything else grey: a child's score is never red. With large text the figures go below. */
export const DomainFigure = ({ name, subtitle, avg, change }: DomainFigureProps) => (
  <View className="flex-row flex-wrap items-center justify-end gap-x-2.5 gap-y-1">
    <View className="min-w-0 shrink grow" style={textBasis(7)}>
      <Text variant="strong">{name}</Text>
      {!!subtitle && <Text variant="caption">{subtitle}</Text>}
    </View>
    <View className="flex-row items-center gap-2.5">
      {change !== null && (
        <Badge text={formatChange(change)} tone={change > 0 ? 'high' : 'neutral'} />
      )}
      <Text variant="title" className="min-w-[1.875rem] text-right">
        {formatFigure(avg)}
      </Text>
    </View>
  </View>
);
