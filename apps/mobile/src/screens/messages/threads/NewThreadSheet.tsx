import { useState } from 'react';

import { QueryView } from '@/components/common';
import { Contacts } from '@/components/messages/Contacts';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { SelectField, Sheet } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useClasses } from '@/hooks/useClasses';
import { useMembership } from '@/store/session';
import { childLabels } from '@sprout/core';

interface NewThreadSheetProps {
  onClose: () => void;
}

export const NewThreadSheet = ({ onClose }: NewThreadSheetProps) => {
  const { kindergartenId } = useMembership();
  const isGuardian = useCan('thread.joinAsGuardian');
  const { nameOf } = useClasses();
  const query = useWholeList('listChildren', { kindergartenId });
  const labelOf = childLabels(query.data ?? []);
  const [chosenId, setChosenId] = useState<string>();
  const childId = chosenId ?? (query.data?.length === 1 ? query.data[0]?.id : undefined);

  return (
    <Sheet visible title="New conversation" onClose={onClose}>
      <QueryView
        query={query}
        empty={{
          icon: 'people-outline',
          title: 'No child to write about yet',
          message: isGuardian
            ? 'Ask the teacher or the principal to add you as a guardian.'
            : 'Add a child under Children first.',
        }}
      >
        {children => (
          <SelectField
            label="About"
            placeholder="Choose a child"
            options={children.map(child => ({
              value: child.id,
              label: labelOf(child),
              hint: nameOf(child.classId),
              leading: <ChildAvatar child={child} />,
            }))}
            value={childId}
            onChange={setChosenId}
          />
        )}
      </QueryView>
      {!!childId && <Contacts key={childId} childId={childId} onOpened={onClose} />}
    </Sheet>
  );
};
