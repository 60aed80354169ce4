import { useState } from 'react';

import { useApiWrite } from '@/hooks/useApiWrite';
import { confirm } from '@/store/overlays';
import { failureText, isUnreachable } from '@/utils/failure';
import { newId } from '@/utils/ids';
import type { Message } from '@sprout/core';

export type MessageContent = Pick<Message, 'text' | 'photoUrl'>;

/** A message from the moment it is sent until the thread lists it. */
export interface Outgoing extends MessageContent {
  id: string;
  state: 'sending' | 'sent' | 'failed';
  failure?: string;
  /** A try got no answer, so the server may have it. */
  unanswered?: boolean;
}

export interface Outbox {
  /** Newest first, as the thread is. */
  outgoing: Outgoing[];
  send: (content: MessageContent) => void;
  retry: (message: Outgoing) => void;
  discard: (message: Outgoing) => Promise<void>;
}

/** Nothing is queued. A message keeps its id through every retry, so the server stores it once. */
export function useOutbox(threadId: string, listed: readonly Message[]): Outbox {
  const create = useApiWrite('createMessage');
  const [kept, setKept] = useState<Outgoing[]>([]);
  const outgoing = kept.filter(message => !listed.some(({ id }) => id === message.id));
  if (outgoing.length < kept.length) setKept(outgoing);

  const mark = (id: string, change: Partial<Outgoing>) =>
    setKept(all => all.map(each => (each.id === id ? { ...each, ...change } : each)));

  const deliver = async ({ id, text, photoUrl }: Outgoing) => {
    mark(id, { state: 'sending' });
    const outcome = await create.run({ id, threadId, text, photoUrl });
    if (outcome.ok) return mark(id, { state: 'sent' });
    const unanswered = isUnreachable(outcome.error);
    mark(id, {
      state: 'failed',
      failure: failureText(outcome.error),
      ...(unanswered && { unanswered }),
    });
  };

  return {
    outgoing,
    send: content => {
      const message: Outgoing = { ...content, id: newId(), state: 'sending' };
      setKept(all => [message, ...all]);
      void deliver(message);
    },
    retry: message => void deliver(message),
    discard: async message => {
      const sure = await confirm({
        title: 'Discard this message?',
        message: message.unanswered
          ? 'It will not be tried again. If it has arrived after all, it will show in the conversation.'
          : 'It will not be tried again.',
        confirmLabel: 'Discard',
        danger: true,
      });
      if (sure) setKept(all => all.filter(({ id }) => id !== message.id));
    },
  };
}
