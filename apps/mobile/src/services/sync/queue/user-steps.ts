import { isEmpty, joinChanges, NO_CHANGES, overriding, valueFor } from './changes';
import type {
  Changes,
  Conflict,
  Draft,
  DraftChange,
  DraftTarget,
  ObservationContent,
  ObservationTarget,
  Origin,
  ScoredDraft,
} from './draft';
import { swapPhoto } from './draft-photos';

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
  };
}

/** Changing a value that is in conflict settles that conflict. */
export const edited =
  (start: ScoredStart, changes: Changes): DraftChange =>
  stored => {
    const draft = resumed(stored, start);
    const conflicts = draft.conflicts.filter(conflict => valueFor(changes, conflict) === undefined);
    return { ...draft, conflicts, pending: joinChanges(draft.pending, changes) };
  };

export const submitted =
  (start: ScoredStart, today: string): DraftChange =>
  stored => {
    const draft = resumed(stored, start);
    return { ...draft, finished: true, completedOn: draft.completedOn ?? today };
  };

/** Too late once the Submit itself may have reached the server. */
export const withdrawn: DraftChange = draft =>
  draft?.kind === 'scored' && draft.frozen?.step !== 'submit'
    ? unlessDone({ ...draft, finished: false })
    : draft;

export const settled =
  ({ id, field, stored, sent }: Conflict, keep: 'mine' | 'theirs'): DraftChange =>
  draft => {
    if (draft?.kind !== 'scored') return draft;
    const conflict = draft.conflicts.find(other => other.id === id && other.field === field);
    // Another tab may have settled it, or met a newer one than the user chose between.
    if (conflict?.stored !== stored || conflict.sent !== sent) return draft;
    return unlessDone({
      ...draft,
      conflicts: draft.conflicts.filter(other => other !== conflict),
      pending: keep === 'mine' ? joinChanges(draft.pending, overriding(conflict)) : draft.pending,
    });
  };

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
      // A clock that ran ahead gave a day that the server will not take.
      completedOn: draft.completedOn && draft.completedOn > today ? today : draft.completedOn,
    });
  };

export const discarded: DraftChange = () => null;

export const blankObservation = (today: string): ObservationContent => ({
  text: '',
  observedOn: today,
  photoUrls: [],
  indicatorIds: [],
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
    const content = { ...(draft?.content ?? blank), ...part };
    if (JSON.stringify(content) === JSON.stringify(blank)) return null;
    const begun = draft ?? { kind: 'observation', target: start.target, ...start.origin };
    return { ...begun, finished: false, refusal: null, uploads: {}, frozen: null, content };
  };

export const saved: DraftChange = draft => draft && { ...draft, finished: true, refusal: null };
