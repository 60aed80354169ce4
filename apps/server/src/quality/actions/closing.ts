import { LIMITS, wrongState } from '@sprout/core';

import { UNSETTLED } from './outcomes';
import type { ActionRow } from './store';
import { fromJson, toJson } from '../../db/tables/common';
import { instantOf, nextSeq, todayAt, type Context } from '../../kernel/context';

export const OPEN = {
  status: 'open',
  doneAt: null,
  doneBy: null,
  doneOn: null,
  doneSeq: null,
  ...UNSETTLED,
} as const;

export interface Proof {
  note?: string | null | undefined;
  photoUrls?: string[] | undefined;
}

/** What is sent takes the place of what is stored, so that sending nothing removes it. */
export const replaceProof = (row: ActionRow, { note, photoUrls }: Proof): Partial<ActionRow> => ({
  note: note === undefined ? row.note : note || null,
  photoUrls: photoUrls ? toJson([...new Set(photoUrls)]) : row.photoUrls,
});

/** Two people closed one item, and both proofs are kept. */
function addProof(ctx: Context, row: ActionRow, proof: Proof): Partial<ActionRow> {
  const sent = proof.note ?? '';
  const added = row.doneBy === ctx.caller.userId ? sent : `A colleague added: ${sent}`;
  const isNew = sent !== '' && !row.note?.includes(sent);
  const note = !isNew ? row.note : row.note === null ? sent : `${row.note}\n\n${added}`;
  const photoUrls = [...new Set([...fromJson(row.photoUrls), ...(proof.photoUrls ?? [])])];
  if (photoUrls.length > LIMITS.photos || [...(note ?? '')].length > LIMITS.note)
    throw wrongState(
      `Somebody has closed this already, and both proofs do not fit. It can hold ${LIMITS.photos} photos and ${LIMITS.note.toLocaleString('en')} characters`
    );
  return { note, photoUrls: toJson(photoUrls) };
}

/** The changes that mark an item done. */
export const closingOf = (ctx: Context, row: ActionRow, proof: Proof): Partial<ActionRow> =>
  row.status === 'done'
    ? addProof(ctx, row, proof)
    : {
        status: 'done',
        doneAt: instantOf(ctx),
        doneBy: ctx.caller.userId,
        doneOn: todayAt(ctx, row.kindergartenId),
        doneSeq: nextSeq(ctx),
        ...replaceProof(row, proof),
      };
