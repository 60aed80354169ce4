import fc from 'fast-check';

import { newDetails } from '@/screens/forms/editor/details';
import { mergeForms } from '@/screens/forms/editor/merge';

/** "A:xY B:z" is two groups. A letter is an item's id, and its case the item's wording. */
const form = shape => ({
  details: newDetails(undefined),
  groups: shape.split(' ').map(part => ({
    id: part[0],
    name: part[0],
    items: [...part.slice(2)].map(text => ({ id: text.toLowerCase(), text })),
  })),
});
const shapeOf = ({ groups }) =>
  groups.map(group => `${group.name}:${group.items.map(item => item.text).join('')}`).join(' ');

async function merged(base, mine, theirs, answer?) {
  const keepsMine = async () => answer ?? Promise.reject(new Error('Asked'));
  return shapeOf(
    await mergeForms({ base: form(base), mine: form(mine), theirs: form(theirs) }, keepsMine)
  );
}

it.each([
  ['A:xy', 'A:Xy', 'A:xYz', 'A:XYz'],
  ['A:xy', 'A:wxy', 'A:yx B:z', 'A:wyx B:z'],
  ['A:xy B:z', 'A:x B:zy', 'A:xY B:z', 'A:x B:zY'],
  ['A:x B:y', 'A:x', 'A:x B:yz', 'A:x B:z'],
  ['A:x B:y', 'B:y A:x', 'A:xw B:y', 'B:y A:xw'],
])('merges %s, made %s and %s, into %s without a question', async (base, mine, theirs, both) => {
  expect([await merged(base, mine, theirs), await merged(base, theirs, mine)]).toEqual([
    both,
    both,
  ]);
});

it.each([
  ['A:xy', 'A:x', 'A:xY'],
  ['A:xyz', 'A:yxz', 'A:xzy'],
  ['A:wx B:y C:z', 'A:w B:yx C:z', 'A:w B:y C:zx'],
])('lets the user choose when %s was made both %s and %s', async (base, mine, theirs) => {
  expect([await merged(base, mine, theirs, true), await merged(base, mine, theirs, false)]).toEqual(
    [mine, theirs]
  );
});

const anyShape = fc
  .tuple(
    fc.shuffledSubarray([...'ABC'], { minLength: 1 }),
    fc.shuffledSubarray([...'uvwxyz'], { minLength: 3 }),
    fc.array(fc.boolean(), { minLength: 6 })
  )
  .map(([groups, items, capitals]) => {
    const texts = items.map((item, at) => (capitals[at] ? item.toUpperCase() : item));
    return groups
      .map((name, at) => `${name}:${texts.filter((_, n) => n % groups.length === at).join('')}`)
      .join(' ');
  });

it('takes a lone change as it is, and never loses or doubles an item that both hold', async () => {
  const idsIn = shape => [...shape.toLowerCase().replace(/[^u-z]/g, '')];
  await fc.assert(
    fc.asyncProperty(
      anyShape,
      anyShape,
      anyShape,
      fc.boolean(),
      async (base, mine, theirs, answer) => {
        expect([await merged(base, mine, base), await merged(base, base, theirs)]).toEqual([
          mine,
          theirs,
        ]);
        const ids = idsIn(await merged(base, mine, theirs, answer));
        const owed = idsIn(mine + theirs).filter(
          id =>
            !idsIn(base).includes(id) || (idsIn(mine).includes(id) && idsIn(theirs).includes(id))
        );
        expect(ids).toEqual([...new Set(ids)]);
        expect(ids).toEqual(expect.arrayContaining(owed));
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});
