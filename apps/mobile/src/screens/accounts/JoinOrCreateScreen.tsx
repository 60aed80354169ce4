import { Screen } from '@/components/common';
import { Button, Card, FormField, InlineMessage, Titled } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { signOut } from '@/services/session';
import { useSession } from '@/store/session';
import { operations } from '@sprout/core';

import { MembershipRows } from './MembershipRows';
import { useJoining } from './useJoining';

const kindergartenInput = operations.createKindergarten.input.pick({ name: true });

export const JoinOrCreateScreen = () => {
  const { user, memberships, activeId } = useSession();
  const { join, create } = useJoining();
  const joining = useSubmitForm(operations.redeemInvite.input, { code: '' });
  const creating = useSubmitForm(kindergartenInput, { name: '' });
  const sendCode = () => joining.submit(join);
  const sendName = () => creating.submit(create);

  return (
    <Screen
      title="Join or create"
      subtitle={user?.phoneOrEmail}
      action={!activeId && <Button title="Sign out" variant="plain" compact onPress={signOut} />}
    >
      {!activeId && memberships.length > 0 && (
        <Titled title="Choose a kindergarten">
          <MembershipRows />
        </Titled>
      )}
      <Titled title="I have an invite">
        <Card>
          <FormField
            control={joining.control}
            name="code"
            label="Invite code"
            hint="The 6 characters that your principal sent you."
            icon="key-outline"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={sendCode}
          />
          <InlineMessage text={joining.failure} />
          <Button title="Join" loading={joining.saving} onPress={sendCode} />
        </Card>
      </Titled>
      <Titled title="I run a kindergarten">
        <Card>
          <FormField
            control={creating.control}
            name="name"
            label="Kindergarten name"
            hint="You become its principal, with starter checklists and frameworks ready to use."
            icon="school-outline"
            autoCapitalize="words"
            returnKeyType="go"
            onSubmitEditing={sendName}
          />
          <InlineMessage text={creating.failure} />
          <Button
            title="Create kindergarten"
            variant="secondary"
            loading={creating.saving}
            onPress={sendName}
          />
        </Card>
      </Titled>
    </Screen>
  );
};
