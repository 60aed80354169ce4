import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListRow, RowGroup } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import type { Child } from '@sprout/core';

import { DeleteChildSheet } from './DeleteChildSheet';
import { useChildMoves } from '../useChildMoves';

interface ChildRemovalProps {
  child: Child;
  /** Leaves the editor without asking about what was typed. */
  leave: (navigate: () => void) => void;
}

export const ChildRemoval = ({ child, leave }: ChildRemovalProps) => {
  const navigation = useNavigation();
  const mayDelete = useCan('child.delete');
  const { setArchived } = useChildMoves([child.id], child.name);
  const [deleting, setDeleting] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="archive-outline"
          title={child.archived ? 'Restore to the class' : 'Archive child'}
          subtitle={child.archived ? undefined : 'The family keeps the records'}
          onPress={() => setArchived(!child.archived)}
        />
        {mayDelete && (
          <ListRow
            icon="trash-outline"
            title="Delete child"
            danger
            onPress={() => setDeleting(true)}
          />
        )}
      </RowGroup>
      {deleting && (
        <DeleteChildSheet
          child={child}
          // Under the editor lies the child's own page, which is gone as well.
          onDeleted={() => leave(() => navigation.dispatch(StackActions.pop(2)))}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
};
