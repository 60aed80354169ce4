import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Text } from '@/components/ui';
import type { DraftTarget, Value } from '@/services/sync/queue/draft';
import type { Difference } from '@/services/sync/queue/view';

import { ConflictSide } from './ConflictSide';
import { useRecordWords } from './useRecordWords';

interface DifferenceListProps {
  target: DraftTarget;
  differences: Difference[];
  headings: [before: string, after: string];
}

export const DifferenceList = ({ target, differences, headings }: DifferenceListProps) => {
  const { nameOf, textOf } = useRecordWords(target);
  const side = (heading: string, field: Difference['field'], value: Value) => (
    <ConflictSide heading={heading} value={textOf(field, value)}>
      {field === 'photos' && Array.isArray(value) && <PhotoStrip photos={value} />}
    </ConflictSide>
  );

  return differences.map(({ id, field, before, after }) => (
    <View key={`${field} ${id}`} className="gap-2">
      <Text>{nameOf({ id, field })}</Text>
      <View className="flex-row flex-wrap gap-2">
        {side(headings[0], field, before)}
        {side(headings[1], field, after)}
      </View>
    </View>
  ));
};
