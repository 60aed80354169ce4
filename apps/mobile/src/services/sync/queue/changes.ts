import { type Entry, type EntryEdit, LIMITS, type Mark } from '@sprout/core';

import type { Changes, Conflict } from './draft';
import { byteLength } from '../../../utils/stored-text';

export const NO_CHANGES: Changes = { edits: [] };

export const isEmpty = ({ edits, comment }: Changes): boolean => edits.length === 0 && !comment;

const without = (photos: readonly string[] = [], others: readonly string[] = []): string[] =>
  photos.filter(photo => !others.includes(photo));

/** The edit that turns what a line shows into `wanted`; null if it shows that already. */
export function editFor(id: string, shown: Entry, wanted: Partial<Entry>): EntryEdit | null {
  const edit: EntryEdit = { id, to: {}, was: {} };
  const { mark = shown.mark, note = shown.note, photoUrls = shown.photoUrls } = wanted;
  if (mark !== shown.mark) [edit.to.mark, edit.was.mark] = [mark, shown.mark];
  if (note !== shown.note) [edit.to.note, edit.was.note] = [note, shown.note];
  const added = without(photoUrls, shown.photoUrls);
  const removed = without(shown.photoUrls, photoUrls);
  if (added.length + removed.length > 0) [edit.to.photoUrls, edit.was.photoUrls] = [added, removed];
  return Object.keys(edit.to).length > 0 ? edit : null;
}

/** The later value, still replacing what the earlier edit replaced. */
function joinEdits(earlier: EntryEdit, later: EntryEdit): EntryEdit {
  const to = { ...earlier.to, ...later.to };
  const was = { ...later.was, ...earlier.was };
  if (earlier.to.photoUrls && later.to.photoUrls) {
    const added = without(earlier.to.photoUrls, later.was.photoUrls);
    const removed = without(earlier.was.photoUrls, later.to.photoUrls);
    to.photoUrls = [...added, ...without(later.to.photoUrls, earlier.was.photoUrls)];
    was.photoUrls = [...removed, ...without(later.was.photoUrls, earlier.to.photoUrls)];
  }
  return { id: earlier.id, to, was };
}

export function joinChanges(earlier: Changes, later: Changes): Changes {
  const edits = [...earlier.edits];
  for (const edit of later.edits) {
    const place = edits.findIndex(({ id }) => id === edit.id);
    const before = edits[place];
    if (before) edits[place] = joinEdits(before, edit);
    else edits.push(edit);
  }
  const comment = later.comment && {
    ...later.comment,
    was: (earlier.comment ?? later.comment).was,
  };
  return { edits, comment: comment ?? earlier.comment };
}

/** As many edits as one request can carry, and the rest. */
export function splitRequest({ edits, comment }: Changes): [Changes, Changes] {
  let room = LIMITS.jsonBytes / 2;
  const beyond = edits.findIndex(edit => (room -= byteLength(JSON.stringify(edit))) < 0);
  const count = Math.min(beyond === -1 ? edits.length : Math.max(beyond, 1), LIMITS.formItems);
  return [{ edits: edits.slice(0, count), comment }, { edits: edits.slice(count) }];
}

const PART_OF = { score: 'mark', note: 'note' } as const;

/** The value that `changes` gives to a conflict's field, if any. */
export function valueFor(changes: Changes, { id, field }: Conflict): Conflict['sent'] | undefined {
  if (field !== 'score' && field !== 'note') return changes.comment?.to;
  return changes.edits.find(edit => edit.id === id)?.to[PART_OF[field]];
}

export function withoutField(changes: Changes, { id, field }: Conflict): Changes {
  if (field !== 'score' && field !== 'note') return { edits: changes.edits };
  const edits = changes.edits.flatMap(edit => {
    if (edit.id !== id) return [edit];
    const [to, was] = [{ ...edit.to }, { ...edit.was }];
    delete to[PART_OF[field]];
    delete was[PART_OF[field]];
    return Object.keys(to).length > 0 ? [{ id, to, was }] : [];
  });
  return { ...changes, edits };
}

/** The change that puts one's own value in place of the other person's. */
export function overriding({ id, field, stored, sent }: Conflict): Changes {
  if (id === null)
    return { edits: [], comment: { to: String(sent ?? ''), was: String(stored ?? '') } };
  const part = (value: Conflict['sent']): Partial<Entry> =>
    field === 'score' ? { mark: value as Mark } : { note: String(value ?? '') };
  return { edits: [{ id, to: part(sent), was: part(stored) }] };
}
