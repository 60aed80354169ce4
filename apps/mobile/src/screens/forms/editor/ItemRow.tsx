import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, ListRow } from '@/components/ui';
import { dotted } from '@/utils/wording';
import type { FormItem } from '@sprout/core';

interface ItemRowProps {
  item: FormItem;
  /** Buttons that take the place of the guidance and the maximum. */
  actions?: ReactNode;
  onPress?: () => void;
}

const badgesOf = ({ critical, maxScore }: FormItem): ReactNode =>
  maxScore !== undefined && (
    <View className="items-end gap-1">
      <Badge text={maxScore === 1 ? 'No or Yes' : `0–${maxScore}`} />
      {critical && <Badge text="Critical" tone="low" />}
    </View>
  );

const notesOf = ({ subgroup, levels, atHome, guidance }: FormItem): string =>
  dotted(subgroup, levels && 'Five levels described', atHome && 'Idea for home', guidance);

export const ItemRow = ({ item, actions, onPress }: ItemRowProps) => (
  <ListRow
    title={item.text}
    subtitle={actions ? undefined : notesOf(item)}
    subtitleLines={2}
    trailing={!actions && badgesOf(item)}
    {...{ actions, onPress }}
  />
);
