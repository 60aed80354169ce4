import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeEdit, sameValue } from '../../src';

test('a field is replaced only if it holds what the author saw, or already the new value', () => {
  const value = fc.constantFrom('a', 'b', 'c', null);
  fc.assert(
    fc.property(value, value, value, (stored, seen, sent) => {
      const { clashes } = mergeEdit({ title: stored }, { title: sent }, { title: seen });
      const safe = stored === seen || stored === sent;
      expect(clashes).toEqual(safe ? [] : [{ field: 'title', stored }]);
    })
  );
});

test('a list of ids takes the edit’s additions and removals, and keeps the others’', () => {
  const all = ['a', 'b', 'c', 'd'];
  const ids = fc.shuffledSubarray(all);
  fc.assert(
    fc.property(ids, ids, ids, (stored, seen, sent) => {
      const { merged, clashes } = mergeEdit({ ids: stored }, { ids: sent }, { ids: seen });
      const touched = id => seen.includes(id) !== sent.includes(id);
      const expected = all.filter(id => (touched(id) ? sent : stored).includes(id));
      expect([[...merged.ids].sort(), clashes]).toEqual([expected, []]);
    })
  );
});

test('without `was` the write wins, and key order or a missing value is no change', () => {
  expect(mergeEdit({ title: 'theirs' }, { title: 'mine' }, {}).clashes).toEqual([]);
  expect(sameValue([{ a: 1, b: null }], [{ b: undefined, a: 1 }])).toBe(true);
  expect(sameValue([{ a: 1 }], [{ a: 1 }, { a: 1 }])).toBe(false);
});

test('two people’s closed days are both kept, and one’s removal leaves the other’s', () => {
  const [old, theirs, mine] = ['01', '02', '03'].map(month => ({
    from: `2027-${month}-01`,
    to: `2027-${month}-05`,
  }));
  expect(mergeEdit({ days: [old, theirs] }, { days: [mine] }, { days: [{ ...old }] })).toEqual({
    merged: { days: [theirs, mine] },
    clashes: [],
  });
});
