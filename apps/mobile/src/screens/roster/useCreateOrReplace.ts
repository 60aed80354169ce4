import { useRef } from 'react';

import { useApiTask, type WriteOutcome, type WriteState } from '@/hooks/useApiTask';
import { newId } from '@/utils/ids';
import type { InputOf, OutputOf } from '@sprout/core';

const REMOVERS = {
  createInvite: 'revokeInvite',
  createGuardianship: 'deleteGuardianship',
} as const;

interface CreateOrReplace<N extends keyof typeof REMOVERS> extends WriteState {
  run: (
    input: InputOf<N>,
    isWanted: (stored: OutputOf<N>) => boolean
  ) => Promise<WriteOutcome<OutputOf<N>>>;
}

/**
 * Creates a record that cannot be edited into another. If an unanswered try stored one for
 * somebody else, that one is removed, so a retry leaves only what was chosen last.
 */
export function useCreateOrReplace<N extends keyof typeof REMOVERS>(create: N): CreateOrReplace<N> {
  const { perform, ...state } = useApiTask();
  const id = useRef<string>(null);

  return {
    ...state,
    run: (input, isWanted) =>
      perform(async send => {
        let stored = await send(create, { ...input, id: (id.current ??= newId()) });
        if (!isWanted(stored)) {
          await send(REMOVERS[create as keyof typeof REMOVERS], { id: id.current });
          stored = await send(create, { ...input, id: (id.current = newId()) });
        }
        id.current = null;
        return stored;
      }),
  };
}
