import { useNavigation, useRoute } from '@react-navigation/native';
import { Platform, Pressable, View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { useRefreshFailed } from '@/hooks/useRefreshFailed';
import { refreshQueries } from '@/services/sync/query-client';
import { useConnection, useOffline } from '@/store/connection';
import { useQueueSummary } from '@/store/queue';
import { useActiveMembership } from '@/store/session';
import { countOf } from '@/utils/wording';

const STALE = 'Showing what was last loaded';
const UPDATE = Platform.OS === 'web' ? 'reload the page' : 'update Sprout';

const CAUSES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Offline',
    until: 'you reconnect',
    shows: STALE,
  },
  outdated: {
    icon: 'arrow-up-circle-outline',
    title: 'Update needed',
    until: `you ${UPDATE}`,
    shows: `Some things are missing until you ${UPDATE}`,
  },
  full: {
    icon: 'server-outline',
    title: 'Server full',
    until: 'it has room for photos',
    shows: STALE,
  },
  failing: {
    icon: 'warning-outline',
    title: 'Server problem',
    until: 'it is mended',
    shows: STALE,
  },
} as const;

/** Says when the server is out of reach or failing, how much waits for it, and when a draft needs a decision. */
export const ConnectionBanner = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const offline = useOffline();
  const waiting = useQueueSummary(summary => summary.waiting);
  const attention = useQueueSummary(summary => summary.attention);
  const storageFailed = useQueueSummary(summary => summary.storageFailed);
  const refreshFailed = useRefreshFailed();
  const serverFull = useQueueSummary(summary => summary.serverFull);
  const outdated = useConnection(state => state.outdated);
  const cause =
    CAUSES[offline ? 'offline' : outdated ? 'outdated' : serverFull ? 'full' : 'failing'];
  if (!useActiveMembership()) return null;

  return (
    <>
      {(offline || outdated || refreshFailed || waiting > 0) && (
        <View role="status" className="flex-row items-center justify-center gap-2 bg-mid-tint px-4">
          <Icon name={cause.icon} size={18} color="mid" />
          <View className="shrink flex-row flex-wrap items-center gap-x-2 py-2.5">
            <Text variant="label" color="mid">
              {cause.title}
            </Text>
            <Text variant="caption" color="mid" className="shrink">
              {waiting > 0
                ? `${countOf(waiting, 'draft')} will sync when ${cause.until}`
                : cause.shows}
            </Text>
          </View>
          {refreshFailed && (
            <Button
              title="Retry"
              label="Retry loading"
              variant="plain"
              compact
              onPress={() => void refreshQueries()}
            />
          )}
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
