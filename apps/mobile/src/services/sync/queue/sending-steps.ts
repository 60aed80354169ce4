import { isEmpty, joinChanges, NO_CHANGES, splitRequest, withoutSpot } from './changes';
import { type Conflict, type DraftChange, isSendable, type Refusal } from './draft';
import { localPhotosOf, photosOf, swapPhoto, withLocalPhotos } from './draft-photos';
import { carriedOn, unlessDone } from './user-steps';

// What sending does to a draft. Another tab may have got there first, so each step checks its ground.

export const photoUploaded =
  (photo: string, url: string): DraftChange =>
  draft =>
    draft && localPhotosOf(draft).includes(photo)
      ? { ...swapPhoto(draft, photo, url), uploads: { ...draft.uploads, [url]: photo } }
      : draft;

export const photoRefused =
  (photo: string, refusal: Refusal): DraftChange =>
  draft =>
    draft && !draft.frozen && localPhotosOf(draft).includes(photo)
      ? withLocalPhotos({ ...draft, refusal: { ...refusal, photo } })
      : draft;

/** Fixes the next request under `key`, once the photos are up. */
export const frozenUnder =
  (key: string): DraftChange =>
  draft => {
    if (!draft || draft.frozen || !isSendable(draft) || localPhotosOf(draft).length > 0)
      return draft;
    if (draft.kind === 'observation') return { ...draft, frozen: { key } };

    const { serverId, target, pending } = draft;
    // Creating a quality record that exists already changes nothing, so no score travels with it.
    if (serverId === null && target.kind === 'quality') {
      return { ...draft, frozen: { key, step: 'create', changes: NO_CHANGES } };
    }
    if (serverId !== null && isEmpty(pending)) {
      return draft.finished
        ? { ...draft, frozen: { key, step: 'submit', changes: pending } }
        : null;
    }
    const [changes, rest] = splitRequest(pending);
    const step = serverId === null ? 'create' : 'update';
    return { ...draft, frozen: { key, step, changes }, pending: rest };
  };

export interface Acceptance {
  serverId: string;
  conflicts: Conflict[];
}

export const accepted =
  (key: string, answer: Acceptance): DraftChange =>
  draft => {
    if (draft?.frozen?.key !== key) return draft;
    if (draft.kind === 'observation') return null;

    const unattached = photosOf(draft);
    return unlessDone({
      ...draft,
      uploads: Object.fromEntries(
        Object.entries(draft.uploads).filter(([url]) => unattached.includes(url))
      ),
      serverId: answer.serverId,
      finished: draft.finished && draft.frozen.step !== 'submit',
      frozen: null,
      pending: answer.conflicts.reduce(withoutSpot, draft.pending),
      conflicts: [...draft.conflicts, ...carriedOn(answer.conflicts, draft.pending)],
    });
  };

/** The refused request's content goes back among the pending changes. */
export const refused =
  (key: string, refusal: Refusal): DraftChange =>
  draft => {
    if (draft?.frozen?.key !== key) return draft;
    if (draft.kind === 'observation') return withLocalPhotos({ ...draft, frozen: null, refusal });
    return withLocalPhotos({
      ...draft,
      finished: draft.finished && refusal.code !== 'incomplete' && refusal.code !== 'unseen',
      frozen: null,
      pending: joinChanges(draft.frozen.changes, draft.pending),
      refusal,
    });
  };
