import { expect } from 'vitest';

import { demoTest } from './support/test';

demoTest.for([
  ['principal', 'Quality'],
  ['teacher', 'Children'],
  ['parent', 'Growth'],
] as const)('the demo’s %s has the %s tab', async ([role, tab], { sprout, demo }) => {
  const { page } = await sprout.open(demo[role]);

  await expect.poll(() => page.getByRole('tab', { name: tab }).count()).toBe(1);
});
