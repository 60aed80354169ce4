import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  EMPTY_ENTRY,
  entriesOf,
  entryEditOf,
  mergeEntries,
  qualityEditOf,
  qualityScoresOf,
  type Entry,
  type Mark,
} from '../../src';

const mark = fc.constantFrom<Mark>(null, 0, 1, 2, 'notApplicable');
const entry = fc.record({
  mark,
  note: fc.constantFrom('', 'a', 'b'),
  photoUrls: fc.subarray(['p', 'q', 'r']),
});
const holding = (stored: Entry) =>
  mergeEntries(new Map(), [{ id: 'x', to: stored, was: {} }]).entries;

it('stores a value or reports it, and never overwrites one that the sender has not seen', () => {
  fc.assert(
    fc.property(mark, mark, mark, (stored, was, sent) => {
      const { entries, conflicts } = mergeEntries(holding({ ...EMPTY_ENTRY, mark: stored }), [
        { id: 'x', to: { mark: sent }, was: { mark: was } },
      ]);
      const refused = stored !== was && stored !== sent;
      expect(entries.get('x')?.mark ?? null).toBe(refused ? stored : sent);
      expect(conflicts).toEqual(
        refused ? [{ id: 'x', field: 'score', reason: 'changed', stored, sent }] : []
      );
    })
  );
});

it('gives the same result when an edit is repeated, or goes over the wire', () => {
  fc.assert(
    fc.property(entry, entry, entry, (stored, was, to) => {
      const edit = { id: 'x', to, was };
      const once = mergeEntries(holding(stored), [edit]);
      expect(mergeEntries(once.entries, [edit]).entries).toEqual(once.entries);
      expect(
        mergeEntries(entriesOf(qualityScoresOf(holding(stored))), [
          entryEditOf(qualityEditOf(edit)),
        ])
      ).toEqual(once);
    })
  );
});

it('keeps a colleague’s photo while adding and removing one’s own', () => {
  const edit = { id: 'x', to: { photoUrls: ['new'] }, was: { photoUrls: ['old'] } };
  expect(
    mergeEntries(holding({ ...EMPTY_ENTRY, photoUrls: ['old', 'theirs'] }), [edit]).entries.get('x')
      ?.photoUrls
  ).toEqual(['theirs', 'new']);
});

it('reports a score for a line that the form lacks', () => {
  expect(mergeEntries(new Map(), [{ id: 'x', to: { mark: 3 }, was: {} }], () => false)).toEqual({
    entries: new Map(),
    conflicts: [{ id: 'x', field: 'score', reason: 'unknown', stored: null, sent: 3 }],
  });
});
