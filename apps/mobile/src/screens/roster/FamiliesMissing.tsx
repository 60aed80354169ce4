import { useState } from 'react';

import { SlipsSheet } from '@/components/roster/SlipsSheet';
import { ListRow, RowGroup } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { countOf } from '@/utils/wording';

interface FamiliesMissingProps {
  classId: string;
}

export const FamiliesMissing = ({ classId }: FamiliesMissingProps) => {
  const { data = [] } = useWholeList('listChildren', { classId, withoutGuardian: true });
  const [shown, setShown] = useState(false);

  return (
    <>
      {data.length > 0 && (
        <RowGroup>
          <ListRow
            icon="qr-code-outline"
            title={`${countOf(data.length, 'child has', 'children have')} no family in the app`}
            onPress={() => setShown(true)}
          />
        </RowGroup>
      )}
      {shown && <SlipsSheet classId={classId} onClose={() => setShown(false)} />}
    </>
  );
};
