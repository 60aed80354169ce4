import fc from 'fast-check';

import { editFor, joinChanges, NO_CHANGES, splitRequest } from '@/services/sync/queue/changes';
import { EMPTY_ENTRY, type Entries, LIMITS, mergeEntries } from '@sprout/core';

const line = fc.constantFrom('a', 'b');
const parts = {
  mark: fc.constantFrom(null, 0, 3, 'notApplicable' as const),
  note: fc.constantFrom('', 'one', 'two'),
  photoUrls: fc.subarray(['p', 'q', 'r']),
};
const stored = fc.array(fc.tuple(line, fc.record(parts))).map(pairs => new Map(pairs));
const taps = fc.array(fc.tuple(line, fc.record(parts, { requiredKeys: [] })));

const readable = (entries: Entries) =>
  ['a', 'b']
    .map(id => entries.get(id) ?? EMPTY_ENTRY)
    .map(({ mark, note, photoUrls }) => [mark, note, [...photoUrls].sort()]);

test('taps joined into one request give what the form showed, with no conflict', () => {
  const property = fc.property(stored, taps, (server, wishes) => {
    const shown = new Map(server);
    let changes = NO_CHANGES;
    for (const [id, wanted] of wishes) {
      const before = shown.get(id) ?? EMPTY_ENTRY;
      const edit = editFor(id, before, wanted);
      if (edit) changes = joinChanges(changes, { edits: [edit] });
      shown.set(id, { ...before, ...wanted });
    }

    const { entries, conflicts } = mergeEntries(server, JSON.parse(JSON.stringify(changes.edits)));
    expect(conflicts).toEqual([]);
    expect(readable(entries)).toEqual(readable(shown));
    expect(changes.edits.length).toBeLessThanOrEqual(2);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('long notes are split over requests that the server’s limit allows', () => {
  const note = '字'.repeat(LIMITS.note);
  const edits = Array.from({ length: 30 }, (_, id) => ({
    id: `${id}`,
    to: { note },
    was: { note },
  }));

  const [request, rest] = splitRequest({ edits, comment: { to: note, was: note } });

  expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(LIMITS.jsonBytes);
  expect([...request.edits, ...rest.edits]).toEqual(edits);
  expect(request.edits).not.toEqual([]);
});
