import { useNavigation } from '@react-navigation/native';

import type { ActionGroup } from '@/components/quality/action-groups';
import { firstFew, pointsText } from '@/components/quality/wording';
import { Disclosure, ListRow } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

interface OccurrencesProps {
  group: ActionGroup;
}

/** Unfolds to each time that the item was low, which opens on its own with its evidence. */
export const Occurrences = ({ group: { items } }: OccurrencesProps) => {
  const navigation = useNavigation();
  const earlier = items.slice(1).map(item => shortDay(item.raisedOn));

  return (
    <Disclosure summary={`Also low on ${firstFew(earlier, 2)}`} className="-my-1.5">
      {items.map(({ id, raisedOn, value, maxScore, dueOn, raterNote }) => (
        <ListRow
          key={id}
          title={`${pointsText(value, maxScore)} on ${shortDay(raisedOn)}`}
          subtitle={dotted(`Due ${shortDay(dueOn)}`, raterNote)}
          subtitleLines={2}
          onPress={() => navigation.navigate('ActionItem', { actionId: id })}
        />
      ))}
    </Disclosure>
  );
};
