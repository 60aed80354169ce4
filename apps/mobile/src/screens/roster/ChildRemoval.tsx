import { StackActions, useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '@/components/ui';
import { useMembership } from '@/store/session';
import type { Child } from '@sprout/core';

import { useChildDeletion } from './useChildDeletion';
import { useChildMoves } from './useChildMoves';

interface ChildRemovalProps {
  child: Child;
  /** Leaves the editor without asking about what was typed. */
  leave: (navigate: () => void) => void;
}

export const ChildRemoval = ({ child, leave }: ChildRemovalProps) => {
  const navigation = useNavigation();
  const { role } = useMembership();
  const { setArchived } = useChildMoves([child.id], child.name);
  const deleteChild = useChildDeletion(child);

  // Under the editor lies the child's own page, which is gone as well.
  const remove = async () =>
    (await deleteChild()) && leave(() => navigation.dispatch(StackActions.pop(2)));

  return (
    <RowGroup>
      <ListRow
        icon="archive-outline"
        title={child.archived ? 'Restore to the class' : 'Archive child'}
        subtitle={child.archived ? undefined : 'The family keeps the records'}
        onPress={() => setArchived(!child.archived)}
      />
      {role === 'principal' && (
        <ListRow icon="trash-outline" title="Delete child" danger onPress={remove} />
      )}
    </RowGroup>
  );
};
