import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { refusal, setUp, statusOf } from '../support/vitest';

const childrenFor = (classId: string, length: number) =>
  Array.from({ length }, (_, index) => ({
    classId,
    name: `Child ${index}`,
    birthDate: '2022-03-01',
    sex: 'unspecified' as const,
  }));

it('adds 2,000 children once, whether the repeat has their ids or the same key', async () => {
  const { principal, kindergartenId, classId } = await setUp();
  const input = { kindergartenId, children: childrenFor(classId, 2000) };
  const options = { idempotencyKey: randomUUID() };
  const answer = await principal.api.createChildren(input, options);
  expect(answer.children.map(child => child.name)).toEqual(input.children.map(child => child.name));
  expect(await principal.api.createChildren(input, options)).toEqual(answer);
  expect(await principal.api.createChildren({ kindergartenId, ...answer })).toEqual(answer);
  expect((await principal.api.getClass({ id: classId })).childCount).toBe(2001);
});

it('stores none of a batch that holds a bad child', async () => {
  const { principal, kindergartenId, classId, addClass } = await setUp();
  const [good] = childrenFor(classId, 1);
  const send = bad =>
    principal.api.createChildren({ kindergartenId, children: [good, { ...good, ...bad }] });
  const closed = await addClass('Closed');
  await principal.api.updateClass({ id: closed.id, archived: true });

  const { details } = await refusal(send({ birthDate: '2030-01-01' }));
  expect(Object.keys(details.fields)).toEqual(['children.1.birthDate']);
  expect(await statusOf(send({ classId: closed.id }))).toBe(409);
  expect(await statusOf(send({ photoUrl: `/uploads/${randomUUID()}` }))).toBeGreaterThan(399);
  expect((await principal.api.getClass({ id: classId })).childCount).toBe(1);
});
