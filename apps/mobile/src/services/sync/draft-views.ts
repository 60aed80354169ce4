import { create } from 'zustand';

import { activeMembershipOf, useSession } from '@/store/session';
import type { Assessment, QualityRecord } from '@sprout/core';

import { type Draft, draftKey, type DraftTarget, type ScoredDraft } from './queue/draft';
import { contentOf, type FormContent, storedContent } from './queue/view';

// What screens see of a record: the cache's copy with its draft laid over it.

export type ServerRecord = Assessment | QualityRecord;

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

export interface DraftsState {
  /** The account's drafts by their keys, oldest first. The running queue writes these. */
  held: ReadonlyMap<string, { draft: Draft; save: DraftStatus['save'] }>;
  /** The keys of stored drafts that are damaged, or come from a newer app. */
  unreadable: string[];
  /** The cache's copies of the records, by the keys that their drafts would have. */
  records: ReadonlyMap<string, ServerRecord>;
}

export const useDrafts = create<DraftsState>(() => ({
  held: new Map(),
  unreadable: [],
  records: new Map(),
}));

const lastViews = new WeakMap<DraftTarget, DraftView>();

/** The same object for as long as the record and its draft stay the same. */
export function viewOf(target: DraftTarget): DraftView {
  const { held, records } = useDrafts.getState();
  const key = draftKey(target);
  const record = records.get(key) ?? null;
  const { draft: found, save = 'saved' } = held.get(key) ?? {};
  const draft = found?.kind === 'scored' ? found : null;

  const last = lastViews.get(target);
  const unchanged = last?.record === record && last.draft === draft;
  if (unchanged && last.status.save === save) return last;

  const submitted = record?.status === 'submitted';
  const { entries, fields } = unchanged
    ? last
    : contentOf(storedContent(record), submitted ? null : draft);
  const status: DraftStatus = {
    save,
    submit: draft?.finished ? 'queued' : submitted ? 'done' : 'none',
    reportId: record && 'reportId' in record ? record.reportId : null,
    started: record !== null || draft !== null,
  };
  const view = { entries, fields, record, draft, status };
  lastViews.set(target, view);
  return view;
}

/** The account's drafts in every kindergarten, oldest first. */
export const allDrafts = (): Draft[] =>
  Array.from(useDrafts.getState().held.values(), ({ draft }) => draft);

/** Those begun under the active membership. */
export function ownDrafts(): Draft[] {
  const membership = activeMembershipOf(useSession.getState());
  return allDrafts().filter(
    ({ kindergartenId, role }) =>
      kindergartenId === membership?.kindergartenId && role === membership.role
  );
}
