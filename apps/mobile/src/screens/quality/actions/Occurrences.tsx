import { useNavigation } from '@react-navigation/native';

import { Chip, ChipRow } from '@/components/ui';
import { shortDay } from '@/utils/dates';

import { pointsText } from '../wording';
import type { ActionGroup } from './groups';

interface OccurrencesProps {
  group: ActionGroup;
}

/** Each opens one time on its own, with its evidence. */
export const Occurrences = ({ group }: OccurrencesProps) => {
  const navigation = useNavigation();

  return (
    <ChipRow>
      {group.items.map(({ id, raisedOn, value, maxScore }) => (
        <Chip
          key={id}
          title={`${shortDay(raisedOn)}: ${pointsText(value, maxScore)}`}
          icon="chevron-forward"
          onPress={() => navigation.navigate('ActionItem', { actionId: id })}
        />
      ))}
    </ChipRow>
  );
};
