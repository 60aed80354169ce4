import { useNavigation } from '@react-navigation/native';

import { type Marker, pointsText } from '@/components/quality/wording';
import { Badge, InlineMessage, ListRow, Titled } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import type { ActionItem } from '@sprout/core';

import { FewRows } from '../parts/FewRows';

interface RaisedActionsProps {
  items: ActionItem[];
}

function markerOf({ status, repeat, late }: ActionItem): Marker | undefined {
  if (status === 'done') return { text: 'Done', tone: 'high' };
  if (late) return { text: 'Late', tone: 'low' };
  return repeat ? { text: 'Repeat', tone: 'mid' } : undefined;
}

export const RaisedActions = ({ items }: RaisedActionsProps) => {
  const navigation = useNavigation();
  if (items.length === 0) {
    return <InlineMessage tone="high" text="No item is below 60%, so there is nothing to fix." />;
  }

  const row = (item: ActionItem) => {
    const marker = markerOf(item);
    return (
      <ListRow
        key={item.id}
        title={item.text}
        subtitle={dotted(pointsText(item.value, item.maxScore), `due ${shortDay(item.dueOn)}`)}
        trailing={marker && <Badge {...marker} />}
        onPress={() => navigation.navigate('ActionItem', { actionId: item.id })}
      />
    );
  };

  return (
    <Titled title={`${countOf(items.length, 'action item')} raised`}>
      <FewRows items={items} row={row} />
    </Titled>
  );
};
