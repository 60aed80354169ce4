import fc from 'fast-check';

import { keepingIds, moveGroup, moveItem, putItem } from '@/screens/forms/editor/outline';

/** `{A: 'xy'}` is a group A with the items x and y, each named by its id. */
const outline = (shape, prefix = '') =>
  Object.entries(shape).map(([name, letters]) => ({
    id: prefix + name,
    name,
    items: [...letters].map(text => ({ id: prefix + name + text, text })),
  }));
const shapeOf = groups =>
  groups.map(group => `${group.name}:${group.items.map(item => item.text).join('')}`).join(' ');
const idsOf = groups => groups.flatMap(group => [group.id, ...group.items.map(item => item.id)]);

describe('editing an outline', () => {
  const groups = outline({ A: 'xy', B: '', C: 'z' });

  it.each([
    ['Ax', 1, 'A:yx B: C:z'],
    ['Ay', 1, 'A:x B:y C:z'],
    ['Cz', -1, 'A:xy B:z C:'],
    ['Ax', -1, 'A:xy B: C:z'],
    ['Cz', 1, 'A:xy B: C:z'],
  ])('moves item %s by %d', (id, step, expected) => {
    expect(shapeOf(moveItem(groups, id, step))).toBe(expected);
  });

  it('changes an item in place, and moves it when given another group', () => {
    expect(shapeOf(putItem(groups, 'A', { id: 'Ax', text: 'w' }))).toBe('A:wy B: C:z');
    expect(shapeOf(putItem(groups, 'C', { id: 'Ax', text: 'w' }))).toBe('A:y B: C:zw');
  });

  it('loses and doubles nothing, whatever is moved', () => {
    const move = fc.tuple(fc.constantFrom(...idsOf(groups)), fc.constantFrom(-1, 1));
    fc.assert(
      fc.property(fc.array(move), moves => {
        const moved = moves.reduce(
          (now, [id, step]) => (id.length === 1 ? moveGroup : moveItem)(now, id, step),
          groups
        );
        expect(idsOf(moved).sort()).toEqual(idsOf(groups).sort());
      }),
      { seed: 1 }
    );
  });
});

describe('keepingIds', () => {
  it('gives known wording its old id, first to the item that stayed in its group', () => {
    const current = outline({ A: 'y', B: 'xz' });
    const imported = outline({ a: 'xYz', B: 'x', C: 'w' }, 'new');
    expect(idsOf(keepingIds(imported, current))).toEqual([
      'A',
      'newax',
      'Ay',
      'Bz',
      'B',
      'Bx',
      'newC',
      'newCw',
    ]);
  });
});
