import { format } from 'date-fns/format';
import { FlatList, View } from 'react-native';

import { ShowMore } from '@/components/common/ShowMore';
import { IconButton } from '@/components/ui';
import type { usePagedList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useMembership } from '@/store/session';
import { recentDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { Message, Thread } from '@sprout/core';

import { Bubble } from './Bubble';
import { DeleteMessage } from './DeleteMessage';
import type { Outbox, Outgoing } from './useOutbox';

interface MessageListProps {
  thread: Thread;
  query: ReturnType<typeof usePagedList<'listMessages'>>;
  outbox: Outbox;
}

export const MessageList = ({ thread, query, outbox }: MessageListProps) => {
  const { userId } = useMembership();
  const onlooker = useCan('thread.oversee');
  // The principal sees the teacher's side on the right, and both names.
  const rightId = onlooker ? thread.participantIds[0] : userId;

  const stored = (message: Message) => {
    const { senderId, sentAt } = message;
    const sender = thread.participants.find(person => person.id === senderId);
    return (
      <Bubble
        content={message}
        look={senderId === rightId ? 'mine' : 'theirs'}
        caption={dotted(
          onlooker && sender?.displayName,
          `${recentDay(sentAt)}, ${format(sentAt, 'HH:mm')}`
        )}
      >
        {(onlooker || senderId === userId) && (
          <View className="min-w-11">
            <DeleteMessage message={message} />
          </View>
        )}
      </Bubble>
    );
  };

  const outgoing = (message: Outgoing) =>
    message.state === 'failed' ? (
      <Bubble
        content={message}
        look="failed"
        caption={`${message.unanswered ? 'It may not have arrived.' : 'Not sent.'} ${message.failure}`}
      >
        <IconButton
          icon="close"
          label="Discard message"
          color="muted"
          onPress={() => outbox.discard(message)}
        />
        <IconButton
          icon="refresh"
          label="Retry sending"
          color="low"
          onPress={() => outbox.retry(message)}
        />
      </Bubble>
    ) : (
      <Bubble
        content={message}
        look="mine"
        caption={message.state === 'sent' ? 'Sent' : 'Sending…'}
      />
    );

  return (
    <FlatList
      inverted
      data={[...outbox.outgoing, ...(query.data ?? [])]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => ('state' in item ? outgoing(item) : stored(item))}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
      ListFooterComponent={<ShowMore query={query} title="Show earlier messages" />}
    />
  );
};
