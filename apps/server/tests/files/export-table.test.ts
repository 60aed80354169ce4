import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';

import { exportTable } from '../../src/files/export-table';

const sheet = {
  name: 'Scores',
  header: ['Child', 'Born', 'Change', 'Count', 'Note'],
  rows: [
    ['林小禾', { date: '2022-03-01' }, { decimal: -0.5 }, 3, '=3 mats short'],
    ['Zoë Nguyễn', null, { decimal: 4 }, 0, '- fix shelf; "soon"\n_x0041_'],
  ],
};

describe('exportTable', () => {
  it('names the file after its title, as any system can store it', async () => {
    const nameOf = async title =>
      (await exportTable({ title, format: 'csv', sheets: [sheet] })).name;
    expect(await nameOf('../林小禾: "Spring"\n2026/27')).toBe('林小禾 Spring 2026 27.csv');
    expect(await nameOf('???')).toBe('Sprout.csv');
    expect(Buffer.byteLength(await nameOf('🦕'.repeat(200)))).toBeLessThan(255);
  });

  it('writes a CSV with a byte-order mark, in which text never starts a formula', async () => {
    const { bytes } = await exportTable({ title: 'Scores', format: 'csv', sheets: [sheet] });
    expect(Buffer.from(bytes).toString()).toBe(
      '\ufeffChild,Born,Change,Count,Note\r\n' +
        "林小禾,2022-03-01,-0.5,3,'=3 mats short\r\n" +
        'Zoë Nguyễn,,4.0,0,"\'- fix shelf; ""soon""\n_x0041_"\r\n'
    );
  });

  it('writes a workbook whose cells keep their types', async () => {
    const empty = { name: 'Empty', header: ['A'], rows: [] };
    const { bytes } = await exportTable({
      title: 'Scores',
      format: 'xlsx',
      sheets: [sheet, empty],
    });

    const [first, second] = await readExcelFile(Buffer.from(bytes));
    expect(first.data.slice(1)).toEqual([
      ['林小禾', new Date('2022-03-01T00:00:00Z'), -0.5, 3, '=3 mats short'],
      ['Zoë Nguyễn', null, 4, 0, '- fix shelf; "soon"\n_x0041_'],
    ]);
    expect(second).toEqual({ sheet: 'Empty', data: [['A']] });
    const xml = strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);
    expect(xml).toContain('<v>44621</v>');
    expect(xml).not.toContain('<f>');
  });

  it.each([499, 1200])(
    'writes all of %d wide rows that are made as they are needed',
    async count => {
      const header = Array.from({ length: 60 }, (_, column) => `<${column}> & more`);
      const rows = Array.from({ length: count }, (_, row) =>
        header.map((_, column) => row * column)
      );
      const write = format =>
        exportTable({
          title: 'Long',
          format,
          sheets: [{ name: 'Long', header, rows: rows.values() }],
        });

      const [{ data }] = await readExcelFile(Buffer.from((await write('xlsx')).bytes));
      expect(data).toEqual([header, ...rows]);
      expect(Buffer.from((await write('csv')).bytes).toString()).toBe(
        `\ufeff${[header, ...rows].join('\r\n')}\r\n`
      );
    }
  );

  it('goes on in a further sheet past Excel’s 16,384 columns, and loses no cell', async () => {
    const numbers = Array.from({ length: 16_390 }, (_, at) => at);
    const wide = {
      name: 'Records',
      header: numbers.map(String),
      rows: [numbers, numbers].values(),
    };
    const { bytes } = await exportTable({ title: 'Wide', format: 'xlsx', sheets: [wide, sheet] });

    const [first, second, third] = await readExcelFile(Buffer.from(bytes));

    expect([first.sheet, second.sheet, third.sheet]).toEqual(['Records', 'Records (2)', 'Scores']);
    expect(first.data[2]).toEqual(numbers.slice(0, 16_384));
    expect(second.data[2]).toEqual([...numbers.slice(0, 8), ...numbers.slice(16_384)]);
  });
});
