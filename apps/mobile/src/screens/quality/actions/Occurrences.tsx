import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, ListRow, Text } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { firstFew, pointsText } from '../wording';
import type { ActionGroup } from './groups';

interface OccurrencesProps {
  group: ActionGroup;
}

/** Unfolds to each time that the item was low, which opens on its own with its evidence. */
export const Occurrences = ({ group: { items } }: OccurrencesProps) => {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const earlier = items.slice(1).map(item => shortDay(item.raisedOn));

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="-my-1.5 min-h-11 flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="label" color="action" className="shrink">
          {`Also low on ${firstFew(earlier, 2)}`}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} color="action" />
      </Pressable>
      {open &&
        items.map(({ id, raisedOn, value, maxScore, dueOn, raterNote }) => (
          <ListRow
            key={id}
            title={`${pointsText(value, maxScore)} on ${shortDay(raisedOn)}`}
            subtitle={dotted(`Due ${shortDay(dueOn)}`, raterNote)}
            subtitleLines={2}
            onPress={() => navigation.navigate('ActionItem', { actionId: id })}
          />
        ))}
    </View>
  );
};
