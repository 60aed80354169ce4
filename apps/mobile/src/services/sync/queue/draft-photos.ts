import type { Entry } from '@sprout/core';

import type { Draft } from './draft';
import { isLocalPhoto } from '../../photos/local-photo';

/** The photos that the draft has yet to attach, outside its frozen request. */
export const photosOf = (draft: Draft): string[] =>
  draft.kind === 'observation'
    ? draft.content.photoUrls
    : draft.pending.edits.flatMap(edit => edit.to.photoUrls ?? []);

/** Those that must be uploaded before the draft's next request. */
export const localPhotosOf = (draft: Draft): string[] => photosOf(draft).filter(isLocalPhoto);

/** Puts an upload's address in place of a local photo, or with null leaves the photo out. */
export function swapPhoto(draft: Draft, photo: string, url: string | null): Draft {
  const swap = (photos: readonly string[]): string[] =>
    photos.flatMap(other => (other === photo ? (url ?? []) : other));
  if (draft.kind === 'observation') {
    return { ...draft, content: { ...draft.content, photoUrls: swap(draft.content.photoUrls) } };
  }
  const edits = draft.pending.edits.map(edit =>
    edit.to.photoUrls ? { ...edit, to: { ...edit.to, photoUrls: swap(edit.to.photoUrls) } } : edit
  );
  const seen = draft.seen && {
    ...draft.seen,
    entries: draft.seen.entries.map(([id, entry]): [string, Entry] => [
      id,
      { ...entry, photoUrls: swap(entry.photoUrls) },
    ]),
  };
  return { ...draft, pending: { ...draft.pending, edits }, seen };
}

/** The server clears uploads that stay unattached, so a refused draft goes back to its own photos. */
export const withLocalPhotos = (draft: Draft): Draft =>
  Object.entries(draft.uploads).reduce<Draft>(
    (state, [url, photo]) => swapPhoto(state, url, photo),
    { ...draft, uploads: {} }
  );
