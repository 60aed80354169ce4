import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { Conflict } from '@/services/sync/queue/draft';

import { ConflictSide } from './ConflictSide';
import type { RecordWords } from './useRecordWords';
import { valueText } from './wording';

interface ConflictChoiceProps {
  conflict: Conflict;
  /** The line or the field, which each button's spoken name includes. */
  about: string;
  textOf?: RecordWords['textOf'];
  onKeep: (side: 'mine' | 'theirs') => void;
}

export const ConflictChoice = ({
  conflict,
  about,
  textOf = valueText,
  onKeep,
}: ConflictChoiceProps) => {
  const { field, reason, stored, sent } = conflict;
  const onForm = reason === 'changed';
  const button = (title: string, side: 'mine' | 'theirs') => (
    <Button
      compact
      variant="secondary"
      className="mt-1"
      title={title}
      label={`${title}: ${about}`}
      onPress={() => onKeep(side)}
    />
  );

  return (
    <View className="gap-2">
      {!onForm && (
        <Text variant="caption">
          A colleague started this on another version of the form, which has no such line.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {onForm && (
          <ConflictSide heading="Theirs" value={textOf(field, stored)}>
            {button('Keep theirs', 'theirs')}
          </ConflictSide>
        )}
        <ConflictSide heading="Yours" value={textOf(field, sent)}>
          {onForm ? button('Use mine', 'mine') : button('Leave it out', 'theirs')}
        </ConflictSide>
      </View>
    </View>
  );
};
