import { isSameValue, plusMonths } from '@sprout/core';

import {
  changeAt,
  isEmpty,
  isSameSpot,
  joinChanges,
  NO_CHANGES,
  valueFor,
  withoutSpot,
} from './changes';
import type {
  Changes,
  Conflict,
  Draft,
  DraftChange,
  DraftTarget,
  ObservationContent,
  ObservationTarget,
  Origin,
  Refusal,
  ScoredDraft,
  SeenContent,
} from './draft';
import { swapPhoto } from './draft-photos';
import { asSeen, laidOver, seenContent } from './view';

// What a user can do to a draft.

/** A scored draft lasts only while it holds something that the server does not. */
export function unlessDone(draft: ScoredDraft): ScoredDraft | null {
  const { frozen, finished, refusal, conflicts, pending } = draft;
  return frozen || finished || refusal || conflicts.length > 0 || !isEmpty(pending) ? draft : null;
}

export interface ScoredStart {
  target: DraftTarget;
  origin: Origin;
  serverId: string | null;
}

/** Refusals that the user answers by going on with the form. */
const MENDABLE = ['incomplete', 'bad_input'];

function resumed(draft: Draft | null, { target, origin, serverId }: ScoredStart): ScoredDraft {
  if (draft?.kind === 'scored') {
    return MENDABLE.includes(draft.refusal?.code ?? '') ? { ...draft, refusal: null } : draft;
  }
  return {
    kind: 'scored',
    target,
    ...origin,
    finished: false,
    refusal: null,
    uploads: {},
    serverId,
    frozen: null,
    pending: NO_CHANGES,
    conflicts: [],
    completedOn: null,
    seen: null,
  };
}

/** One's own side of each conflict, as later changes have left it. Those that now agree are gone. */
export const carriedOn = (conflicts: Conflict[], later: Changes): Conflict[] =>
  conflicts
    .map(conflict => {
      const sent = valueFor(later, conflict);
      return sent === undefined ? conflict : { ...conflict, sent };
    })
    .filter(({ sent, stored }) => !isSameValue(sent, stored));

/** A tap over the other person's score settles its conflict. Typing carries on one's own side. */
const settles = (changes: Changes, conflict: Conflict): boolean =>
  conflict.field === 'score' &&
  valueFor(changes, conflict) !== undefined &&
  valueFor(changes, conflict, 'was') !== conflict.sent;

export const edited =
  (start: ScoredStart, changes: Changes): DraftChange =>
  stored => {
    const draft = resumed(stored, start);
    const open = carriedOn(
      draft.conflicts.filter(conflict => !settles(changes, conflict)),
      changes
    );
    return unlessDone({
      ...draft,
      conflicts: open,
      pending: joinChanges(draft.pending, open.reduce(withoutSpot, changes)),
    });
  };

/** Somebody replaced a text, which the server had already, while its writer was still at it. */
export const contested =
  (start: ScoredStart, conflict: Conflict): DraftChange =>
  stored => {
    const draft = resumed(stored, start);
    const isHeld =
      draft.conflicts.some(other => isSameSpot(other, conflict)) ||
      [draft.pending, draft.frozen?.changes].some(
        changes => changes && valueFor(changes, conflict) !== undefined
      );
    return isHeld ? stored : { ...draft, conflicts: [...draft.conflicts, conflict] };
  };

export const submitted =
  (start: ScoredStart, today: string, seen: SeenContent): DraftChange =>
  stored => {
    const draft = resumed(stored, start);
    if (draft.frozen?.step === 'submit') return draft;
    // A stopped Submit stays in sight through later edits, until it is dismissed or made again.
    const refusal = draft.refusal?.code === 'unseen' ? null : draft.refusal;
    return { ...draft, finished: true, refusal, completedOn: draft.completedOn ?? today, seen };
  };

/** Too late once the Submit itself may have reached the server. */
export const withdrawn: DraftChange = draft =>
  draft?.kind === 'scored' && draft.frozen?.step !== 'submit'
    ? unlessDone({ ...draft, finished: false, seen: null })
    : draft;

/** A Submit that waits behind the choice now expects the value that was chosen. */
export const settled =
  (chosenFrom: Conflict, keep: 'mine' | 'theirs'): DraftChange =>
  draft => {
    if (draft?.kind !== 'scored') return draft;
    const { stored, sent } = chosenFrom;
    const conflict = draft.conflicts.find(other => isSameSpot(other, chosenFrom));
    // Another tab may have settled it, or met a newer one than the user chose between.
    if (!conflict || !isSameValue([conflict.stored, conflict.sent], [stored, sent])) return draft;
    const choice = changeAt(conflict, keep === 'mine' ? sent : stored, stored);
    const { seen } = draft;
    return unlessDone({
      ...draft,
      conflicts: draft.conflicts.filter(other => other !== conflict),
      pending: keep === 'mine' ? joinChanges(draft.pending, choice) : draft.pending,
      seen: seen && asSeen(laidOver(seenContent(seen), choice), seen.reopenings),
    });
  };

/** False of a day that a wrong clock gave, before the app had heard the server's. */
const isBelievable = (day: string, today: string): boolean =>
  day <= today && day >= plusMonths(today, -12);

/** Goes on without a photo that was refused, and starts anew a record that has been deleted. */
export const retried =
  (today: string): DraftChange =>
  refused => {
    if (!refused?.refusal) return refused;
    const { code, photo } = refused.refusal;
    const draft = { ...(photo ? swapPhoto(refused, photo, null) : refused), refusal: null };
    if (draft.kind === 'observation') return draft;
    return unlessDone({
      ...draft,
      serverId: code === 'not_found' && !photo ? null : draft.serverId,
      completedOn:
        draft.completedOn && (isBelievable(draft.completedOn, today) ? draft.completedOn : today),
    });
  };

export const discarded: DraftChange = () => null;

export const blankObservation = (today: string): ObservationContent => ({
  text: '',
  observedOn: today,
  photoUrls: [],
  indicatorIds: [],
  otherChildIds: [],
  sharedWithFamily: false,
});

/** After Save an observation changes no more, unless the server has refused it. */
export const observed =
  (
    start: { target: ObservationTarget; origin: Origin; today: string },
    part: Partial<ObservationContent>
  ): DraftChange =>
  draft => {
    if (draft && (draft.kind !== 'observation' || (draft.finished && !draft.refusal))) return draft;
    const blank = blankObservation(start.today);
    const content = { ...blank, ...draft?.content, ...part };
    if (JSON.stringify(content) === JSON.stringify(blank)) return null;
    const begun = { kind: 'observation' as const, ...start.origin, ...draft, target: start.target };
    return { ...begun, finished: false, refusal: null, uploads: {}, frozen: null, content };
  };

/** Puts an unsaved observation under Needs attention, once its child is out of reach. */
export const stranded =
  (refusal: Refusal): DraftChange =>
  draft =>
    draft && !draft.finished ? { ...draft, refusal } : draft;

export const saved: DraftChange = draft => draft && { ...draft, finished: true, refusal: null };
