import { api, asApiError } from '@/services/api';
import { toast } from '@/store/overlays';
import { activeMembershipOf, todayOf, useSession } from '@/store/session';
import {
  EMPTY_ENTRY,
  type Entry,
  isSameValue,
  LIMITS,
  outdatedBy,
  type RecordFieldName,
  type RecordFields,
} from '@sprout/core';

import { scopeOf } from './cache/keys';
import { type ServerRecord, viewOf } from './draft-views';
import { refreshQueries } from './query-client';
import { changeAt, editFor, overlongText } from './queue/changes';
import {
  type Changes,
  type Conflict,
  type Draft,
  type DraftChange,
  draftKey,
  type DraftTarget,
  type ObservationContent,
  type ObservationTarget,
  type Origin,
  type Spot,
  type Value,
} from './queue/draft';
import {
  contested,
  discarded,
  edited,
  observed,
  retried,
  saved,
  type ScoredStart,
  settled,
  submitted,
  withdrawn,
} from './queue/user-steps';
import { asSeen, storedContent, valueAt } from './queue/view';
import { runningQueue } from './running-queue';
import { forgetAssessment, putOpenCheck } from './server-copy';

// What screens do to drafts. Each action shows at once, and is stored before anything is sent.

/** Taps within this time share a request. */
const LINGER_MS = 600;

const today = (): string => todayOf(useSession.getState());

function originNow(): Origin | null {
  const membership = activeMembershipOf(useSession.getState());
  if (!membership) return null;
  return {
    kindergartenId: membership.kindergartenId,
    role: membership.role,
    createdAt: Date.now(),
  };
}

/** Answers whether the device has stored the change. */
async function apply(target: Draft['target'], change: DraftChange): Promise<boolean> {
  const queue = runningQueue();
  const key = draftKey(target);
  const stored = queue?.store.change(key, change) ?? false;
  queue?.sender.hurry(key);
  return stored;
}

function startOf(target: DraftTarget): ScoredStart | null {
  const origin = originNow();
  return origin && { target, origin, serverId: viewOf(target).record?.id ?? null };
}

function edit(target: DraftTarget, changes: Changes): void {
  const queue = runningQueue();
  const start = startOf(target);
  if (!queue || !start) return;
  queue.sender.linger(draftKey(target), LINGER_MS);
  void queue.store.change(draftKey(target), edited(start, changes));
}

export function editEntry(target: DraftTarget, lineId: string, wanted: Partial<Entry>): void {
  const change = editFor(lineId, viewOf(target).entries.get(lineId) ?? EMPTY_ENTRY, wanted);
  if (change) edit(target, { edits: [change] });
}

/** `was` is what the user sees there, for a field that holds on to what is being typed. */
export function editValue(
  target: DraftTarget,
  spot: Spot,
  to: Value,
  was = valueAt(viewOf(target), spot)
): void {
  if (!isSameValue(to, was)) edit(target, changeAt(spot, to, was));
}

export const editField = <Name extends RecordFieldName>(
  target: DraftTarget,
  field: Name,
  to: RecordFields[Name]
): void => editValue(target, { id: null, field }, to);

/** Puts a text that is being typed up against the one that has arrived in its place. */
export function contestText(target: DraftTarget, spot: Spot, typed: string): void {
  const start = startOf(target);
  const stored = valueAt(viewOf(target), spot);
  if (start)
    void apply(target, contested(start, { ...spot, reason: 'changed', stored, sent: typed }));
}

/**
 * Queues a Submit of what the form shows, or of `shown` where the user has just read that instead.
 * Answers false, and says why, while a text is too long to go with it.
 */
export function submitDraft(target: DraftTarget, shown?: ServerRecord): boolean {
  const start = startOf(target);
  const view = viewOf(target);
  if (!start) return false;
  if (view.draft && overlongText(view.draft.pending)) {
    toast(
      `Not submitted. Shorten the text to ${LIMITS.note.toLocaleString('en')} characters.`,
      'failed'
    );
    return false;
  }
  const seen = asSeen(shown ? storedContent(shown) : view, (shown ?? view.record)?.reopenings ?? 0);
  void apply(target, submitted(start, today(), seen));
  return true;
}

export const withdrawSubmit = (target: DraftTarget): void => void apply(target, withdrawn);

export const settleConflict = (
  target: DraftTarget,
  conflict: Conflict,
  keep: 'mine' | 'theirs'
): void => void apply(target, settled(conflict, keep));

export const retryDraft = (target: Draft['target']): void => void apply(target, retried(today()));

/** Drops what is unsent, and leaves alone what the server has. */
export const discardUnsent = (target: Draft['target']): Promise<boolean> =>
  apply(target, discarded);

/** Discards the whole draft. Once the server has part of it, that needs a connection. */
export async function discardDraft(target: DraftTarget): Promise<void> {
  const { record, draft } = viewOf(target);
  const id = record?.id ?? draft?.serverId;
  const write = target.kind === 'assessment' ? 'deleteAssessment' : 'deleteQualityRecord';
  if (id) {
    await api[write]({ id }).catch((error: unknown) => {
      if (asApiError(error).code !== 'not_found') throw error;
    });
  }
  const scope = scopeOf(useSession.getState());
  if (target.kind === 'assessment') forgetAssessment(scope, target);
  else if (record && 'kindergartenId' in record)
    putOpenCheck(scope, record.kindergartenId, record.id, null);
  await discardUnsent(target);
  void refreshQueries(outdatedBy(write));
}

export function editObservation(
  target: ObservationTarget,
  part: Partial<ObservationContent>
): void {
  const origin = originNow();
  if (origin) void apply(target, observed({ target, origin, today: today() }, part));
}

export const saveObservation = (target: ObservationTarget): Promise<boolean> =>
  apply(target, saved);
