import { useState } from 'react';

import { KindergartenSheet } from '@/components/roster/KindergartenSheet';
import { ListRow, RowGroup } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useMembership } from '@/store/session';
import { dotted } from '@/utils/wording';

/** Lets whoever manages the kindergarten in use correct its name and time zone. */
export const MembershipSettings = () => {
  const { kindergartenId: id } = useMembership();
  const mayManage = useCan('kindergarten.manage');
  const { data } = useApiQuery('getKindergarten', mayManage ? { id } : null);
  const [editing, setEditing] = useState(false);
  if (!data) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="create-outline"
          title="Name and time zone"
          subtitle={dotted(data.name, data.timeZone)}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && <KindergartenSheet kindergarten={data} onClose={() => setEditing(false)} />}
    </>
  );
};
