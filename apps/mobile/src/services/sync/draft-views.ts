import { replaceEqualDeep } from '@tanstack/react-query';

import { activeMembershipOf, useSession } from '@/store/session';
import { type Entries, entriesOf } from '@sprout/core';

import { scopeOf } from './cache/keys';
import {
  type Draft,
  draftKey,
  type DraftTarget,
  needsAttention,
  type ScoredDraft,
} from './queue/draft';
import { contentOf, type FormContent } from './queue/view';
import { isHeldUp, runningQueue } from './running-queue';
import { serverCopyOf, type ServerRecord } from './server-copy';
import { currentViews, viewChanged } from './view-changes';

// What screens see of a record: the cache's copy with its draft laid over it.

export interface DraftStatus {
  /** `onDevice`: stored, and waiting for the server. `notStored`: so far only in memory. */
  save: 'saved' | 'saving' | 'onDevice' | 'notStored' | 'attention';
  submit: 'none' | 'queued' | 'done';
  reportId: string | null;
  /** There is something to discard, on the device or on the server. */
  started: boolean;
}

export interface DraftView extends FormContent {
  status: DraftStatus;
  record: ServerRecord | null;
  draft: ScoredDraft | null;
}

const views = new Map<string, DraftView>();
const keys = new WeakMap<DraftTarget, string>();
const serverEntries = new WeakMap<ServerRecord['scores'], Entries>();

useSession.subscribe(() => {
  views.clear();
  viewChanged(null);
});

function serverContentOf(record: ServerRecord | null): FormContent {
  if (!record) return { entries: new Map(), comment: '' };
  const entries = serverEntries.get(record.scores) ?? entriesOf(record.scores);
  serverEntries.set(record.scores, entries);
  return { entries, comment: 'comment' in record ? record.comment : '' };
}

function saveStateOf(key: string, draft: Draft | null): DraftStatus['save'] {
  if (!draft) return 'saved';
  const storage = runningQueue()?.store.stateOf(key);
  if (storage === 'failed') return 'notStored';
  if (needsAttention(draft)) return 'attention';
  return storage === 'stored' && isHeldUp(key) ? 'onDevice' : 'saving';
}

function freshView(key: string, target: DraftTarget, previous?: DraftView): DraftView {
  const record = serverCopyOf(scopeOf(useSession.getState()), target);
  const found = runningQueue()?.store.get(key);
  const draft = found?.kind === 'scored' ? found : null;
  const submitted = record?.status === 'submitted';
  const status: DraftStatus = {
    save: saveStateOf(key, draft),
    submit: draft?.finished ? 'queued' : submitted ? 'done' : 'none',
    reportId: record && 'reportId' in record ? record.reportId : null,
    started: record !== null || draft !== null,
  };
  const { entries, comment } =
    previous?.record === record && previous.draft === draft
      ? previous
      : contentOf(serverContentOf(record), submitted ? null : draft, previous?.entries);
  return { entries, comment, record, draft, status: replaceEqualDeep(previous?.status, status) };
}

/** Worked out once per change, however many rows ask. */
export function viewOf(target: DraftTarget): DraftView {
  let key = keys.get(target);
  if (key === undefined) keys.set(target, (key = draftKey(target)));
  const known = views.get(key);
  if (known && currentViews.has(key)) return known;
  const view = freshView(key, target, known);
  views.set(key, view);
  currentViews.add(key);
  return view;
}

/** The drafts begun under the active membership, oldest first. */
export function ownDrafts(): Draft[] {
  const membership = activeMembershipOf(useSession.getState());
  return (runningQueue()?.store.list() ?? []).filter(
    ({ kindergartenId, role }) =>
      kindergartenId === membership?.kindergartenId && role === membership.role
  );
}
