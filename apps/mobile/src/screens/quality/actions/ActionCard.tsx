import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { dueMarker, type Marker, pointsText } from '@/components/quality/wording';
import { Badge, Button, Card, IconButton, Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';
import { dayIn, shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import type { ActionTask } from './ActionSheets';
import type { ActionGroup } from './groups';
import { Occurrences } from './Occurrences';
import { Remark } from '../parts/Remark';

interface ActionCardProps {
  group: ActionGroup;
  onTask: (task: ActionTask) => void;
}

export const ActionCard = ({ group, onTask }: ActionCardProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const { role, timeZone } = useMembership();
  const update = useApiWrite('updateActionItem');
  const { items, latest } = group;
  const principal = role === 'principal';
  const several = items.length > 1;
  const open = latest.status === 'open';
  const subject = `${latest.text}, ${latest.className}`;
  const closeTitle = several
    ? `Mark ${items.length === 2 ? 'both' : `all ${items.length}`} done`
    : 'Mark done';
  const standing: Marker = latest.doneAt
    ? { text: `Done ${shortDay(dayIn(timeZone, Date.parse(latest.doneAt)))}`, tone: 'high' }
    : dueMarker(group.dueOn, today);

  const reopen = async () =>
    announce(await update.run({ id: latest.id, status: 'open' }), 'Reopened');

  return (
    <Card className="lg:flex-row lg:items-start lg:gap-8">
      <View className="min-w-0 gap-2 lg:flex-1">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="label" color="muted" className="mr-auto shrink lg:mr-1.5">
            {latest.className}
          </Text>
          {(several || latest.repeat) && (
            <Badge text={several ? `Low ${items.length} times` : 'Repeat'} tone="mid" />
          )}
          <Badge {...standing} />
        </View>
        <View className="gap-0.5">
          <Text role="heading" aria-level={2} variant="strong">
            {latest.text}
          </Text>
          <Text variant="caption">
            {dotted(
              `${pointsText(latest.value, latest.maxScore)} on ${shortDay(latest.raisedOn)}`,
              latest.templateName,
              items.find(item => item.assigneeName)?.assigneeName ?? 'Class teachers'
            )}
          </Text>
        </View>
        <Remark label="Seen" note={latest.raterNote} photos={latest.raterPhotoUrls} />
        <Remark label="What was done" note={latest.note} photos={latest.photoUrls} />
        {several && <Occurrences group={group} />}
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1 lg:w-80">
        {open && (
          <Button
            title={closeTitle}
            label={`${closeTitle}: ${subject}`}
            icon={several ? undefined : 'checkmark'}
            variant="secondary"
            compact
            className="mr-1 max-w-full grow"
            onPress={() => onTask({ kind: 'close', group })}
          />
        )}
        {!open && principal && (
          <Button
            title="Reopen"
            label={`Reopen: ${subject}`}
            variant="secondary"
            compact
            className="mr-1 grow"
            loading={update.busy}
            onPress={() => void reopen()}
          />
        )}
        <View className="flex-row items-center">
          <Button
            title="Record"
            label={`Record of: ${subject}`}
            variant="plain"
            compact
            onPress={() => navigation.navigate('QualityResult', { recordId: latest.recordId! })}
          />
          {open && principal && (
            <IconButton
              icon="create-outline"
              label={`Edit: ${subject}`}
              className="-mr-2"
              onPress={() => onTask({ kind: 'edit', group })}
            />
          )}
        </View>
      </View>
    </Card>
  );
};
