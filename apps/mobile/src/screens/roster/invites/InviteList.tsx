import { QueryView } from '@/components/common';
import { ShowMore } from '@/components/common/ShowMore';
import { IconButton, ListRow, RowGroup, Text, Titled } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useApiWrite } from '@/hooks/useApiWrite';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { Invite } from '@sprout/core';

import { useInviteSharing } from './useInviteSharing';

const PAGE = 10;

interface InviteListProps {
  /** Lists the used codes and who used them, in place of those that still work. */
  used?: boolean;
  /** The class or child whose codes are listed; all of them if empty. */
  about: { classId?: string; childId?: string };
  /** The invite that is already shown above the list. */
  except?: string;
}

export const InviteList = ({ used = false, about, except }: InviteListProps) => {
  const { kindergartenId } = useMembership();
  const query = usePagedList('listInvites', {
    kindergartenId,
    ...about,
    ...(used ? { used } : { usable: true }),
    limit: PAGE,
  });
  const remove = useApiWrite('revokeInvite');
  const { verb, icon, share, captionOf } = useInviteSharing();
  const invites = query.data?.filter(({ id }) => id !== except);
  if (invites?.length === 0) return null;

  const revoke = async ({ id, code }: Invite) => {
    const sure = await confirm({
      title: `Revoke ${code}?`,
      message: 'Nobody will be able to join with it.',
      confirmLabel: 'Revoke',
      danger: true,
    });
    if (sure) announce(await remove.run({ id }), 'Invite revoked');
  };

  return (
    <Titled title={used ? 'Used codes' : 'Unused codes'}>
      <QueryView
        query={query}
        placeholder={
          <Text variant="caption" className="px-1">
            Loading…
          </Text>
        }
      >
        {() => (
          <RowGroup>
            {invites?.map(invite => (
              <ListRow
                key={invite.id}
                title={dotted(invite.code, used && `used by ${invite.usedByName}`)}
                subtitle={dotted(captionOf(invite), !used && `until ${shortDay(invite.expiresAt)}`)}
                actions={
                  !used && (
                    <>
                      <IconButton
                        icon={icon}
                        label={`${verb} ${invite.code}`}
                        onPress={() => share(invite)}
                      />
                      <IconButton
                        icon="trash-outline"
                        label={`Revoke ${invite.code}`}
                        color="low"
                        onPress={() => revoke(invite)}
                      />
                    </>
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <ShowMore query={query} />
    </Titled>
  );
};
