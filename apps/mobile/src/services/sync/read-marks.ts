import { z } from 'zod';
import { create } from 'zustand';

import { apiFor, asApiError, call } from '@/services/api';
import { isFinal } from '@/services/api/errors';
import { accountOf, activeMembershipOf, useSession } from '@/store/session';
import { takingTurns } from '@/utils/in-turn';
import { parseStored } from '@/utils/stored-text';
import {
  type InputOf,
  type OperationName,
  operationNames,
  outdatedBy,
  roleField,
} from '@sprout/core';

import { refreshQueries } from './query-client';
import { queueStorage } from './queue-storage';

// What was read with no signal is remembered on the device, until the server has been told.

const PREFIX = 'sprout.read.';

const markSchema = z.object({ write: z.enum(operationNames), id: z.string(), role: roleField });
type Mark = z.infer<typeof markSchema>;

type MarkingWrite = Extract<OperationName, `mark${string}Read`>;

const useWaiting = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The ids of what the user has read, and the server may not know of yet. */
export const useReadMarks = (): string[] => useWaiting(state => state.ids);

const inTurn = takingTurns();

async function changeMarks(account: string, change: (marks: Mark[]) => Mark[]): Promise<Mark[]> {
  let marks: Mark[] = [];
  await queueStorage.update(PREFIX + account, text => {
    marks = change(parseStored(z.array(markSchema), text) ?? []);
    return marks.length > 0 ? JSON.stringify(marks) : null;
  });
  if (account === accountOf(useSession.getState()))
    useWaiting.setState({ ids: marks.map(({ id }) => id) });
  return marks;
}

/** Sends the signed-in account's marks. One that fails for now waits for the next reconnect. */
export const sendReadMarks = (): Promise<void> =>
  inTurn(async () => {
    const session = useSession.getState();
    const { server, token } = session;
    const account = accountOf(session);
    if (account === null) return useWaiting.setState({ ids: [] });

    for (const { write, id, role } of await changeMarks(account, marks => marks)) {
      const api = apiFor(() => ({ server, token, role }));
      const failure = await call(api, write, { id } as InputOf<MarkingWrite>).then(
        () => null,
        asApiError
      );
      if (failure && !isFinal(failure)) return;
      // The mark stands in for the answers until they have been reloaded.
      await refreshQueries(outdatedBy(write));
      await changeMarks(account, marks => marks.filter(mark => mark.id !== id));
    }
  }).catch(console.warn);

export async function markRead(write: MarkingWrite, { id }: { id: string }): Promise<void> {
  const session = useSession.getState();
  const [account, membership] = [accountOf(session), activeMembershipOf(session)];
  if (account === null || !membership) return;
  const mark = { write, id, role: membership.role };
  await changeMarks(account, marks => [...marks.filter(other => other.id !== id), mark]).catch(
    console.warn
  );
  await sendReadMarks();
}
