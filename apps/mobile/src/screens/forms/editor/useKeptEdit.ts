import { useCallback, useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { queueStorage } from '@/services/sync/queue-storage';
import { accountOf, useMembership, useSession } from '@/store/session';
import { parseStored } from '@/utils/stored-text';
import { formItemSchema } from '@sprout/core';

import { detailsSchema } from './details';

const editSchema = z.object({
  /** A new form's, so that a save whose answer was lost is not made twice. */
  id: z.string().optional(),
  /** What it was begun on, so that a colleague's later changes are told from its own. */
  version: z.number().optional(),
  opened: detailsSchema.optional(),
  // An edit that an earlier release kept lacks the later fields.
  details: detailsSchema.extend({ name: z.string() }).partial({ areaIds: true, visitEvery: true }),
  groups: z.array(z.object({ id: z.string(), name: z.string(), items: z.array(formItemSchema) })),
});

type Edit = z.infer<typeof editSchema>;

export interface KeptEdit {
  /** What was unsaved when the app was last closed. */
  found: Edit | null;
  keep: (edit: Edit | null) => void;
  /** Removes the edit, and keeps no later one: the editor is closing. */
  close: () => void;
  startOver: () => void;
}

/** The device's copy of the unsaved changes to one form. Undefined until it has been read. */
export function useKeptEdit(subject: string): KeptEdit | undefined {
  const { kindergartenId } = useMembership();
  const [account] = useState(() => accountOf(useSession.getState()));
  const key = `sprout.editor.${account}/${kindergartenId}/${subject}/`;
  const [found, setFound] = useState<Edit | null>();
  const closed = useRef(false);

  useEffect(() => {
    queueStorage.read(key).then(
      ([pair]) => setFound(parseStored(editSchema, pair?.[1] ?? null)),
      () => setFound(null)
    );
  }, [key]);

  const keep = useCallback(
    (edit: Edit | null) => {
      if (closed.current) return;
      queueStorage.update(key, () => edit && JSON.stringify(edit)).catch(console.warn);
    },
    [key]
  );

  const close = () => {
    keep(null);
    closed.current = true;
  };

  return found === undefined ? undefined : { found, keep, close, startOver: () => setFound(null) };
}
