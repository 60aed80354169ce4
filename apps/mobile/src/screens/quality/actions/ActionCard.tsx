import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { ActionGroup } from '@/components/quality/action-groups';
import { closedText, ownerText, standingOf } from '@/components/quality/wording';
import { Badge, Button, Card, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { ActionBadges } from './ActionBadges';
import { ActionButtons } from './ActionButtons';
import type { ActionTask } from './ActionSheets';
import { findingText } from './findingText';
import { Occurrences } from './Occurrences';
import { Remark } from '../parts/Remark';

interface ActionCardProps {
  group: ActionGroup;
  onTask: (task: ActionTask) => void;
}

export const ActionCard = ({ group, onTask }: ActionCardProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const { userId } = useMembership();
  const { items, shown, title } = group;
  const { recordId, settledOn, className } = shown;
  const done = shown.status === 'done';

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="label" color="muted" className="mr-auto shrink">
          {dotted(className, ownerText(shown, userId))}
        </Text>
        <ActionBadges group={group} />
        <Badge {...standingOf(shown, today)} />
      </View>
      <View className="gap-0.5">
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        <Text variant="caption">{findingText(shown)}</Text>
        {done && (
          <Text variant="caption">
            {dotted(closedText(shown), settledOn && `checked on ${shortDay(settledOn)}`)}
          </Text>
        )}
      </View>
      <Remark label="Seen" note={shown.raterNote} photos={shown.raterPhotoUrls} />
      <Remark
        label={done ? 'What was done' : 'Done before it was reopened'}
        note={shown.note}
        photos={shown.photoUrls}
      />
      {items.length > 1 && <Occurrences group={group} />}
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <ActionButtons group={group} onTask={onTask} />
        {!!recordId && (
          <Button
            title="Record"
            label={`Record of: ${title}, ${className}`}
            variant="plain"
            compact
            onPress={() => navigation.navigate('QualityResult', { recordId })}
          />
        )}
      </View>
    </Card>
  );
};
