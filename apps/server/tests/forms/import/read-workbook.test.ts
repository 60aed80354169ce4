import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { refusalOf, rowsOf } from './support';

const HEADER = ['Dimension', 'Item', 'Max score'];
const SHEET = 'xl/worksheets/sheet1.xml';
const workbook = rows => writeExcelFile(rows).toBuffer();

/** A workbook with a header, and under it rows written as Excel stores them. */
async function withRawRows(xml) {
  const parts = unzipSync(await workbook([HEADER]));
  parts[SHEET] = strToU8(strFromU8(parts[SHEET]).replace('</sheetData>', `${xml}</sheetData>`));
  return zipSync(parts);
}

describe('importing a workbook', () => {
  it('finds the list behind a cover sheet and a title, with merged groups', async () => {
    const file = await writeExcelFile([
      { sheet: 'Cover', data: [['About this list']] },
      {
        sheet: 'List',
        data: [
          ['Title'],
          [],
          HEADER,
          [{ value: 'Safety', rowSpan: 2 }, 'Exits', 10],
          [null, 'Kit', '5'],
        ],
      },
    ]).toBuffer();
    expect(await rowsOf(file)).toEqual([
      ['Safety', 'Exits', 10, undefined],
      ['Safety', 'Kit', 5, undefined],
    ]);
  });

  it('reads cells as Excel shows them', async () => {
    const file = await workbook([
      HEADER,
      [2027, { value: 1.1, format: '0.00' }, (0.1 + 0.2) * 10],
      [
        true,
        { value: new Date('2027-03-01'), format: 'd mmm yyyy' },
        { value: 4, format: '0" pts"' },
      ],
      [null, { value: 0.6, format: '0%' }, 1],
    ]);
    expect(await rowsOf(file)).toEqual([
      ['2027', '1.10', 3, undefined],
      ['TRUE', '1 Mar 2027', 4, undefined],
      ['TRUE', '60%', 1, undefined],
    ]);
  });

  it('reads the result of a formula, and text in several styles', async () => {
    const file = await withRawRows(
      '<row r="2"><c r="A2" t="str"><f>"R"&amp;"D"</f><v>R&amp;D</v></c>' +
        '<c r="B2" t="inlineStr"><is><r><t>Ex</t></r><r><t>its</t></r></is></c>' +
        '<c r="C2"><f>2*5</f><v>10</v></c></row>'
    );
    expect(await rowsOf(file)).toEqual([['R&D', 'Exits', 10, undefined]]);
  });

  it('names a cell in error by its row', async () => {
    const file = await withRawRows(
      '<row r="7"><c r="A7" t="e"><v>#REF!</v></c><c r="B7" t="str"><v>Exits</v></c><c r="C7"><v>5</v></c></row>'
    );
    expect((await refusalOf(file)).message).toBe('Line 7: The dimension shows the error #REF!.');
  });

  it('refuses a small workbook that unpacks huge, whatever size it states', async () => {
    const honest = Buffer.from(await withRawRows(' '.repeat(21 * 2 ** 20)));
    const lying = Buffer.from(honest);
    lying.writeUInt32LE(100, lying.indexOf(SHEET) - 8);
    lying.writeUInt32LE(100, lying.lastIndexOf(SHEET) - 22);
    for (const file of [honest, lying]) {
      expect(await refusalOf(file)).toMatchObject({
        status: 413,
        message: expect.stringContaining('20 MB'),
      });
    }
  });

  it('refuses a lone cell so far out that the sheet could not be held', async () => {
    const file = await withRawRows('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
    expect((await refusalOf(file)).message).toContain('at most 5000 rows');
  });

  it.each([
    ['<row/>', 100_000],
    ['<a/>', 500_000],
    ['<row r="1000000"/>', 1],
  ])('refuses %s, %i times, before parsing it', async (element, count) => {
    expect((await refusalOf(await withRawRows(element.repeat(count)))).message).toContain(
      'at most'
    );
  });

  it.each([
    ['', ''],
    ['<!--', '-->'],
    ['<![CDATA[', ']]>'],
    ['<a b="', '"/>'],
  ])(
    'refuses megabytes between "%s" and "%s", on which the reader would never end',
    async (start, end) => {
      const filler = `${' '.repeat(100_000)}${start && '<a/>'}`.repeat(50);
      expect((await refusalOf(await withRawRows(start + filler + end))).status).toBe(400);
    }
  );

  it('reads a workbook that unpacks to just under 20 MB', async () => {
    const row =
      '<row r="2"><c r="A2" t="str"><v>A</v></c><c r="B2" t="str"><v>B</v></c><c r="C2"><v>5</v></c></row>';
    const file = await withRawRows(row + `${' '.repeat(100_000)}<a/>`.repeat(209));
    expect(await rowsOf(file)).toHaveLength(1);
  });

  it('refuses one long text that is repeated in every row', async () => {
    const file = await workbook([HEADER, ...Array(400).fill(['A', 'x'.repeat(9000), 1])]);
    expect((await refusalOf(file)).message).toContain('characters');
  });

  it('refuses a cut-off workbook and another kind of archive', async () => {
    const whole = await workbook([HEADER, ['A', 'x', 1]]);
    for (const file of [
      whole.subarray(0, 900),
      zipSync({ 'word/document.xml': strToU8('<a/>') }),
    ]) {
      expect(await refusalOf(file)).toMatchObject({
        status: 400,
        message: expect.stringContaining('damaged'),
      });
    }
  });
});
