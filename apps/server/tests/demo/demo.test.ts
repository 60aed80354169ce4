import { afterAll, beforeAll, expect, test } from 'vitest';

import { currentTerm, hasEnded } from '@sprout/core';

import { seedDemo } from '../../src/demo';
import { movableClock } from '../../src/demo/movable-clock';
import type { Demo } from '../../src/demo/types';
import { localApi } from '../../src/wiring/local-api';
import { type Backend, createBackend } from '../support';

let backend: Backend;
let demo: Demo;

beforeAll(async () => {
  const clock = movableClock();
  backend = await createBackend();
  demo = await seedDemo({ ...backend.services, clock: clock.now }, clock);
});
afterAll(() => backend.close());

test('says that it is made up, and has twelve classes with no name twice', async () => {
  const { kindergartenId, principal } = demo;
  const children = (await principal.api.listChildren({ kindergartenId, limit: 200 })).items;

  expect((await principal.api.getKindergarten({ id: kindergartenId })).name).toContain('made up');
  expect((await principal.api.listClasses({ kindergartenId })).items).toHaveLength(12);
  expect(children).toHaveLength(137);
  // Two share a name on purpose.
  expect(new Set(children.map(child => child.name)).size).toBe(136);
});

test.each(['principal', 'teacher', 'parent'] as const)('the %s can sign in', async role => {
  const { user, password } = demo[role];
  const { token } = await localApi(backend.services).login({ ...user, password });

  const { memberships } = await backend.connect({ token }).getMe({});
  expect(memberships.map(membership => membership.role)).toEqual([role]);
});

test('the parent sees her two children and no others', async () => {
  const { items } = await demo.parent.api.listChildren({ kindergartenId: demo.kindergartenId });

  expect(items.map(child => child.name)).toEqual(['Leo Chen', 'Mia Chen']);
});

test('five terms have ended and the sixth is running', async () => {
  const { items } = await demo.principal.api.listTerms({ kindergartenId: demo.kindergartenId });

  expect(items.map(term => hasEnded(items, term, demo.today))).toEqual([
    ...Array(5).fill(true),
    false,
  ]);
  expect(currentTerm(items, demo.today)).toEqual(demo.terms[2]);
});
