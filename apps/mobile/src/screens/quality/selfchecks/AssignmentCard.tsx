import { useState } from 'react';
import { View } from 'react-native';

import { Badge, Button, ButtonRow, Card, InlineMessage, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import { announce } from '@/utils/announce';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { SelfCheckAssignment } from '@sprout/core';

import { EndSheet } from './EndSheet';
import { PauseSheet } from './PauseSheet';
import { rhythmText, standingOf } from './schedule';

interface AssignmentCardProps {
  assignment: SelfCheckAssignment;
}

export const AssignmentCard = ({ assignment }: AssignmentCardProps) => {
  const today = useToday();
  const classes = useClasses();
  const update = useApiWrite('updateAssignment');
  const [sheet, setSheet] = useState<'pause' | 'end'>();
  const { id, templateName, classIds, repeat, firstDueOn, endsOn, pauses, nextDueOn } = assignment;
  const everyClass =
    classes.open.length > 1 && classes.open.every(room => classIds.includes(room.id));
  const onClose = () => setSheet(undefined);

  const lift = async (lifted: (typeof pauses)[number]) => {
    const kept = pauses.filter(pause => pause !== lifted);
    announce(await update.run({ id, pauses: kept }), 'Pause lifted');
  };

  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-x-2.5 gap-y-1">
        <View className="min-w-0 grow" style={textBasis(9)}>
          <Text role="heading" aria-level={2} variant="strong">
            {templateName}
          </Text>
          <Text variant="caption">
            {dotted(rhythmText(repeat, firstDueOn), endsOn && `until ${shortDay(endsOn)}`)}
          </Text>
        </View>
        <Badge {...standingOf(assignment, today)} />
      </View>
      <Text variant="caption" color="ink">
        {everyClass
          ? `All ${classes.open.length} classes`
          : classIds.map(classes.nameOf).join(', ')}
      </Text>
      {pauses
        .filter(pause => pause.to >= today && (endsOn === null || endsOn > today))
        .map((pause, index) => (
          <InlineMessage
            key={index}
            tone="mid"
            icon="pause-circle"
            text={`Paused ${shortDay(pause.from)} to ${shortDay(pause.to)}`}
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
        <ButtonRow>
          {repeat !== 'none' && (
            <Button
              title="Pause"
              label={`Pause ${templateName}`}
              variant="secondary"
              compact
              onPress={() => setSheet('pause')}
            />
          )}
          <Button
            title="End"
            label={`End ${templateName}`}
            variant="secondary"
            compact
            onPress={() => setSheet('end')}
          />
        </ButtonRow>
      )}
      {sheet === 'pause' && <PauseSheet {...{ assignment, onClose }} />}
      {sheet === 'end' && <EndSheet {...{ assignment, onClose }} />}
    </Card>
  );
};
