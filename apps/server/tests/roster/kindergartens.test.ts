import { expect, it } from 'vitest';

import { refusal, setUp } from '../support/vitest';

it('changes only the settings that are named', async () => {
  const { principal, teacher, kindergartenId: id } = await setUp();
  const [easter, winter] = [
    { from: '2027-03-26', to: '2027-03-29' },
    { from: '2026-12-24', to: '2026-12-24' },
  ];
  await principal.api.updateKindergarten({ id, reviewReports: true, closedDays: [easter, winter] });
  await principal.api.updateKindergarten({ id, name: 'Acorn', timeZone: 'Europe/Oslo' });
  expect(await teacher.api.getKindergarten({ id })).toMatchObject({
    name: 'Acorn',
    timeZone: 'Europe/Oslo',
    reviewReports: true,
    closedDays: [winter, easter],
  });
});

it.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['closedDays.0.to', { closedDays: [{ from: '2027-01-02', to: '2027-01-01' }] }],
])('refuses a bad %s', async (field, changes) => {
  const { principal, kindergartenId: id } = await setUp();
  const { details } = await refusal(principal.api.updateKindergarten({ id, ...changes }));
  expect(Object.keys(details.fields)).toEqual([field]);
});
