import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { DraftTarget } from '@/services/sync/queue/draft';

import { useDraftsSummary } from './useDraftState';

interface SaveStateProps {
  targets: readonly DraftTarget[];
}

/** The worst state among the drafts is the one shown, so the worst comes first. */
const STATES = [
  { save: 'notStored', text: 'Not saved', icon: 'alert-circle', color: 'low' },
  { save: 'attention', text: 'Needs attention', icon: 'warning', color: 'mid' },
  { save: 'onDevice', text: 'On this device', icon: 'phone-portrait-outline', color: 'muted' },
  { save: 'saving', text: 'Saving', icon: 'cloud-upload-outline', color: 'muted' },
  { save: 'saved', text: 'Saved', icon: 'cloud-done-outline', color: 'muted' },
] as const;

export const SaveState = ({ targets }: SaveStateProps) => {
  const state = useDraftsSummary(targets, drafts =>
    STATES.find(({ save }) => drafts.some(({ status }) => status.started && status.save === save))
  );
  if (!state) return null;

  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={state.icon} size={16} color={state.color} />
      <Text variant="caption" color={state.color} className="shrink">
        {state.text}
      </Text>
    </View>
  );
};
