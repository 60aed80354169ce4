import { Avatar, CheckRow, RowGroup } from '@/components/ui';
import { ROLE_LABELS } from '@/config/labels';
import { activate } from '@/services/session';
import { useSession } from '@/store/session';

/** One row for each kindergarten and role that the user holds; a tap switches to it. */
export const MembershipRows = () => {
  const memberships = useSession(session => session.memberships);
  const activeId = useSession(session => session.activeId);

  return (
    <RowGroup role="radiogroup" aria-label="Kindergarten and role">
      {memberships.map(({ id, kindergartenName, role }) => (
        <CheckRow
          key={id}
          radio
          leading={<Avatar icon="school-outline" />}
          title={kindergartenName}
          subtitle={ROLE_LABELS[role]}
          checked={id === activeId}
          onChange={() => activate(id)}
        />
      ))}
    </RowGroup>
  );
};
