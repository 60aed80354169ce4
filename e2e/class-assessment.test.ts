import { expect } from 'vitest';

import { plusDays } from '@sprout/core';

import { addFramework, scoreButton } from './support/scoring';
import { test } from './support/test';
import type { Visit } from './support/visit';
import { createSchool } from '../apps/server/tests/support';

const tap = (visit: Visit, name: string | RegExp) => visit.find('button', name).click();

const classPath = (classId: string, frameworkId: string, term = '') =>
  `classes/${classId}/assessments?${new URLSearchParams({ frameworkId, term })}`;

test('Submit is blocked until every indicator is scored, and 4 and 5 average 4.5', async ({
  sprout,
}) => {
  const school = await createSchool(sprout);
  const { classId, teacher } = school;
  const framework = await addFramework(school, 6, 3);
  const visit = await sprout.open(teacher, { path: classPath(classId, framework.id) });

  await tap(visit, 'Start with Amara O.');
  for (const [line, value] of [
    [1, 4],
    [3, 2],
    [4, 2],
    [5, 3],
    [6, 3],
  ] as const) {
    await scoreButton(visit, `Indicator ${line}`, value).click();
  }
  await tap(visit, 'Submit');
  await visit.see('1 indicator is not scored');
  expect(await visit.find('group', 'Indicator 2').textContent()).toContain('Score this to submit');
  expect(await visit.page.getByText('Score this to submit').count()).toBe(1);
  expect(await visit.accessibilityFaults()).toEqual([]);

  await scoreButton(visit, 'Indicator 2', 5).click();
  await tap(visit, 'Submit');
  await visit.find('textbox', 'Comment for the family').fill('Amara loves an audience.');
  await tap(visit, 'Submit report');
  await tap(visit, 'Open report');
  await visit.find('button', /PDF/).waitFor();
  await visit.see('4.5');
  await visit.see('Amara loves an audience.');
});

test('two teachers, one offline, take a class through two terms to the family’s PDF', async ({
  sprout,
}) => {
  const school = await createSchool(sprout);
  const { kindergartenId, classId, childId, principal, parent } = school;
  await school.addChild(classId, 'Ben');
  const { id: frameworkId } = await addFramework(school, 2, 1);
  const [current] = (await principal.api.listTerms({ kindergartenId })).items;
  const startsOn = plusDays(current!.startsOn, -120);
  await principal.api.createTerm({ kindergartenId, name: 'First term', startsOn });
  const open = async (name: string, term: string) =>
    sprout.open(await school.addMember('teacher', name, { classId }), {
      path: classPath(classId, frameworkId, term),
    });
  const averages = async () =>
    (await parent.api.getChildTrend({ id: childId })).terms.map(term => term.domainScores[0]?.avg);

  // The first term, by indicator: one tap per score, and one more per indicator.
  const tess = await open('Tess', 'First term');
  await tess.find('tab', 'By indicator').click();
  for (const [value, onwards] of [
    [2, 'Next indicator'],
    [3, 'Finish'],
  ] as const) {
    await scoreButton(tess, 'Amara O.', value).click();
    await scoreButton(tess, 'Ben', value).click();
    await tap(tess, onwards);
  }
  await tap(tess, 'Submit all complete drafts (2)');
  await tap(tess, 'Submit 2 reports');
  await tess.see('2 of 2 submitted');
  const pdf = await tess.download(() => tap(tess, 'Class PDF'));
  expect(pdf.bytes.subarray(0, 5).toString()).toBe('%PDF-');

  // The second term: Omar starts Amara's form with no signal while Tess scores her too.
  const omar = await open('Omar', current!.name);
  await tap(omar, 'Start with Amara O.');
  await omar.see('First term: 2');
  await omar.setOffline(true);
  await scoreButton(omar, 'Indicator 1', 5).click();
  await scoreButton(omar, 'Indicator 2', 4).click();
  await tap(omar, 'Submit');
  await tap(omar, 'Submit report');
  await omar.see('It will be submitted when you reconnect.');

  await tap(tess, 'Term: First term');
  await tess.find('radio', current!.name).click();
  await tap(tess, 'Start with Amara O.');
  await scoreButton(tess, 'Indicator 1', 3).click();
  await tess.see(/^Saved$/);

  await omar.setOffline(false);
  await tap(omar, 'Review');
  await omar.see('Score 3');
  await omar.see('Score 5');
  expect(await averages()).toEqual([2.5]);
  await tap(omar, 'Keep theirs: Indicator 1');
  await omar.find('button', 'Open report').waitFor();
  expect(await averages()).toEqual([2.5, 3.5]);

  // The principal reopens it, and Omar corrects a score.
  const [report] = (await parent.api.listReports({ childId })).items;
  const head = await sprout.open(principal, { path: `reports/${report!.id}` });
  await tap(head, /^Reopen/);
  await head.page.getByRole('button', { name: 'Reopen', exact: true }).last().click();
  await expect.poll(averages).toEqual([2.5]);

  await omar.goto(classPath(classId, frameworkId, current!.name));
  await tap(omar, /Amara.*Ready to submit/);
  await scoreButton(omar, 'Indicator 1', 5).click();
  await tap(omar, 'Submit');
  await tap(omar, 'Submit report');
  await expect.poll(averages).toEqual([2.5, 4.5]);

  const family = await sprout.open(parent, { path: 'growth' });
  await family
    .find('button', /report/i)
    .first()
    .click();
  await family.see('+2.0');
  const printed = await family.download(() => tap(family, /PDF/));
  expect(printed.bytes.subarray(0, 5).toString()).toBe('%PDF-');
});
