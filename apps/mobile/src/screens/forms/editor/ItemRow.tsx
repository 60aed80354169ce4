import type { ReactNode } from 'react';

import { Badge, ListRow } from '@/components/ui';
import type { FormItem } from '@sprout/core';

interface ItemRowProps {
  item: FormItem;
  /** Buttons that take the place of the guidance and the maximum. */
  actions?: ReactNode;
  onPress?: () => void;
}

export const ItemRow = ({ item, actions, onPress }: ItemRowProps) => (
  <ListRow
    title={item.text}
    subtitle={actions ? undefined : item.guidance}
    subtitleLines={2}
    trailing={!actions && item.maxScore !== undefined && <Badge text={`0–${item.maxScore}`} />}
    {...{ actions, onPress }}
  />
);
