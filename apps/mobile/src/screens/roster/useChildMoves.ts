import { useApiWrite } from '@/hooks/useApiWrite';
import { api } from '@/services/api';
import { confirm } from '@/store/overlays';
import { announce, announceFailure } from '@/utils/announce';

import { childCount } from './captions';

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
        'They leave the class list and its due tasks. Their families keep the records, and get no more notices for the class. You can restore them.',
      confirmLabel: 'Archive',
    });

  const askToMerge = async (classId: string) => {
    const target = await api.getClass({ id: classId });
    return (
      target.childCount === 0 ||
      confirm({
        title: `Move ${who} to ${target.name}?`,
        message: `It has ${childCount(target.childCount)} already, and they will all be one class. Records and families move with the children.`,
        confirmLabel: 'Move',
      })
    );
  };

  return {
    busy,
    moveTo: async classId =>
      (await askToMerge(classId).catch(announceFailure)) === true &&
      announce(await run({ childIds, classId }), `Moved ${who}`),
    setArchived: async archived =>
      (!archived || (await askToArchive())) &&
      announce(await run({ childIds, archived }), `${archived ? 'Archived' : 'Restored'} ${who}`),
  };
};
