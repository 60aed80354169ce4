import { extractText } from 'unpdf';
import { expect } from 'vitest';

import { demoTest } from './support/test';

demoTest(
  'acceptance 7: Growth shows a parent their own child and no classmate',
  async ({ sprout, demo }) => {
    const [classmate, own] = demo.classes[0]!.children;
    const parent = await sprout.open(own!.parent!);
    await parent.find('tab', 'Growth').click();
    await parent.see('Latest report');
    await parent.see(own!.name);
    expect(await parent.page.getByText(classmate!.name).count()).toBe(0);
    expect(await parent.accessibilityFaults()).toEqual([]);

    await parent.find('button', 'Read the report').click();
    const bars = parent.find('img', /^Bar chart/).locator('rect[fill-opacity]');
    await expect.poll(() => bars.count()).toBe(5 * 3);
    expect(await parent.accessibilityFaults()).toEqual([]);
    const { bytes } = await parent.download(() => parent.find('button', 'PDF').click());
    expect((await extractText(new Uint8Array(bytes))).text[0]).toContain(own!.name);

    const [report] = (await demo.teacher.api.listReports({ childId: classmate!.id })).items;
    await parent.goto(`reports/${report!.id}`);
    await parent.see('No access');
  }
);

demoTest('a teacher reads the class summary and exports it', async ({ sprout, demo }) => {
  const { id, children } = demo.classes[0]!;
  const teacher = await sprout.open(demo.teacher, { path: `assessment-summary?classId=${id}` });
  await teacher.see('10 of 15 submitted · 1 excused');
  await teacher.find('button', /^Language/).click();
  expect(await teacher.accessibilityFaults()).toEqual([]);

  await teacher.find('button', 'Export').click();
  const { name, bytes } = await teacher.download(() => teacher.find('button', /^CSV file/).click());
  expect(name).toMatch(/^Sunflower .*\.csv$/);
  expect(bytes.toString().trim().split('\n')).toHaveLength(1 + children.length);
});
