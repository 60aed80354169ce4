import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow, PickerSheet, Text } from '@/components/ui';
import { useClasses } from '@/hooks/useClasses';

import { childCount, classChoices } from './captions';
import { useChildMoves } from './useChildMoves';

interface SelectionActionsProps {
  classId: string;
  childIds: string[];
  /** The selection is of archived children. */
  archived: boolean;
  /** Neither they nor their class are archived. */
  attending: boolean;
  onSelectAll?: () => void;
  onDone: () => void;
}

export const SelectionActions = ({
  classId,
  childIds,
  archived,
  attending,
  onSelectAll,
  onDone,
}: SelectionActionsProps) => {
  const navigation = useNavigation();
  const others = useClasses().open.filter(({ id }) => id !== classId);
  const who = childCount(childIds.length);
  const { busy, moveTo, setArchived } = useChildMoves(childIds, who);
  const [moving, setMoving] = useState(false);
  const disabled = busy || childIds.length === 0;
  const finish = (done: boolean) => done && onDone();
  const observe = () => {
    const [childId = '', ...rest] = childIds;
    navigation.navigate('ObservationEditor', { childId, others: rest.join(',') });
    onDone();
  };

  return (
    <>
      <View className="-my-2 min-h-11 flex-row items-center justify-between">
        <Text role="status" variant="strong">
          {childIds.length} selected
        </Text>
        {onSelectAll && <Button title="Select all" variant="plain" compact onPress={onSelectAll} />}
      </View>
      <ButtonRow>
        <Button
          title={archived ? 'Restore' : 'Archive'}
          variant="secondary"
          disabled={disabled}
          onPress={() => setArchived(!archived).then(finish)}
        />
        {others.length > 0 && (
          <Button
            title="Move to…"
            variant="secondary"
            disabled={disabled}
            onPress={() => setMoving(true)}
          />
        )}
        {attending && <Button title="Observe" disabled={disabled} onPress={observe} />}
      </ButtonRow>
      <PickerSheet
        visible={moving}
        title={`Move ${who} to`}
        options={classChoices(others)}
        value={null}
        onChange={target => moveTo(target).then(finish)}
        onClose={() => setMoving(false)}
      />
    </>
  );
};
