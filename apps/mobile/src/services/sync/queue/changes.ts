import {
  type Entry,
  type EntryEdit,
  LIMITS,
  type Mark,
  noteField,
  RECORD_FIELDS,
} from '@sprout/core';

import type { Changes, Spot, Value } from './draft';
import { byteLength } from '../../../utils/stored-text';

export const NO_CHANGES: Changes = { edits: [] };

export const isEmpty = (changes: Changes): boolean =>
  changes.edits.length === 0 && RECORD_FIELDS.every(name => !changes[name]);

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
  const joined = { ...earlier, edits };
  for (const name of RECORD_FIELDS) {
    const change = later[name];
    if (change) joined[name] = { to: change.to, was: (earlier[name] ?? change).was };
  }
  return joined;
}

/** As many edits as one request can carry, and the rest. */
export function splitRequest({ edits, ...fields }: Changes): [Changes, Changes] {
  let room = LIMITS.jsonBytes / 2;
  const beyond = edits.findIndex(edit => (room -= byteLength(JSON.stringify(edit))) < 0);
  const count = Math.min(beyond === -1 ? edits.length : Math.max(beyond, 1), LIMITS.formItems);
  return [{ edits: edits.slice(0, count), ...fields }, { edits: edits.slice(count) }];
}

const PART_OF = { score: 'mark', note: 'note' } as const;

export const isSameSpot = (a: Spot, b: Spot): boolean => a.id === b.id && a.field === b.field;

/** The change of one value. */
export function changeAt({ id, field }: Spot, to: Value, was: Value): Changes {
  if (id === null) return { edits: [], [field]: { to, was } };
  const part = (value: Value): Partial<Entry> =>
    field === 'score' ? { mark: value as Mark } : { note: String(value ?? '') };
  return { edits: [{ id, to: part(to), was: part(was) }] };
}

/** The value that `changes` gives to a spot, or the one that it replaces there, if any. */
export function valueFor(
  changes: Changes,
  { id, field }: Spot,
  side: 'to' | 'was' = 'to'
): Value | undefined {
  if (field !== 'score' && field !== 'note') return changes[field]?.[side];
  return changes.edits.find(edit => edit.id === id)?.[side][PART_OF[field]];
}

export function withoutSpot(changes: Changes, { id, field }: Spot): Changes {
  if (field !== 'score' && field !== 'note') return { ...changes, [field]: undefined };
  const edits = changes.edits.flatMap(edit => {
    if (edit.id !== id) return [edit];
    const [to, was] = [{ ...edit.to }, { ...edit.was }];
    delete to[PART_OF[field]];
    delete was[PART_OF[field]];
    return Object.keys(to).length > 0 ? [{ id, to, was }] : [];
  });
  return { ...changes, edits };
}

const isOverlong = (value: unknown): boolean =>
  typeof value === 'string' && value.length > LIMITS.note && !noteField.safeParse(value).success;

/** A text that the server would refuse. The draft keeps it, and waits until it is shortened. */
export function overlongText(changes: Changes): Spot | undefined {
  const field = RECORD_FIELDS.find(name => isOverlong(changes[name]?.to));
  if (field) return { id: null, field };
  const edit = changes.edits.find(({ to }) => isOverlong(to.note));
  return edit && { id: edit.id, field: 'note' };
}
