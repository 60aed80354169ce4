import { useApiWrite } from '@/hooks/useApiWrite';
import { confirm } from '@/store/overlays';
import { announce } from '@/utils/announce';

interface ChildMoves {
  busy: boolean;
  /** Each answers whether it was done. */
  moveTo: (classId: string) => Promise<boolean>;
  setArchived: (archived: boolean) => Promise<boolean>;
}

/** Moves, archives or restores children. `who` names them in the question and the answer. */
export const useChildMoves = (childIds: string[], who: string): ChildMoves => {
  const { run, busy } = useApiWrite('updateChildren');

  const askToArchive = () =>
    confirm({
      title: `Archive ${who}?`,
      message:
        'They leave the class list and its due tasks. Their families keep the records, and you can restore them.',
      confirmLabel: 'Archive',
    });

  return {
    busy,
    moveTo: async classId => announce(await run({ childIds, classId }), `Moved ${who}`),
    setArchived: async archived =>
      (!archived || (await askToArchive())) &&
      announce(await run({ childIds, archived }), `${archived ? 'Archived' : 'Restored'} ${who}`),
  };
};
