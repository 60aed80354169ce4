import { expect } from 'vitest';

import type { RouteName } from '@/navigation/types';

import { layoutFaults } from './support/layout';
import { demoTest } from './support/test';
import { moveTo, toursOf } from './support/tour';
import type { Visit } from './support/visit';

const FAILED = /^(No access|Not found|Could not load this|This screen could not be shown)$/;

async function faultsOf(
  visit: Visit,
  name: RouteName,
  address: string,
  isMember: boolean
): Promise<string[]> {
  const { page } = visit;
  await visit.setDark(false);
  await (isMember ? moveTo(page, address) : visit.goto(address));
  const found: Record<string, string[]> = { light: await visit.accessibilityFaults() };
  const opened = new URL(page.url()).pathname === `/app/${address.split('?')[0]}`;
  found['not opened'] = opened
    ? await page.getByRole('heading', { name: FAILED }).allInnerTexts()
    : [page.url()];
  await visit.setDark(true);
  found['dark'] = await visit.accessibilityFaults();
  found['320 px'] = await layoutFaults(page, '100%');
  found['200% text'] = await layoutFaults(page, '200%');
  return Object.entries(found).flatMap(([how, faults]) =>
    faults.map(fault => `${name}, ${how}. ${fault}`)
  );
}

demoTest(
  'every screen is accessible in light and dark, and fits 320 px and 200% text',
  { timeout: 600_000 },
  async ({ sprout, demo }) => {
    const tours = (await toursOf(sprout, demo)).map(async ({ person, isMember, screens }) => {
      const visit = await sprout.open(person, { width: 320, height: 640 });
      const faults: string[] = [];
      for (const { name, address } of screens) {
        faults.push(...(await faultsOf(visit, name, address, isMember)));
      }
      return faults;
    });
    expect((await Promise.all(tours)).flat()).toEqual([]);
  }
);
