import { useNavigation } from '@react-navigation/native';

import {
  CRITICAL,
  type Marker,
  ownerText,
  pointsText,
  standingOf,
} from '@/components/quality/wording';
import { Badge, InlineMessage, ListRow, Titled } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import { type ActionItem, actionTitle, type QualityResult } from '@sprout/core';

import { FewRows } from '../parts/FewRows';

interface RaisedActionsProps {
  result: QualityResult;
}

export const RaisedActions = ({ result }: RaisedActionsProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const { userId } = useMembership();
  const { actionItems, settled, timesLow } = result;
  if (actionItems.length === 0) {
    return <InlineMessage tone="high" text="No item is below 60%, so there is nothing to fix." />;
  }

  const markerOf = (item: ActionItem): Marker | undefined => {
    if (item.status === 'done') return standingOf(item, today);
    if (item.critical) return CRITICAL;
    if (item.late) return standingOf(item, today);
    if (settled.some(each => each.itemId === item.itemId))
      return { text: 'Came back', tone: 'low' };
    return item.repeat ? { text: 'Repeat', tone: 'mid' } : undefined;
  };

  const row = (item: ActionItem) => {
    const marker = markerOf(item);
    const times = timesLow[item.itemId ?? ''] ?? 1;
    return (
      <ListRow
        key={item.id}
        title={actionTitle(item)}
        subtitle={dotted(
          ownerText(item, userId),
          item.status === 'open' && `due ${item.dueOn === today ? 'today' : shortDay(item.dueOn)}`,
          times > 1
            ? `low ${times === 2 ? 'twice' : `${times} times`}`
            : item.maxScore !== 1 && pointsText(item.value, item.maxScore)
        )}
        trailing={marker && <Badge {...marker} />}
        onPress={() => navigation.navigate('ActionItem', { actionId: item.id })}
      />
    );
  };

  return (
    <Titled title={`${countOf(actionItems.length, 'thing')} to put right`}>
      <FewRows
        items={[...actionItems].sort((a, b) => Number(b.critical) - Number(a.critical))}
        row={row}
      />
    </Titled>
  );
};
