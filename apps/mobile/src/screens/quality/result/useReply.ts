import { useState } from 'react';
import { z } from 'zod';

import { useApiWrite } from '@/hooks/useApiWrite';
import { useCan } from '@/hooks/useCan';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { hasAcknowledged, noteField, type QualityRecord } from '@sprout/core';

const schema = z.object({ reply: noteField.trim() });
type Values = z.infer<typeof schema>;

interface Reply {
  state: SubmitForm<Values, Values>;
  /** The user has still to acknowledge this visit. */
  owed: boolean;
  /** She can still add words to it. */
  open: boolean;
  send: () => void;
}

/** A teacher's acknowledgement of a visit. */
export function useReply(record: QualityRecord | undefined): Reply {
  const { userId } = useMembership();
  const may = useCan('quality.acknowledge') && record?.kind === 'inspection';
  const acknowledging = useApiWrite('acknowledgeQualityRecord');
  const state = useSubmitForm(schema, { reply: '' });
  useLeaveGuard(state.dirty);
  // Fixed while she types, so that a second try after a lost answer replaces the first.
  const stored = record?.acknowledgements.find(each => each.userId === userId)?.reply;
  const [earlier, setEarlier] = useState(stored);
  if (!state.dirty && earlier !== stored) setEarlier(stored);

  const send = () =>
    state.submit(
      // A reply to a corrected visit follows her first one, which it must not erase.
      ({ reply }) =>
        acknowledging.run({
          id: record!.id,
          reply:
            reply && reply !== earlier ? [earlier, reply].filter(Boolean).join('\n\n') : undefined,
        }),
      ({ reply }) => {
        state.form.reset();
        toast(reply ? 'Reply sent' : 'Marked as read');
      }
    );

  const owed = may && !record.correcting && !hasAcknowledged(record, userId);
  return {
    state,
    owed,
    open: state.dirty || owed || (may && !record.correcting && !earlier),
    send: () => void send(),
  };
}
