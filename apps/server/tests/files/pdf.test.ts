import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';

import { drawBars, drawFacts, drawTable, PdfWriter, textStyles } from '../../src/files/pdf';

function start(subject = 'Sunflower') {
  const pdf = new PdfWriter('Test');
  pdf.startPart({ owner: 'Hill Kindergarten', kind: 'Report', subject });
  return pdf;
}

const pagesOf = async ({ bytes }) => (await extractText(new Uint8Array(bytes))).text;
const numbered = count => Array.from({ length: count }, (_, index) => `word${index}`);

describe('the PDF kit', { timeout: 30_000 }, () => {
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
    pdf.paragraph('a🦕b\u0001c نور');
    expect((await pagesOf(await pdf.finish()))[0]).toContain('a□b□c □□□');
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
