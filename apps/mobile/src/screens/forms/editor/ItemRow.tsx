import type { ReactNode } from 'react';

import { Badge, ListRow } from '@/components/ui';
import { dotted } from '@/utils/wording';
import type { FormItem } from '@sprout/core';

interface ItemRowProps {
  item: FormItem;
  /** Buttons that take the place of the guidance and the maximum. */
  actions?: ReactNode;
  onPress?: () => void;
}

const badgesOf = ({ critical, maxScore }: FormItem): ReactNode => (
  <>
    {critical && <Badge text="Critical" tone="low" />}
    {maxScore !== undefined && <Badge text={maxScore === 1 ? 'No or Yes' : `0–${maxScore}`} />}
  </>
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
