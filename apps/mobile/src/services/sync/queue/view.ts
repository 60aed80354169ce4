import { EMPTY_ENTRY, type Entries, type Entry, mergeEntries } from '@sprout/core';

import { NO_CHANGES } from './changes';
import type { ScoredDraft } from './draft';

/** What a form shows. */
export interface FormContent {
  entries: Entries;
  comment: string;
}

const isSame = (a: Entry, b: Entry): boolean =>
  a.mark === b.mark && a.note === b.note && a.photoUrls.join() === b.photoUrls.join();

/**
 * The server's content with the draft's changes laid over it. A line that reads as it did in
 * `previous` keeps its identity, so that only the rows that changed are drawn again.
 */
export function contentOf(
  server: FormContent,
  draft: ScoredDraft | null,
  previous: Entries = new Map()
): FormContent {
  const layers = [draft?.frozen?.changes ?? NO_CHANGES, draft?.pending ?? NO_CHANGES];
  // One's own values show until the server has said that somebody else's stay.
  const edits = layers
    .flatMap(layer => layer.edits)
    .map(({ id, to, was }) => ({ id, to, was: { photoUrls: was.photoUrls } }));
  const { entries } = mergeEntries(server.entries, edits);

  let changed = entries.size !== previous.size;
  for (const [id, entry] of entries) {
    const before = previous.get(id) ?? EMPTY_ENTRY;
    if (before === entry) continue;
    if (isSame(before, entry)) entries.set(id, before);
    else changed = true;
  }
  return {
    entries: changed ? entries : previous,
    comment: layers.reduce((text, layer) => layer.comment?.to ?? text, server.comment),
  };
}
