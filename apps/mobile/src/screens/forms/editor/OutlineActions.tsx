import { View } from 'react-native';

import { Button, ButtonRow, InlineMessage, Text } from '@/components/ui';
import { FORM_WORDS, type FormGroup, type FormKind, itemCountOf, LIMITS } from '@sprout/core';

import type { OpenSheet } from './OutlineLine';

interface OutlineActionsProps {
  kind: FormKind;
  groups: FormGroup[];
  onOpen: (sheet: OpenSheet) => void;
}

/** What stands under the last group. */
export const OutlineActions = ({ kind, groups, onOpen }: OutlineActionsProps) => {
  const words = FORM_WORDS[kind];
  const full = groups.length >= LIMITS.formGroups || itemCountOf(groups) >= LIMITS.formItems;

  return (
    <View className="gap-3">
      {groups.length === 0 && (
        <Text color="muted">
          A {words.group} groups related {words.item}s and gets a score of its own. Add the first,
          or import a spreadsheet.
        </Text>
      )}
      {full && (
        <InlineMessage
          tone="mid"
          text={`A ${words.form} holds at most ${LIMITS.formGroups} ${words.group}s and ${LIMITS.formItems} ${words.item}s.`}
        />
      )}
      <ButtonRow>
        <Button
          title={`Add ${words.group}`}
          icon="add"
          variant="secondary"
          disabled={full}
          onPress={() => onOpen({ type: 'group' })}
        />
        <Button
          title="Import"
          icon="document-attach-outline"
          variant="secondary"
          onPress={() => onOpen({ type: 'import' })}
        />
      </ButtonRow>
    </View>
  );
};
