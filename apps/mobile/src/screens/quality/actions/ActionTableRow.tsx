import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { ActionGroup } from '@/components/quality/action-groups';
import { ownerText, standingOf } from '@/components/quality/wording';
import { Badge, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { ActionBadges } from './ActionBadges';
import { ActionButtons } from './ActionButtons';
import type { ActionTask } from './ActionSheets';
import { findingText } from './findingText';
import { Tick, type TickProps } from './Tick';

export const COLUMNS = {
  row: 'flex-row items-center gap-3',
  action: 'min-w-0 flex-1',
  place: 'w-32',
  person: 'w-28',
  standing: 'w-28 items-start',
  buttons: 'w-48 flex-row items-center gap-1',
};

interface ActionTableRowProps {
  group: ActionGroup;
  tick?: Omit<TickProps, 'label'>;
  onTask: (task: ActionTask) => void;
}

/** A laptop's row. Its notes and photos are one click away. */
export const ActionTableRow = ({ group, tick, onTask }: ActionTableRowProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const { userId } = useMembership();
  const { id, shown, title } = group;
  const { className, doneByName, doneOn, status } = shown;
  const remark = status === 'done' ? shown.note : shown.raterNote;

  return (
    <View className={`${COLUMNS.row} py-1.5`}>
      {tick && <Tick label={`Select: ${title}, ${className}`} {...tick} />}
      <Pressable
        role="link"
        onPress={() => navigation.navigate('ActionItem', { actionId: id })}
        className={`${COLUMNS.action} min-h-11 justify-center active:opacity-60`}
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          <ActionBadges group={group} />
        </View>
        <Text variant="caption" numberOfLines={1}>
          {dotted(findingText(shown), remark && `“${remark}”`)}
        </Text>
      </Pressable>
      <Text className={COLUMNS.place}>{className}</Text>
      <View className={COLUMNS.person}>
        <Text>{status === 'done' ? (doneByName ?? '–') : ownerText(shown, userId)}</Text>
        {!!doneOn && <Text variant="caption">{shortDay(doneOn)}</Text>}
      </View>
      <View className={COLUMNS.standing}>
        <Badge {...standingOf(shown, today)} />
      </View>
      <View className={COLUMNS.buttons}>
        <ActionButtons group={group} onTask={onTask} />
      </View>
    </View>
  );
};
