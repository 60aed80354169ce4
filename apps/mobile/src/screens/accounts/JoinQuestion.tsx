import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { RelationField } from '@/components/roster/RelationField';
import { InlineMessage, Text } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useSession } from '@/store/session';
import { extentOf, type InvitePreview, nameField } from '@sprout/core';

interface JoinQuestionProps {
  invite: InvitePreview;
  onAccept: (relation: string | undefined) => Promise<void>;
  onClose: () => void;
}

/** Says what a code does before it is used up, and asks a parent what they are to the child. */
export const JoinQuestion = ({ invite, onAccept, onClose }: JoinQuestionProps) => {
  const { kindergartenId, kindergartenName, role, className, childName } = invite;
  const { user, memberships } = useSession();
  const state = useSubmitForm(z.object({ relation: childName ? nameField : z.string() }), {
    relation: '',
  });
  const isStaff = memberships.some(
    held => held.kindergartenId === kindergartenId && extentOf('guardian.link', held.role)
  );

  return (
    <FormSheet
      title={`Join ${kindergartenName}?`}
      state={{ ...state, dirty: false }}
      saveTitle="Accept invitation"
      onSave={() => state.submit(({ relation }) => onAccept(relation || undefined))}
      onClose={onClose}
    >
      <Text variant="title">
        {childName ? `For the family of ${childName}` : `For a ${role}`}
        {className ? ` in ${className}` : ''}
      </Text>
      <Text color="muted">
        You are signed in as {user?.displayName}. Accepting makes you{' '}
        {childName ? 'this child’s guardian' : `a ${role} here`}, and uses up the code.
      </Text>
      {isStaff && (
        <InlineMessage
          tone="mid"
          text="You work here. If you are only trying this invitation, close this: it works, and stays unused."
        />
      )}
      {childName !== null && (
        <RelationField control={state.control} label="What are you to the child?" />
      )}
    </FormSheet>
  );
};
