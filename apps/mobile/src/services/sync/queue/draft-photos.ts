import type { Draft } from './draft';
import { isLocalPhoto } from '../../photos/local-photo';

/** The photos that must be uploaded before the draft's next request. */
export function localPhotosOf(draft: Draft): string[] {
  const photos =
    draft.kind === 'observation'
      ? draft.content.photoUrls
      : draft.pending.edits.flatMap(edit => edit.to.photoUrls ?? []);
  return photos.filter(isLocalPhoto);
}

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
  return { ...draft, pending: { ...draft.pending, edits } };
}
