import { type Dispatch, memo, type SetStateAction } from 'react';
import { View } from 'react-native';

import { Button, Divider, IconButton, Text } from '@/components/ui';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { countOf } from '@/utils/wording';
import { FORM_WORDS, type FormGroup, type FormItem, type FormKind } from '@sprout/core';

import { ItemRow } from './ItemRow';
import { moveGroup, moveItem } from './outline';
import type { OutlineLineData } from './outlineLines';

export type OpenSheet =
  | { type: 'import' | 'wording' }
  | { type: 'group'; groupId?: string }
  | { type: 'item'; groupId: string; item?: FormItem };

type OutlineLineProps = OutlineLineData & {
  kind: FormKind;
  reordering: boolean;
  /** The form has as many items as it may. */
  full: boolean;
  setGroups: Dispatch<SetStateAction<FormGroup[]>>;
  onOpen: (sheet: OpenSheet) => void;
};

/** A slice of a group's card: its heading, one of its items or its foot. */
export const OutlineLine = memo((line: OutlineLineProps) => {
  const { kind, groupId, reordering, full, setGroups, onOpen } = line;
  const words = FORM_WORDS[kind];

  if (line.type === 'group') {
    return (
      <View className="flex-row items-center rounded-t-xl bg-card py-2 pl-3.5 pr-1.5">
        <View className="min-w-0 flex-1">
          <Text role="heading" aria-level={3} variant="title" color="action">
            {line.name}
          </Text>
          <Text variant="caption">{countOf(line.count, words.item)}</Text>
        </View>
        {reordering ? (
          <MoveButtons
            {...line}
            onMove={step => setGroups(groups => moveGroup(groups, groupId, step))}
          />
        ) : (
          <IconButton
            icon="create-outline"
            label={`Edit ${line.name}`}
            onPress={() => onOpen({ type: 'group', groupId })}
          />
        )}
      </View>
    );
  }

  if (line.type === 'item') {
    const { item } = line;
    return (
      <View className="bg-card px-3.5">
        <Divider />
        {reordering ? (
          <ItemRow
            item={item}
            actions={
              <MoveButtons
                {...line}
                name={item.text}
                onMove={step => setGroups(groups => moveItem(groups, item.id, step))}
              />
            }
          />
        ) : (
          <ItemRow item={item} onPress={() => onOpen({ type: 'item', groupId, item })} />
        )}
      </View>
    );
  }

  return (
    <View className="mb-3 min-h-3 rounded-b-xl bg-card px-3.5">
      {!reordering && !full && (
        <>
          <Divider />
          <Button
            title={`Add ${words.item}`}
            label={`Add ${words.item} to ${line.name}`}
            icon="add"
            variant="plain"
            onPress={() => onOpen({ type: 'item', groupId })}
          />
        </>
      )}
    </View>
  );
});
OutlineLine.displayName = 'OutlineLine';
