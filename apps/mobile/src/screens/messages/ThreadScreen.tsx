import { useState } from 'react';

import { PendingScreen, QueryView, Screen } from '@/components/common';
import { useKindergartenLabels } from '@/components/roster/useChildLabel';
import { InlineMessage } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { RouteProps } from '@/navigation/types';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';

import { THREAD_POLL_MS } from './polling';
import { Composer, isBlank, NO_MESSAGE } from './threads/Composer';
import { MessageList } from './threads/MessageList';
import { useMarkThreadRead } from './threads/useMarkThreadRead';
import { useOutbox } from './threads/useOutbox';
import { leavingQuestion, partnersOf } from './threads/wording';

export const ThreadScreen = ({ route }: RouteProps<'Thread'>) => {
  const { threadId } = route.params;
  const { userId } = useMembership();
  const takesPart = !useCan('thread.oversee');
  const labelOf = useKindergartenLabels();
  const threadQuery = useApiQuery('getThread', { id: threadId });
  const thread = threadQuery.data;
  const contacts = useApiQuery(
    'listChildContacts',
    takesPart && thread ? { id: thread.childId } : null
  ).data?.people;
  const query = usePagedList('listMessages', { threadId }, { pollMs: THREAD_POLL_MS });
  const messages = query.data ?? [];
  const outbox = useOutbox(threadId, messages);
  const [draft, setDraft] = useState(NO_MESSAGE);

  const received = messages.find(({ senderId }) => senderId !== userId);
  useMarkThreadRead(threadId, takesPart ? received?.id : undefined);
  const question = leavingQuestion(!isBlank(draft), outbox.outgoing);
  useLeaveGuard(question !== undefined, undefined, async () => !question || confirm(question));

  if (!thread) return <PendingScreen title="Conversation" query={threadQuery} />;
  const partnerLeft = contacts?.every(({ id }) => !thread.participantIds.includes(id));

  const send = () => {
    outbox.send({ ...draft, text: draft.text.trim() });
    setDraft(NO_MESSAGE);
  };

  return (
    <Screen
      scroll={false}
      title={partnersOf(thread, userId)}
      subtitle={`About ${labelOf({ id: thread.childId, name: thread.childName })}`}
      toolbar={
        <InlineMessage
          tone="action"
          icon="eye-outline"
          text={
            takesPart
              ? 'The principal can read this conversation.'
              : 'As the principal you can read this conversation, but not write in it.'
          }
        />
      }
      footer={
        partnerLeft && isBlank(draft) ? (
          <InlineMessage
            tone="neutral"
            text={`${partnersOf(thread, userId)} no longer gets messages about this child.`}
          />
        ) : (
          takesPart && (
            <Composer
              draft={draft}
              onChange={part => setDraft(now => ({ ...now, ...part }))}
              onSend={send}
            />
          )
        )
      }
    >
      {messages.length + outbox.outgoing.length > 0 ? (
        <MessageList thread={thread} query={query} outbox={outbox} />
      ) : (
        <QueryView
          query={query}
          empty={{
            icon: 'chatbubble-outline',
            title: 'No messages yet',
            message: takesPart ? 'Write the first one below.' : undefined,
          }}
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
};
