import { extractText } from 'unpdf';
import { expect } from 'vitest';

import { addFramework } from './support/scoring';
import { demoTest, test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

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

test('the principal reads and releases 30 reports in 33 taps, and a family opens theirs', async ({
  sprout,
}) => {
  const school = await createSchool(sprout);
  const { kindergartenId: id, classId, principal, teacher } = school;
  const { id: frameworkId, domains } = await addFramework(school, 2, 1);
  const [term] = (await principal.api.listTerms({ kindergartenId: id })).items;
  await principal.api.updateKindergarten({ id, reviewReports: true });
  const scores = domains[0]!.indicators.map(each => ({ indicatorId: each.id, value: 4 }));
  for (let at = 1; at <= 30; at++) {
    const childId =
      at === 1 ? school.childId : (await school.addChild(classId, `Child ${at + 10}`)).id;
    const draft = { childId, frameworkId, term: term!.id, scores, comment: `Comment ${at}.` };
    await teacher.api.submitAssessment(await teacher.api.createAssessment(draft));
  }

  const head = await sprout.open(principal);
  let taps = 0;
  const tap = (name: string | RegExp) => (taps++, head.find('button', name).click());
  await tap(/^30 reports to read/);
  await tap('Read next');
  for (let at = 1; at <= 30; at++) {
    await head.see(`Comment ${at}.`);
    await tap(at < 30 ? 'Next' : 'Release 30');
  }
  expect(await head.page.getByText(/You have not read/).count()).toBe(0);
  await tap('Release 30 reports');
  await head.see('0 of 30 families have opened it');
  expect(taps).toBe(33);

  const family = await sprout.open(school.parent);
  await family.find('button', /^Read the report/).click();
  await family.find('button', 'Write to the teacher').click();
  await family.see('Tess Teacher');
  await head.goto('reports');
  await head.find('button', /1 of 30 families/).click();
  const { bytes } = await head.download(() => head.find('button', 'Print these 29').click());
  expect((await extractText(new Uint8Array(bytes))).text.join()).not.toContain('Amara');
});
