import type { ScoreConflict } from '../contract/conflicts';

// An assessment's scores and a quality record's are one thing under two sets of names.

export type Mark = number | 'notApplicable' | null;

/** What has been recorded on one line of a form. */
export interface Entry {
  mark: Mark;
  note: string;
  photoUrls: readonly string[];
}

/** By indicator or item id. A line with nothing recorded has no entry. */
export type Entries = ReadonlyMap<string, Entry>;

export const EMPTY_ENTRY: Entry = { mark: null, note: '', photoUrls: [] };

/** A change to one line. A part that names what it replaces is refused if that has changed since. */
export interface EntryEdit {
  id: string;
  to: Partial<Entry>;
  was: Partial<Entry>;
}

export interface EntryConflict extends Pick<ScoreConflict, 'field' | 'reason' | 'stored' | 'sent'> {
  id: string;
}

/** True when the stored value is neither the one being replaced nor the new one. */
export const changedSince = <T>(stored: T, was: T | undefined, sent: T): boolean =>
  was !== undefined && stored !== was && stored !== sent;

function mergePhotos(
  stored: readonly string[],
  sent: readonly string[],
  was: readonly string[]
): string[] {
  const kept = stored.filter(url => sent.includes(url) || !was.includes(url));
  return [...new Set([...kept, ...sent.filter(url => !was.includes(url))])];
}

/** Applies edits in order. Untouched entries keep their identity. */
export function mergeEntries(
  stored: Entries,
  edits: readonly EntryEdit[],
  isOnForm: (id: string) => boolean = () => true
): { entries: Map<string, Entry>; conflicts: EntryConflict[] } {
  const entries = new Map(stored);
  const conflicts: EntryConflict[] = [];

  for (const { id, to, was } of edits) {
    const before = entries.get(id) ?? EMPTY_ENTRY;
    const known = isOnForm(id);
    const settle = <T extends Mark | string>(
      field: 'score' | 'note',
      current: T,
      replaced: T | undefined,
      sent: T | undefined
    ): T => {
      if (sent === undefined || sent === current) return current;
      if (known && !changedSince(current, replaced, sent)) return sent;
      conflicts.push({ id, field, reason: known ? 'changed' : 'unknown', stored: current, sent });
      return current;
    };
    const after: Entry = {
      mark: settle('score', before.mark, was.mark, to.mark),
      note: settle('note', before.note, was.note, to.note),
      photoUrls:
        known && to.photoUrls
          ? mergePhotos(before.photoUrls, to.photoUrls, was.photoUrls ?? before.photoUrls)
          : before.photoUrls,
    };
    if (after.mark === null && after.note === '' && after.photoUrls.length === 0)
      entries.delete(id);
    else entries.set(id, after);
  }
  return { entries, conflicts };
}
