import { useState } from 'react';
import { View } from 'react-native';

import { usePlaces } from '@/components/quality/usePlaces';
import { Badge, Button, Card, InlineMessage, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useToday } from '@/hooks/useToday';
import { confirm } from '@/store/overlays';
import { announce } from '@/utils/announce';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { SelfCheckAssignment } from '@sprout/core';

import { AssignSheet } from './AssignSheet';
import { EndSheet } from './EndSheet';
import { PauseSheet } from './PauseSheet';
import { rhythmText, spansText, standingOf } from './schedule';

interface AssignmentCardProps {
  assignment: SelfCheckAssignment;
}

export const AssignmentCard = ({ assignment }: AssignmentCardProps) => {
  const today = useToday();
  const places = usePlaces();
  const removal = useApiWrite('deleteAssignment');
  const update = useApiWrite('updateAssignment');
  const [sheet, setSheet] = useState<'change' | 'pause' | 'end'>();
  const { id, templateName, classIds, repeat, begun, endsOn, pauses, nextDueOn } = assignment;
  const classes = places.openFor({ areaIds: [] });
  const everyClass = classes.length > 1 && classes.every(({ id }) => classIds.includes(id));
  const onClose = () => setSheet(undefined);

  const lift = async (lifted: (typeof pauses)[number]) => {
    const kept = pauses.filter(pause => pause !== lifted);
    announce(await update.run({ id, pauses: kept, was: { pauses } }), 'Pause lifted');
  };

  const remove = async () => {
    const sure = await confirm({
      title: 'Remove this assignment?',
      message: `Nobody has begun a check of “${templateName}”. Its checks go too, overdue and excused ones included.`,
      confirmLabel: 'Remove',
    });
    if (sure) announce(await removal.run({ id }), 'Removed');
  };

  const button = (title: string, onPress: () => void) => (
    <Button
      {...{ title, onPress }}
      label={`${title} ${templateName}`}
      variant="secondary"
      className="grow"
      compact
    />
  );

  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-x-2.5 gap-y-1">
        <View className="min-w-0 grow" style={textBasis(9)}>
          <Text role="heading" aria-level={2} variant="strong">
            {templateName}
          </Text>
          <Text variant="caption">
            {dotted(rhythmText(assignment), endsOn && `until ${shortDay(endsOn)}`)}
          </Text>
        </View>
        <Badge {...standingOf(assignment, today)} />
      </View>
      <Text variant="caption" color="ink">
        {everyClass ? `All ${classes.length} classes` : classIds.map(places.nameOf).join(', ')}
      </Text>
      {pauses
        .filter(pause => pause.to >= today && (endsOn === null || endsOn > today))
        .map((pause, index) => (
          <InlineMessage
            key={index}
            tone="mid"
            icon="pause-circle"
            text={`Paused ${spansText([pause])}`}
            action={
              <Button
                title={pause.from <= today ? 'Resume' : 'Remove'}
                variant="plain"
                compact
                loading={update.busy}
                onPress={() => void lift(pause)}
              />
            }
          />
        ))}
      {nextDueOn !== null && (
        <View className="flex-row flex-wrap gap-2">
          {button('Change', () => setSheet('change'))}
          {repeat !== 'none' && button('Pause', () => setSheet('pause'))}
          {begun
            ? repeat !== 'none' && button('End', () => setSheet('end'))
            : button('Remove', () => void remove())}
        </View>
      )}
      {sheet === 'change' && <AssignSheet {...{ assignment, onClose }} />}
      {sheet === 'pause' && <PauseSheet {...{ assignment, onClose }} />}
      {sheet === 'end' && <EndSheet {...{ assignment, onClose }} />}
    </Card>
  );
};
