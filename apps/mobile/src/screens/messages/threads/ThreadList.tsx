import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { PagedList } from '@/components/common';
import { useKindergartenLabels } from '@/components/roster/useChildLabel';
import { Avatar, Badge, ListRow, Text } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';
import { recentDay } from '@/utils/dates';
import type { Role, Thread } from '@sprout/core';

import { LIST_POLL_MS } from '../polling';
import { partnersOf } from './wording';

const NOTHING_YET: Record<Role, string> = {
  principal: 'Conversations between teachers and families appear here for you to read.',
  teacher: 'Tap New to write to a child’s guardian.',
  parent: 'Tap New to write to your child’s teacher.',
};

export const ThreadList = () => {
  const navigation = useNavigation();
  const { kindergartenId, userId, role } = useMembership();
  const labelOf = useKindergartenLabels();
  const query = usePagedList('listThreads', { kindergartenId }, { pollMs: LIST_POLL_MS });

  const row = (thread: Thread) => {
    const { id, childId, childName, lastMessage, unread } = thread;
    const partners = partnersOf(thread, userId);
    const preview = lastMessage
      ? lastMessage.text.trim().replace(/\s+/g, ' ') || 'Photo'
      : 'No messages yet';
    return (
      <ListRow
        leading={
          <Avatar name={thread.participantIds.includes(userId) ? partners : childName} size={40} />
        }
        title={partners}
        subtitle={`About ${labelOf({ id: childId, name: childName })}\n${preview}`}
        subtitleLines={2}
        trailing={
          <View className="items-end gap-1">
            {lastMessage && <Text variant="caption">{recentDay(lastMessage.sentAt)}</Text>}
            {unread > 0 && <Badge text={`${unread} new`} tone="action" />}
          </View>
        }
        onPress={() => navigation.navigate('Thread', { threadId: id })}
      />
    );
  };

  return (
    <PagedList
      query={query}
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No conversations yet',
        message: NOTHING_YET[role],
      }}
      renderItem={row}
    />
  );
};
