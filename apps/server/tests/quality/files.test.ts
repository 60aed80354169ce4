import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

import { dimensionsOf, setUpQuality, uploadPhoto } from './support';
import { statusOf } from '../support/vitest';

const csvRows = ({ bytes }: { bytes: Uint8Array }) =>
  parse<Record<string, string>>(Buffer.from(bytes), { bom: true, columns: true });

test('an export lines up across versions, with gaps for what a version lacks', async () => {
  const { api, kindergartenId, visit, submit, draft } = await setUpQuality();
  await submit({ a: 8, b: 4, c: 9 }, { on: '2027-02-01' });
  const dimensions = dimensionsOf({ talk: { c: 20 }, room: { a: 10 } });
  await api.updateQualityTemplate({ id: visit.id, dimensions });
  await submit({ a: null, c: 15 });
  await draft({ a: 1 });

  const rows = csvRows(await api.exportQualityDashboard({ kindergartenId, format: 'csv' }));

  const columns = [
    'Completed',
    'Overall %',
    'Dimension room %',
    'Item a (out of 10)',
    'Item b (out of 10)',
    'Item c',
    'Item c (out of)',
  ];
  expect(rows.map(row => columns.map(column => row[column]))).toEqual([
    ['2027-02-01', '70.0', '60.0', '8', '4', '9', '10'],
    ['2027-03-01', '75.0', '', 'N/A', '', '15', '20'],
  ]);
});

test('an export holds every record of its period and template, however many pages that takes', async () => {
  const { api, kindergartenId, visit, selfCheck, submit } = await setUpQuality();
  const marks = { a: 9, b: 9, c: 9 };
  const days = ['2027-01-31', '2027-03-01', ...Array<string>(60).fill('2027-02-01')];
  await Promise.all(days.map(on => submit(marks, { on })));
  await submit(marks, { on: '2027-02-28', template: selfCheck });
  const february = { kindergartenId, from: '2027-02-01', to: '2027-02-28', format: 'csv' as const };

  expect(
    csvRows(await api.exportQualityDashboard({ ...february, templateId: visit.id }))
  ).toHaveLength(60);
  expect(csvRows(await api.exportQualityDashboard(february)).at(-1)).toMatchObject({
    'Our selfcheck: Item a (out of 10)': '9',
    'Our inspection: Item a (out of 10)': '',
  });
});

test('notes stay text, scores stay numbers and names stay whole', async () => {
  const { api, kindergartenId, addClass, draft } = await setUpQuality();
  const { id } = await draft(
    { a: 8, b: 4, c: 9 },
    { classId: (await addClass('林小禾 Zoë Nguyễn')).id }
  );
  const scores = [
    { itemId: 'a', note: '=3 mats short' },
    { itemId: 'b', note: '- fix shelf' },
  ];
  await api.updateQualityRecord({ id, scores });
  await api.submitQualityRecord({ id });

  const workbook = await api.exportQualityDashboard({ kindergartenId, format: 'xlsx' });
  const [records, heatMap] = await readExcelFile(Buffer.from(workbook.bytes));
  expect(records?.data[1]).toEqual([
    ...[
      '林小禾 Zoë Nguyễn',
      'Our inspection',
      'Inspection',
      1,
      new Date('2027-03-01'),
      null,
      'Pat Principal',
    ],
    ...[70, 60, 90, 8, '=3 mats short', 4, '- fix shelf', 9],
  ]);
  expect(heatMap?.data.map(row => row.filter(cell => cell !== null))).toContainEqual([
    'Our inspection',
    '林小禾 Zoë Nguyễn',
    1,
    70,
    60,
    90,
  ]);
  expect(
    csvRows(await api.exportQualityDashboard({ kindergartenId, format: 'csv' }))
  ).toMatchObject([
    {
      Class: '林小禾 Zoë Nguyễn',
      'Item a (note)': "'=3 mats short",
      'Item b (note)': "'- fix shelf",
    },
  ]);
});

test('the PDF holds the scores, the change, the evidence and names in any script', async () => {
  const { api, addClass, draft, submit } = await setUpQuality();
  const { id: classId } = await addClass('林小禾 Zoë Nguyễn');
  await submit({ a: 5, b: 5, c: 5 }, { classId, on: '2027-02-01' });
  const { id } = await draft({ a: 8, b: 4, c: null }, { classId });
  const photoUrls = [(await uploadPhoto(api)).url];
  await api.updateQualityRecord({ id, scores: [{ itemId: 'b', note: '积木放得太高', photoUrls }] });
  expect(await statusOf(api.getQualityRecordPdf({ id }))).toBe(409);
  await api.submitQualityRecord({ id });

  const { bytes } = await api.getQualityRecordPdf({ id });

  expect(bytes.length).toBeLessThan(300_000);
  expect(Buffer.from(bytes).includes('/Subtype /Image')).toBe(true);
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  for (const part of [
    '林小禾',
    'Zoë Nguyễn',
    '1 March 2027',
    '60.0%',
    '+10.0',
    '4 / 10',
    'N/A',
    '积木放得太高',
    '15 March 2027',
  ])
    expect(text).toContain(part);
});

test('the PDF holds the conversation and the fixes that were checked, and is named for its checklist', async () => {
  const { api, teacher, addMember, draft, submit } = await setUpQuality();
  const [fix] = (await submit({ a: 1, b: 9, c: 9 })).actionItems;
  await teacher.api.closeActionItems({ ids: [fix.id], note: 'Shelf lowered' });
  const { id } = await draft({ a: 9, b: 9 });
  const words = { strengths: 'A calm room', nextStep: 'Wash in groups' };
  const deputy = await addMember('principal', 'Ana');
  await deputy.api.updateQualityRecord({ id, scores: [{ itemId: 'c', value: 0 }], ...words });
  await api.submitQualityRecord({ id });
  await teacher.api.acknowledgeQualityRecord({ id, reply: 'We will try' });

  const { name, bytes } = await api.getQualityRecordPdf({ id });

  expect(name).toContain('Our inspection');
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  const rest = [
    'Pat Principal, Ana',
    'We will try',
    'Shelf lowered',
    'Confirmed',
    'Not met: Item c',
  ];
  for (const part of [...Object.values(words), ...rest]) expect(text).toContain(part);
});
