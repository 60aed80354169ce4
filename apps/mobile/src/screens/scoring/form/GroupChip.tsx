import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { textWidth } from '@/config/text-room';

interface GroupChipProps {
  index: number;
  name: string;
  /** The running average or percentage, once something is scored. */
  figure: string | null;
  scored: number;
  total: number;
  current: boolean;
  /** Submit is waiting for this group. */
  wanting: boolean;
  onPress: (index: number) => void;
  onPlaced: (index: number, x: number) => void;
}

/** A long name gives way, so that the figures always show. */
export const GroupChip = memo(
  ({ index, name, figure, scored, total, current, wanting, onPress, onPlaced }: GroupChipProps) => {
    const color = current ? 'action' : 'ink';

    return (
      <Pressable
        role="button"
        aria-current={current}
        onPress={() => onPress(index)}
        onLayout={event => onPlaced(index, event.nativeEvent.layout.x)}
        className="min-h-11 justify-center rounded-full active:opacity-60"
      >
        <View
          className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${current ? 'border-action bg-action-tint' : 'border-line bg-card'}`}
        >
          {wanting && <Icon name="alert-circle" size={15} color="low" />}
          <Text variant="label" color={color} numberOfLines={1} style={{ maxWidth: textWidth(10) }}>
            {name}
          </Text>
          {figure !== null && (
            <Text variant="label" color={color}>
              {figure}
            </Text>
          )}
          {scored < total && (
            <Text variant="caption" color={current ? 'action' : 'muted'}>
              {`${scored}/${total}`}
            </Text>
          )}
        </View>
      </Pressable>
    );
  }
);
GroupChip.displayName = 'GroupChip';
