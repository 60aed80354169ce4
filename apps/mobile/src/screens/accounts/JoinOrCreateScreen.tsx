import { useEffect, useEffectEvent, useState } from 'react';

import { Screen } from '@/components/common';
import { Button, Card, FormField, InlineMessage, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useInvitation } from '@/store/invitation';
import { useSession } from '@/store/session';
import { operations } from '@sprout/core';

import { AccountRows } from './AccountRows';
import { JoinQuestion } from './JoinQuestion';
import { MembershipRemovals } from './MembershipRemovals';
import { MembershipRows } from './MembershipRows';
import { type Attempt, useJoining } from './useJoining';

const kindergartenInput = operations.createKindergarten.input.pick({ name: true });

export const JoinOrCreateScreen = () => {
  const { user, memberships, activeId } = useSession();
  const { lookUp, join, create } = useJoining();
  const mayCreate = useApiQuery('getServerInfo', {}).data?.openToNewKindergartens ?? true;
  const linkCode = useInvitation(({ code }) => code);
  const [asked, setAsked] = useState<Attempt>();
  const joining = useSubmitForm(operations.previewInvite.input, { code: '' });
  const creating = useSubmitForm(kindergartenInput, { name: '' });
  // A code that was typed is meant. One that was only opened, or that names a child, is asked about.
  const tryCode = (typed: boolean) =>
    joining.submit(async ({ code }) => {
      const attempt = await lookUp(code);
      return typed && attempt.invite.childId === null ? join(attempt) : setAsked(attempt);
    });
  const sendCode = () => tryCode(true);
  const sendName = () => creating.submit(create);

  const takeUp = useEffectEvent(async (code: string) => {
    joining.form.setValue('code', code);
    await tryCode(false);
    // If the sign-in turns out to have ended, the code waits for the next one.
    if (useSession.getState().token) useInvitation.setState({ code: null });
  });
  useEffect(() => {
    if (linkCode) void takeUp(linkCode);
  }, [linkCode]);

  return (
    <Screen title="Join or create" subtitle={user?.phoneOrEmail}>
      {!activeId && <MembershipRemovals />}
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
      {mayCreate && (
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
      )}
      {!activeId && <AccountRows />}
      {asked && (
        <JoinQuestion
          invite={asked.invite}
          onAccept={relation => join(asked, relation)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Screen>
  );
};
