import { memo } from 'react';
import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import type { ActionGroup } from '@/components/quality/action-groups';
import { closedText, dueMarker } from '@/components/quality/wording';
import { Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/utils/wording';
import { type ActionItem, instructionOf } from '@sprout/core';

interface EarlierActionProps {
  group: ActionGroup;
}

/** "Still open, 12 days late", or who closed it. */
export function actionState(item: ActionItem, today: string): string {
  if (item.status === 'done') return closedText(item);
  const due = dueMarker(item.dueOn, today).text.replace(/^Due/, 'due');
  return dotted(`Still open, ${due}`, item.assigneeName);
}

/** On an item's card, what was asked for or done since it was last low. */
export const EarlierAction = memo(({ group: { shown } }: EarlierActionProps) => {
  const today = useToday();
  const open = shown.status === 'open';
  const color = open ? 'mid' : 'muted';
  const words = open ? (instructionOf(shown) ?? shown.raterNote) : shown.note && `“${shown.note}”`;

  return (
    <View
      className={`flex-row flex-wrap gap-2 rounded-lg p-2.5 ${open ? 'bg-mid-tint' : 'bg-page'}`}
    >
      <View className="min-w-0 grow gap-1" style={textBasis(10)}>
        <Text variant="label" color={color}>
          {actionState(shown, today)}
        </Text>
        {!!words && (
          <Text variant="caption" color={open ? 'mid' : 'ink'} numberOfLines={6}>
            {words}
          </Text>
        )}
      </View>
      {!open && shown.photoUrls.length > 0 && (
        <View className="max-w-full">
          <PhotoStrip photos={shown.photoUrls} label="Proof" />
        </View>
      )}
    </View>
  );
});
EarlierAction.displayName = 'EarlierAction';
