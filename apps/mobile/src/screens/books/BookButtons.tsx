import { useNavigation } from '@react-navigation/native';

import { Button, ButtonRow } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useCan } from '@/hooks/useCan';
import { useDeletion } from '@/hooks/useDeletion';
import { useStillDeletable } from '@/hooks/useStillDeletable';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';
import type { GrowthBook } from '@sprout/core';

interface BookButtonsProps {
  book: GrowthBook;
}

export const BookButtons = ({ book }: BookButtonsProps) => {
  const { id, status, authorId, createdAt, items } = book;
  const navigation = useNavigation();
  const { userId } = useMembership();
  const discardsAny = useCan('draft.discardAny');
  const publish = useApiWrite('publishGrowthBook');
  const unpublish = useApiWrite('unpublishGrowthBook');
  const deletion = useDeletion('deleteGrowthBook');
  const recent = useStillDeletable(createdAt);

  const hide = async () => {
    const sure = await confirm({
      title: 'Unpublish this book?',
      message: 'The family will not see it until you publish it again.',
      confirmLabel: 'Unpublish',
    });
    if (sure) announce(await unpublish.run({ id }), 'Hidden from the family');
  };

  if (status === 'published') {
    return <Button title="Unpublish" variant="secondary" loading={unpublish.busy} onPress={hide} />;
  }
  return (
    <ButtonRow>
      {(discardsAny || (authorId === userId && recent)) && (
        <Button
          title="Discard"
          variant="danger"
          loading={deletion.busy}
          onPress={async () => (await deletion.run(id)) && navigation.goBack()}
        />
      )}
      <Button
        title="Publish"
        disabled={items.every(page => page.removed)}
        loading={publish.busy}
        onPress={async () => announce(await publish.run({ id }), 'Published to the family')}
      />
    </ButtonRow>
  );
};
