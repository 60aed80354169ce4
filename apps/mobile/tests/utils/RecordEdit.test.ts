import fc from 'fast-check';

import { RecordEdit } from '@/utils/RecordEdit';
import { ApiError, mergeEdit } from '@sprout/core';

const fieldsOf = ({ title, body, ids }) => ({ title, body, ids });
const START = { id: 'r', title: 'a', body: 'a', ids: [] };

/** One form against a server of one table, whose next requests can be lost either way. */
function openForm(opened?) {
  const rows = new Map(opened ? [[opened.id, opened]] : []);
  const form = { rows, losses: [], asked: [], keepMine: true, save };
  const carry = work => async input => {
    const loss = form.losses.shift();
    const answer = loss === 'request' ? undefined : work(input);
    if (loss) throw new ApiError('unreachable', 'No answer');
    return answer;
  };
  const ports = {
    opened,
    fieldsOf,
    create: carry(row => rows.get(row.id) ?? rows.set(row.id, row).get(row.id)),
    update: carry(({ was, ...edit }) => {
      const { merged, clashes } = mergeEdit(rows.get(edit.id), edit, was);
      if (clashes.length > 0) throw new ApiError('wrong_state', 'Changed', { clashes });
      return rows.set(edit.id, { ...rows.get(edit.id), ...merged }).get(edit.id);
    }),
    keepsMine: async (...question) => (form.asked.push(question), form.keepMine),
  };
  const edit = new RecordEdit();
  function save(fields) {
    return edit.save(fields, ports);
  }
  return form;
}

test('whatever is lost on the way, one record ends with the latest content and nobody is asked', async () => {
  const text = fc.constantFrom('a', 'b', 'c');
  const fields = fc.record({ title: text, body: text, ids: fc.subarray(['x', 'y']) });
  const losses = fc.array(fc.constantFrom(undefined, 'request', 'answer'), { maxLength: 3 });
  const tries = fc.array(fc.tuple(fields, losses), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.boolean(), tries, fields, async (exists, earlier, last) => {
      const form = openForm(exists ? START : undefined);
      for (const [typed, lost] of earlier) {
        form.losses = [...lost];
        await form.save(typed).catch(() => undefined);
      }
      form.losses = [];
      await form.save(last);
      const stored = [...form.rows.values()].map(row => ({
        ...fieldsOf(row),
        ids: [...row.ids].sort(),
      }));
      expect([stored, form.asked]).toEqual([[last], []]);
    }),
    { seed: 12, numRuns: 1000 }
  );
});

test('a colleague’s other fields and ticks stay, through a second save too', async () => {
  const form = openForm(START);
  form.rows.set('r', { ...START, body: 'theirs', ids: ['z'] });
  await form.save({ title: 'mine', body: 'a', ids: ['x'] });
  await form.save({ title: 'mine again', body: 'a', ids: ['x', 'y'] });
  expect(form.rows.get('r')).toEqual({
    id: 'r',
    title: 'mine again',
    body: 'theirs',
    ids: ['z', 'x', 'y'],
  });
  expect(form.asked).toEqual([]);
});

test.each([
  [true, 'mine'],
  [false, 'theirs'],
])('a clash goes to the user, and the rest is saved either way', async (keepMine, title) => {
  const form = Object.assign(openForm(START), { keepMine });
  form.rows.set('r', { ...START, title: 'theirs' });
  await form.save({ title: 'mine', body: 'new', ids: [] });
  expect(form.asked).toEqual([['title', 'theirs', 'mine']]);
  expect(form.rows.get('r')).toMatchObject({ title, body: 'new' });
});
