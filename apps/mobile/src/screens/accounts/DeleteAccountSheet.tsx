import { FormSheet } from '@/components/common';
import { FormField, InlineMessage, Text } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { deleteAccount } from '@/services/session';
import { useQueueSummary } from '@/store/queue';
import { useSession } from '@/store/session';
import { countOf } from '@/utils/wording';
import { extentOf, operations } from '@sprout/core';

import { PASSWORD_INPUT } from './inputs';

interface DeleteAccountSheetProps {
  onClose: () => void;
}

export const DeleteAccountSheet = ({ onClose }: DeleteAccountSheetProps) => {
  const unsent = useQueueSummary(summary => summary.unsent);
  const leads = useSession(({ memberships }) =>
    memberships.some(({ role }) => extentOf('kindergarten.manage', role))
  );
  const state = useSubmitForm(operations.deleteAccount.input, { password: '' });

  return (
    <FormSheet
      title="Delete your account?"
      saveTitle="Delete for good"
      danger
      state={state}
      onSave={() => state.submit(deleteAccount)}
      onClose={onClose}
    >
      <Text>
        Your name and sign-in are erased, and you leave every kindergarten. What you wrote stays
        there under “Deleted account”. This cannot be undone.
      </Text>
      {leads && (
        <Text>
          A kindergarten of yours with no other member, child or record is deleted too. Any other
          needs another principal first.
        </Text>
      )}
      <InlineMessage
        tone="mid"
        text={unsent > 0 ? `${countOf(unsent, 'draft')} on this device will never be sent.` : null}
      />
      <FormField
        {...PASSWORD_INPUT}
        control={state.control}
        name="password"
        label="Password"
        autoComplete="current-password"
      />
    </FormSheet>
  );
};
