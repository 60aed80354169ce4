import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

import type { FileData } from '@sprout/core';

import { DOMAINS, setUpAssessments } from './support';

const pagesOf = async ({ bytes }: FileData) => (await extractText(new Uint8Array(bytes))).text;

test('a family’s PDF has the figures, the change, the comment and the age, and is small', async () => {
  const { parent, assess } = await setUpAssessments();
  await assess([3, 3, 2, 2, 2, 3], { term: 'Autumn' });
  const file = await parent.api.getReportPdf(
    await assess([4, 5, 1, 2, 2, 3], { comment: '很好。' })
  );

  expect(file).toMatchObject({
    name: 'Amara O. Report Spring.pdf',
    contentType: 'application/pdf',
  });
  expect(file.bytes.length).toBeLessThan(300_000);
  const text = (await pagesOf(file)).join('\n');
  for (const part of [
    '1 March 2027',
    '5 years',
    'Tess Teacher',
    'Health Between “Mostly alone” and “Confidently” 4.5 +1.5',
    '1.7 −0.3',
    'since Autumn',
    '很好。',
  ])
    expect(text).toContain(part);
  expect(text).toMatch(
    /很好。\s+Doing well\s+Indicator washes\s+Working on next\s+Indicator listens\s+This term/
  );
});

test('across a change of framework it says so, and sets no earlier figure beside the new', async () => {
  const { principal, kindergartenId, assess } = await setUpAssessments();
  const next = await principal.api.createFramework({
    kindergartenId,
    name: 'Next',
    ageBand: 'large',
    domains: DOMAINS,
  });
  await assess([5, 5, 5, 5, 5, 5], { term: 'Autumn' });
  const report = await assess([2, 2, 2, 2, 2, 2], { frameworkId: next.id });

  const text = (await pagesOf(await principal.api.getReportPdf(report))).join('\n');
  expect(text).toContain('A new framework began in Spring');
  expect(text).not.toMatch(/[+−]\d|5\.0|Doing well/);
});

test('a class’s PDF gives each child pages of their own, with every name and word intact', async () => {
  const { teacher, classId, place, addChild, assess } = await setUpAssessments();
  const names = ['Zoë Nguyễn', 'Αλέξης', 'Дарья', '林小禾'];
  const words = Array.from({ length: 1000 }, (_, at) => `word${at}`);
  for (const name of names) {
    const comment = name === 'Дарья' ? words.join(' ') : '';
    await assess([4, 5, 1, 2, 2, 3], { childId: (await addChild(classId, name)).id, comment });
  }

  const pages = await pagesOf(await teacher.api.getClassReportsPdf({ ...place, id: classId }));
  const namesOn = pages.map(page => names.filter(name => page.includes(name)).join());
  expect([...new Set(namesOn.filter((_, at) => pages[at] !== ''))]).toEqual(names);
  const firstPages = pages.flatMap((page, at) => (page.includes('Page 1 of') ? [at] : []));
  expect(
    firstPages.map(at => at % 2),
    'each starts on the front of a sheet'
  ).toEqual([0, 0, 0, 0]);
  expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
});
