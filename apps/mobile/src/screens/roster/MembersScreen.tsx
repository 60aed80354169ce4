import { useState } from 'react';

import { PagedList, Screen } from '@/components/common';
import { Avatar, Badge, Button, ListRow, Segmented } from '@/components/ui';
import { choicesOf, ROLE_LABELS } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';
import { useMembers } from '@/hooks/useMembers';
import { useMembership } from '@/store/session';
import { dotted } from '@/utils/wording';
import type { Membership } from '@sprout/core';

import { InviteSheet } from './invites/InviteSheet';
import { MemberSearchField } from './members/MemberSearchField';
import { MemberSheet } from './members/MemberSheet';
import { useMemberSearch } from './members/useMemberSearch';

const GROUPS = {
  teacher: 'Teachers',
  parent: 'Parents',
  principal: 'Principals',
  removed: 'Removed',
};

export const MembersScreen = () => {
  const { userId } = useMembership();
  const { nameOf } = useClasses();
  const [group, setGroup] = useState<keyof typeof GROUPS>('teacher');
  const [opened, setOpened] = useState<Membership>();
  const [inviting, setInviting] = useState(false);
  const removed = group === 'removed';
  const query = useMembers(removed ? { status: 'removed' } : { role: group, status: 'active' });
  const search = useMemberSearch();

  return (
    <Screen
      title="Members"
      scroll={false}
      toolbar={
        <>
          <Segmented options={choicesOf(GROUPS)} value={group} onChange={setGroup} />
          <MemberSearchField search={search} />
        </>
      }
      footer={<Button title="Invite" icon="person-add-outline" onPress={() => setInviting(true)} />}
    >
      <PagedList
        query={{ ...query, data: query.data?.filter(search.matches) }}
        empty={
          query.data?.length
            ? {
                icon: 'search-outline',
                title: 'Nobody here matches',
                message: 'Try another spelling, or another group.',
              }
            : removed
              ? { icon: 'people-outline', title: 'Nobody has been removed' }
              : {
                  icon: 'people-outline',
                  title: `No ${group}s yet`,
                  message: 'Create an invite code and send it to them.',
                }
        }
        renderItem={member => (
          <ListRow
            leading={<Avatar name={member.displayName} tone={removed ? 'neutral' : 'action'} />}
            title={member.displayName}
            subtitle={dotted(
              removed && ROLE_LABELS[member.role],
              search.childrenOf(member),
              ...member.classIds.map(nameOf),
              member.phoneOrEmail
            )}
            trailing={member.userId === userId && <Badge text="You" />}
            onPress={() => setOpened(member)}
          />
        )}
      />
      {opened && <MemberSheet member={opened} onClose={() => setOpened(undefined)} />}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
};
