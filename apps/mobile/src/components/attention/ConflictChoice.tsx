import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { Conflict } from '@/services/sync/queue/draft';

import { ConflictSide } from './ConflictSide';
import { valueText } from './wording';

interface ConflictChoiceProps {
  conflict: Conflict;
  line: string;
  onKeep: (side: 'mine' | 'theirs') => void;
}

export const ConflictChoice = ({ conflict, line, onKeep }: ConflictChoiceProps) => {
  const { field, reason, stored, sent } = conflict;
  const onForm = reason === 'changed';

  return (
    <View className="gap-2">
      <Text>{line}</Text>
      {!onForm && (
        <Text variant="caption">
          A colleague started this on another version of the form, which has no such line.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {onForm && (
          <ConflictSide
            heading="Theirs"
            value={valueText(field, stored)}
            choice="Keep theirs"
            about={line}
            onChoose={() => onKeep('theirs')}
          />
        )}
        <ConflictSide
          heading="Yours"
          value={valueText(field, sent)}
          choice={onForm ? 'Use mine' : 'Leave it out'}
          about={line}
          onChoose={() => onKeep(onForm ? 'mine' : 'theirs')}
        />
      </View>
    </View>
  );
};
