import {
  EMPTY_ENTRY,
  type Entries,
  entriesOf,
  fieldsOf,
  isSameValue,
  mergeEntries,
  RECORD_FIELDS,
  type RecordFields,
  type ScoredRecord,
} from '@sprout/core';

import { changeAt } from './changes';
import type { Changes, ScoredDraft, SeenContent, Spot, Value } from './draft';

/** What a form shows. */
export interface FormContent {
  entries: Entries;
  fields: RecordFields;
}

export const storedContent = (record: ScoredRecord | null): FormContent => ({
  entries: entriesOf(record?.scores ?? []),
  fields: fieldsOf(record ?? {}),
});

export const seenContent = ({ entries, fields }: SeenContent): FormContent => ({
  entries: new Map(entries),
  fields,
});

export const asSeen = ({ entries, fields }: FormContent, reopenings: number): SeenContent => ({
  entries: [...entries],
  fields,
  reopenings,
});

/** Applies changes whatever they replace: only the server can say that somebody else's value stays. */
export function laidOver({ entries, fields }: FormContent, changes: Changes): FormContent {
  const edits = changes.edits.map(({ id, to, was }) => ({
    id,
    to,
    was: { photoUrls: was.photoUrls },
  }));
  return {
    entries: edits.length > 0 ? mergeEntries(entries, edits).entries : entries,
    fields: RECORD_FIELDS.reduce(
      (all, name) => (changes[name] ? { ...all, [name]: changes[name].to } : all),
      fields
    ),
  };
}

/**
 * The server's content with the draft laid over it. A score in conflict shows the other person's,
 * and a tap settles it. Anything else may be half typed, so it stays until its writer has chosen.
 */
export function contentOf(server: FormContent, draft: ScoredDraft | null): FormContent {
  if (!draft) return server;
  const contested = draft.conflicts
    .filter(({ field }) => field !== 'score')
    .map(conflict => changeAt(conflict, conflict.sent, conflict.stored));
  const frozen = draft.frozen ? [draft.frozen.changes] : [];
  return [...frozen, draft.pending, ...contested].reduce(laidOver, server);
}

export function valueAt({ entries, fields }: FormContent, { id, field }: Spot): Value {
  if (field !== 'score' && field !== 'note') return fields[field];
  const { mark, note } = entries.get(id ?? '') ?? EMPTY_ENTRY;
  return field === 'score' ? mark : note;
}

export interface Difference {
  id: Spot['id'];
  field: Spot['field'] | 'photos';
  before: Value;
  after: Value;
}

export function differences(before: FormContent, after: FormContent): Difference[] {
  const lineIds = [...new Set([...before.entries.keys(), ...after.entries.keys()])];
  const at = (spot: Spot): Difference => ({
    ...spot,
    before: valueAt(before, spot),
    after: valueAt(after, spot),
  });
  const photosIn = ({ entries }: FormContent, id: string): string[] =>
    [...(entries.get(id)?.photoUrls ?? [])].sort();

  return [
    ...lineIds.flatMap((id): Difference[] => [
      at({ id, field: 'score' }),
      at({ id, field: 'note' }),
      { id, field: 'photos', before: photosIn(before, id), after: photosIn(after, id) },
    ]),
    ...RECORD_FIELDS.map(field => at({ id: null, field })),
  ].filter(difference => !isSameValue(difference.before, difference.after));
}
