import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';

interface ChartFiguresProps {
  rows: readonly { title: string; figures: string }[];
}

/** A chart's figures as text, on request. */
export const ChartFigures = ({ rows }: ChartFiguresProps) => {
  const [open, setOpen] = useState(false);

  return (
    <View className={open ? 'gap-2' : '-mb-2.5'}>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center justify-center gap-1 active:opacity-60"
      >
        <Text variant="label" color="action">
          {open ? 'Hide figures' : 'Show figures'}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} color="action" />
      </Pressable>
      {open &&
        rows.map(({ title, figures }, at) => (
          <View key={at}>
            <Text variant="label">{title}</Text>
            <Text variant="caption">{figures}</Text>
          </View>
        ))}
    </View>
  );
};
