import path from 'node:path';

import fc from 'fast-check';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';

import {
  drawBars,
  drawFacts,
  drawPhotos,
  drawTable,
  PdfWriter,
  textStyles,
} from '../../src/files/pdf';
import { isRightToLeft, letters, runsOf } from '../../src/files/pdf/runs';
import { scratchFolder } from '../support/command';
import { blankImage } from '../support/photos';

function start(subject = 'Sunflower') {
  const pdf = new PdfWriter('Test');
  pdf.startPart({ owner: 'Hill Kindergarten', kind: 'Report', subject });
  return pdf;
}

const pagesOf = async ({ bytes }) => (await extractText(new Uint8Array(bytes))).text;
const numbered = count => Array.from({ length: count }, (_, index) => `word${index}`);

describe('the PDF kit', () => {
  it('prints every script intact, and embeds only the glyphs used', async () => {
    const names = ['林小禾', 'Zoë Nguyễn', 'Łucja', 'Αλέξης', 'Дарья'];
    const pdf = start();
    pdf.title(names.join(' '), 'Autumn');
    drawFacts(pdf, [{ label: 'Class', value: 'Zoe\u0308' }]);
    drawBars(pdf, [{ label: '健康', share: 0.9, value: '4.5', note: '+0.5' }]);
    const file = await pdf.finish();

    const [text] = await pagesOf(file);
    for (const expected of [...names, 'Class\nZoë', '健康', '+0.5'])
      expect(text).toContain(expected);
    expect(file.bytes.length).toBeLessThan(60_000);
  });

  it('marks each character that no font has', async () => {
    const pdf = start();
    pdf.paragraph('a𓀀b\u0001c');
    expect((await pagesOf(await pdf.finish()))[0]).toContain('a□b□c');
  });

  it('prints names in nine more scripts with no gap, in a small file', async () => {
    const names = [
      '김민준',
      'محمد علي',
      'נועה',
      'สมชาย',
      'आरव शर्मा',
      'সৌম্য',
      'கொடி',
      'አበበ',
      '🦕👍🏽',
    ];
    const pdf = start(names.join(' '));
    pdf.title(names.join(' '), names.join(' '));
    const file = await pdf.finish();

    const [text] = await pagesOf(file);
    expect(text).not.toMatch(/[□\0]/);
    for (const name of ['김민준', 'נועה', 'สมชาย', 'आरव', 'አበበ', '🦕'])
      expect(text).toContain(name);
    expect(file.bytes.length).toBeLessThan(100_000);
  });

  // Each run is handed to the font in reading order, and the runs stand from left to right.
  it.each([
    ['Teacher: محمد علي (new)', ['Teacher: ', 'علي', ' ', 'محمد', ' (new)']],
    ['محمد is doing well.', ['محمد', ' is doing well.']],
    ['נועה · 4.5', ['נועה', ' · 4.5']],
    ['נועה (בת 4)!', ['!(', '4', ' ', 'בת', ') ', 'נועה']],
    ['علی\u200cرضا', ['علی\u200cرضا']],
    ['عمره ١٢', ['٢١', ' ', 'عمره']],
    ['a\u200bé 👨‍👩‍👧', ['aé ', '👨‍👩‍👧']],
  ])('orders the line %s', (line, expected) => {
    expect(runsOf(line, false, isRightToLeft(line)).map(run => run.text)).toEqual(expected);
  });

  it('prints any mix of those scripts, marks and joiners', () => {
    const pdf = start();
    const blocks = [0x20, 0x300, 0x590, 0x620, 0x900, 0x980, 0xb80, 0xe00, 0x2000, 0x1f400];
    const char = fc.tuple(fc.constantFrom(...blocks), fc.nat(0x7f));
    fc.assert(
      fc.property(fc.array(char, { maxLength: 12 }), chars => {
        const text = String.fromCodePoint(...chars.map(([block, at]) => block + at));
        pdf.paragraph(text);
        expect(letters(text).join('')).toBe(text);
      })
    );
  });

  it('marks a photo whose file is lost or damaged, and prints the others', async () => {
    const pdf = start();
    const photo = await blankImage().jpeg().toBuffer();
    await drawPhotos(pdf, [path.join(await scratchFolder(), 'lost'), photo, Buffer.from('x')]);
    const file = await pdf.finish();

    expect((await pagesOf(file))[0].match(/Photo missing/g)).toHaveLength(2);
    expect(Buffer.from(file.bytes).includes('/DCTDecode')).toBe(true);
  });

  it('keeps every line within its width, and every letter', () => {
    const { typesetter } = start();
    const text = `${'W'.repeat(90)} and ${'幼儿自主选择活动，'.repeat(12)} end`;
    const lines = typesetter.wrap(text, 120, textStyles.body).map(line => line.text);

    expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    expect(lines.filter(line => typesetter.widthOf(line, textStyles.body) > 120.01)).toEqual([]);
    expect(lines.filter(line => line.startsWith('，'))).toEqual([]);
    expect(typesetter.wrap(text, 120, textStyles.body, 1).map(line => line.text)).toEqual([
      expect.stringMatching(/^W+…$/),
    ]);
  });

  it('flows long text and tall rows on, repeating the header and losing nothing', async () => {
    const words = numbered(1200);
    const pdf = start();
    pdf.paragraph(words.join(' '));
    drawTable(pdf, [{ header: 'Item' }, { header: 'Score', width: 60 }], [[words.join(' '), '4']]);

    const pages = await pagesOf(await pdf.finish());
    expect(pages.join(' ').match(/word\d+/g)).toEqual([...words, ...words]);
    expect(pages.at(-1)).toContain('Item Score');
  });

  it('numbers the pages of each part by themselves', async () => {
    const pdf = start('Ada');
    pdf.newPage();
    pdf.startPart({ owner: 'Hill Kindergarten', kind: 'Report', subject: 'Ben' });

    const footers = (await pagesOf(await pdf.finish())).map(text => text.split('\n').at(-1));
    expect(footers).toEqual(['Ada Page 1 of 2', 'Ada Page 2 of 2', 'Ben Page 1 of 1']);
  });
});
