import { afterAll, expect, test } from 'vitest';

import { operations } from '@sprout/core';

import { allCases } from '../access/cases';
import { createBackend } from '../support';
import { createBusySchool } from '../support/busy-school';
import { endingOf, refusal } from '../support/vitest';

const backend = await createBackend({ startAt: '2027-03-01T08:00:00Z' });
const school = await createBusySchool(backend);
afterAll(() => backend.close());

const edits = allCases.filter(
  ({ name, title }) => title === name && 'was' in operations[name].input.shape
);

// Otherwise `was` would be compared with nothing, and every edit of that field would clash.
test.for(edits)('$title answers every field that it takes', async ({ name, input, rightful }) => {
  const record = await (await rightful(school)).api[name](await input(school));
  const taken = Object.keys(operations[name].input.shape).filter(field => field !== 'was');
  expect(taken.filter(field => !(field in record))).toEqual([]);
});

test('of two edits of one field sent at once, one is stored and the other is told what stands', async () => {
  const { teacher, principal } = school;
  const { id, title } = await school.make.resource();
  const endings = await Promise.all(
    [teacher, principal].map(({ api }, index) =>
      endingOf(api.updateResource({ id, title: `By ${index}`, was: { title } }))
    )
  );
  expect(endings.toSorted()).toEqual([200, 409]);
  const late = teacher.api.updateResource({ id, title: 'Late', category: 'New', was: { title } });
  const stored = `By ${endings.indexOf(200)}`;
  expect((await refusal(late)).details).toEqual({ clashes: [{ field: 'title', stored }] });
  expect((await teacher.api.getResource({ id })).category).not.toBe('New');
});
