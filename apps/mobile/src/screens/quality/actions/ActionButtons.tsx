import type { ActionGroup } from '@/components/quality/action-groups';
import { Button, IconButton } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useCan } from '@/hooks/useCan';
import { announce } from '@/utils/announce';

import type { ActionTask } from './ActionSheets';

interface ActionButtonsProps {
  group: ActionGroup;
  onTask: (task: ActionTask) => void;
}

/** Fills a row. */
export const ActionButtons = ({ group, onTask }: ActionButtonsProps) => {
  const manages = useCan('quality.manage');
  const update = useApiWrite('updateActionItem');
  const { id, items, latest, title } = group;
  const subject = `${title}, ${latest.className}`;
  const closeTitle =
    items.length === 1 ? 'Mark done' : `Mark ${items.length === 2 ? 'both' : 'all'} done`;
  const look = { variant: 'secondary', compact: true, className: 'max-w-full grow' } as const;

  if (latest.status === 'done') {
    return (
      manages && (
        <Button
          title="Reopen"
          label={`Reopen: ${subject}`}
          {...look}
          loading={update.busy}
          onPress={async () => announce(await update.run({ id, status: 'open' }), 'Reopened')}
        />
      )
    );
  }
  return (
    <>
      <Button
        title={closeTitle}
        label={`${closeTitle}: ${subject}`}
        {...look}
        onPress={() => onTask({ kind: 'close', group })}
      />
      {manages && (
        <IconButton
          icon="create-outline"
          label={`Edit: ${subject}`}
          onPress={() => onTask({ kind: 'edit', group })}
        />
      )}
    </>
  );
};
