import { useNavigation, useRoute } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useLasting } from '@/hooks/useLasting';
import { useOffline } from '@/store/connection';
import { useQueueSummary } from '@/store/queue';
import { useActiveMembership } from '@/store/session';
import { countOf } from '@/utils/wording';

/** Every tap waits for a moment; only a longer wait means that the server is failing. */
const STALLED_MS = 15_000;

/** Says when the server is out of reach, how much waits for it, and when a draft needs a decision. */
export const ConnectionBanner = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const offline = useOffline();
  const { waiting, attention, storageFailed } = useQueueSummary();
  const stalled = useLasting(waiting > 0 && !offline, STALLED_MS);
  const drafts = countOf(waiting, 'draft');
  const offlineText =
    waiting > 0 ? `${drafts} will sync when you reconnect` : 'Showing what was last loaded';
  if (!useActiveMembership()) return null;

  return (
    <>
      {(offline || stalled) && (
        <View
          role="status"
          className="flex-row items-center justify-center gap-2 bg-mid-tint px-4 py-2.5"
        >
          <Icon name="cloud-offline-outline" size={18} color="mid" />
          <Text variant="label" color="mid">
            {offline ? 'Offline' : 'Still sending'}
          </Text>
          <Text variant="caption" color="mid" className="shrink">
            {offline ? offlineText : `${drafts} safe on this device`}
          </Text>
        </View>
      )}
      {(attention > 0 || storageFailed) && route.name !== 'NeedsAttention' && (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('NeedsAttention')}
          className="min-h-11 flex-row items-center justify-center gap-2 bg-low-tint px-4 py-2 active:opacity-70"
        >
          <Icon name="alert-circle" size={18} color="low" />
          <Text variant="label" color="low" className="shrink">
            {storageFailed
              ? 'This device could not store your draft'
              : countOf(attention, 'draft needs attention', 'drafts need attention')}
          </Text>
          <Icon name="chevron-forward" size={16} color="low" />
        </Pressable>
      )}
    </>
  );
};
