import { useState } from 'react';

import { PagedList } from '@/components/common';
import { Avatar, Button, ButtonRow, IconButton, ListRow } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useCan } from '@/hooks/useCan';
import { confirm } from '@/store/overlays';
import { announce } from '@/utils/announce';
import type { Child, Guardianship } from '@sprout/core';

import { GuardianSheet } from './GuardianSheet';
import { InviteSheet } from '../invites/InviteSheet';

interface GuardiansProps {
  child: Child;
}

export const Guardians = ({ child }: GuardiansProps) => {
  const staff = useCan('guardian.link');
  const mayInvite = useCan('member.manage');
  const query = useWholeList('listGuardianships', { childId: child.id });
  const remove = useApiWrite('deleteGuardianship');
  const [sheet, setSheet] = useState<'link' | 'invite'>();
  const close = () => setSheet(undefined);

  const unlink = async ({ id, displayName }: Guardianship) => {
    const sure = await confirm({
      title: `Unlink ${displayName}?`,
      message: `They will no longer see ${child.name}'s reports, observations, growth books or conversations, nor the class's notices unless they have another child there.\n\nEvery unused invite code for ${child.name} is revoked, and no code made so far will work for them.`,
      confirmLabel: 'Unlink',
      danger: true,
    });
    if (sure) announce(await remove.run({ id }), `Unlinked ${displayName}`);
  };

  return (
    <>
      <PagedList
        query={query}
        header={
          staff ? (
            <ButtonRow>
              <Button
                title="Link a parent"
                variant="secondary"
                compact
                onPress={() => setSheet('link')}
              />
              {mayInvite && (
                <Button
                  title="Invite a parent"
                  variant="secondary"
                  compact
                  onPress={() => setSheet('invite')}
                />
              )}
            </ButtonRow>
          ) : undefined
        }
        empty={{
          icon: 'people-outline',
          title: 'No guardians yet',
          message: 'A parent sees this child only once they are linked here.',
        }}
        renderItem={guardian => (
          <ListRow
            leading={<Avatar name={guardian.displayName} />}
            title={guardian.displayName}
            subtitle={guardian.relation}
            actions={
              staff && (
                <IconButton
                  icon="close-circle-outline"
                  label={`Unlink ${guardian.displayName}`}
                  color="muted"
                  onPress={() => unlink(guardian)}
                />
              )
            }
          />
        )}
      />
      {sheet === 'link' && (
        <GuardianSheet
          child={child}
          linked={query.data?.map(({ userId }) => userId) ?? []}
          onClose={close}
        />
      )}
      {sheet === 'invite' && (
        <InviteSheet classId={child.classId} childId={child.id} onClose={close} />
      )}
    </>
  );
};
