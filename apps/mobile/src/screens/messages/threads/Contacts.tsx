import { useNavigation } from '@react-navigation/native';

import { QueryView } from '@/components/common';
import { Avatar, InlineMessage, ListRow, RowGroup, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useMembership } from '@/store/session';

interface ContactsProps {
  childId: string;
  onOpened: () => void;
}

export const Contacts = ({ childId, onOpened }: ContactsProps) => {
  const navigation = useNavigation();
  const isParent = useMembership().role === 'parent';
  const query = useApiQuery(
    'listChildContacts',
    { id: childId },
    { select: ({ people }) => people }
  );
  const create = useApiWrite('createThread');

  const open = async (participantId: string) => {
    if (create.busy) return;
    const outcome = await create.run({ childId, participantId });
    if (!outcome.ok) return;
    onOpened();
    navigation.navigate('Thread', { threadId: outcome.data.id });
  };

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
      <InlineMessage text={create.message} />
    </Titled>
  );
};
