import { QueryView } from '@/components/common';
import { Avatar, ListRow, RowGroup, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';

import { useOpenThread } from './useOpenThread';

interface ContactsProps {
  childId: string;
  onOpened: () => void;
}

export const Contacts = ({ childId, onOpened }: ContactsProps) => {
  const isParent = useCan('thread.joinAsGuardian');
  const query = useApiQuery(
    'listChildContacts',
    { id: childId },
    { select: ({ people }) => people }
  );
  const { open } = useOpenThread(childId, onOpened);

  return (
    <Titled title="Write to">
      <QueryView
        query={query}
        empty={{
          icon: 'person-outline',
          title: isParent ? 'This class has no teacher yet' : 'No guardian is linked yet',
          message: isParent
            ? 'Ask the principal whom to contact.'
            : 'Link one on the child’s Guardians tab.',
        }}
      >
        {people => (
          <RowGroup>
            {people.map(({ id, displayName }) => (
              <ListRow
                key={id}
                leading={<Avatar name={displayName} />}
                title={displayName}
                onPress={() => open(id)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Titled>
  );
};
