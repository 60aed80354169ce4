import { useState } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow, PickerSheet, Text } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';

import { childCount } from './captions';
import { useChildMoves } from './useChildMoves';

interface SelectionActionsProps {
  classId: string;
  childIds: string[];
  /** The selection is of archived children. */
  archived: boolean;
  onSelectAll?: () => void;
  onDone: () => void;
}

export const SelectionActions = ({
  classId,
  childIds,
  archived,
  onSelectAll,
  onDone,
}: SelectionActionsProps) => {
  const others = useClasses().open.filter(({ id }) => id !== classId);
  const who = childCount(childIds.length);
  const { busy, moveTo, setArchived } = useChildMoves(childIds, who);
  const [moving, setMoving] = useState(false);
  const disabled = busy || childIds.length === 0;
  const finish = (done: boolean) => done && onDone();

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
          <Button title="Move to…" disabled={disabled} onPress={() => setMoving(true)} />
        )}
      </ButtonRow>
      <PickerSheet
        visible={moving}
        title={`Move ${who} to`}
        options={namedChoices(others)}
        value={null}
        onChange={target => moveTo(target).then(finish)}
        onClose={() => setMoving(false)}
      />
    </>
  );
};
