import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { readForm } from '../../../src/forms/import/read-form';

const EXPECTED = 'Safety: Gates latch 5, Exits are clear 3; Play: Sand is raked 5';
const HEADER = ['Section', 'Item', 'Points'];
const SAFETY = [
  ['Safety', 'Gates latch', 5],
  ['Safety', 'Exits are clear', 3],
];
const PLAY = [['Play', 'Sand is raked', 5]];

/** A text file may be written on one line, with a slash between its rows. */
const read = (file, choices?, kind = 'template') =>
  readForm({
    kind,
    choices,
    bytes: Buffer.from(typeof file === 'string' ? file.replaceAll(' / ', '\n') : file),
  });
const refusal = (...input) =>
  read(...input).then(
    () => undefined,
    error => error.details
  );
const outline = ({ groups }) =>
  groups
    .map(
      ({ name, items }) =>
        `${name}: ${items.map(item => [item.subgroup && `${item.subgroup} ›`, item.text, item.maxScore].filter(Boolean).join(' ')).join(', ')}`
    )
    .join('; ');
const skipped = preview => preview.skipped.map(({ sheet, line }) => [sheet, line]);

/** `edits` maps a part of the workbook to a text in it and what replaces that. */
async function workbook(sheets, edits = {}) {
  const parts = unzipSync(
    await writeExcelFile(
      Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))
    ).toBuffer()
  );
  for (const [path, [from, to]] of Object.entries(edits)) {
    parts[path] = strToU8(strFromU8(parts[path]).replace(from, to));
  }
  return zipSync(parts);
}

describe('a checklist as people lay it out', () => {
  it.each([
    [
      'numbering under "Item"',
      'Domain,Item,Description,Max / Safety,1.1,Gates latch,5 / Safety,1.2,Exits are clear,3 / Play,2.1,Sand is raked,5',
      [],
    ],
    [
      'totals in any column',
      'Section,Item,Points / Safety,Gates latch,5 / ,Exits are clear,3 / Safety,Subtotal,9 / Play,Sand is raked,5 / Play total,,5 / ,Total score,13',
      [4, 6, 7],
    ],
    [
      'a total that only its number gives away',
      'Section,Item,Points / Safety,Gates latch,5 / ,Exits are clear,3 / ,Sum,8 / Play,Sand is raked,5',
      [4],
    ],
    [
      'groups as rows without a maximum',
      'Item,Points / Safety, / Gates latch,5 / Exits are clear,3 / Play, / Sand is raked,5',
      [],
    ],
    [
      'groups as numbered rows',
      'No.,Item,Max / 1,Safety, / 1.1,Gates latch,5 / 1.2,Exits are clear,3 / 2,Play, / 2.1,Sand is raked,5',
      [],
    ],
    [
      'groups merged across the row',
      'No.,Item,Max / Safety,, / 1,Gates latch,5 / 2,Exits are clear,3 / Play,, / 3,Sand is raked,5',
      [],
    ],
    [
      'numbered groups that carry their sums',
      'No.,Item,Max / 1,Safety,8 / 1.1,Gates latch,5 / 1.2,Exits are clear,3 / 2,Play,5 / 2.1,Sand is raked,5',
      [2, 5],
    ],
    [
      'lettered and spaced totals, and a signature',
      'Area,Item,Max / Safety,Gates latch,5 / ,Exits are clear,3 / ,Indoor total,12 / Play,Sand is raked,5 / ,Part B total,5 / 总 分,,13 / Signed:,,',
      [4, 6, 7, 8],
    ],
    [
      'a table under each caption',
      'Our walk / Safety / Item,Max / Gates latch,5 / Exits are clear,3 / Play / Item,Max / Sand is raked,5',
      [1, 7],
    ],
    [
      'sparse columns before the item',
      'Area,Guidance,Tip,Item,Max / Safety,Try it,,Gates latch,5 / ,,Walk,Exits are clear,3 / Play,,,Sand is raked,5',
      [],
    ],
    [
      'a line to sign on',
      'Area,Item,Max / Safety,Gates latch,5 / ,Exits are clear,3 / Play,Sand is raked,5 / Auditor,______,',
      [5],
    ],
    [
      'two columns named for the item',
      '项目,检查内容,分值 / Safety,Gates latch,5 / ,Exits are clear,3 / Play,Sand is raked,5 / 合计,,13',
      [5],
    ],
    [
      'groups among the numbering',
      'Item,Description,Max / Safety,, / 1a,Gates latch,5 / 1b,Exits are clear,3 / Play,, / 2a,Sand is raked,5',
      [],
    ],
    [
      'a title on every page',
      'Our walk / Area,Item,Max / Safety,Gates latch,5 / Our walk / Area,Item,Max / ,Exits are clear,3 / Play,Sand is raked,5',
      [1, 4, 5],
    ],
    [
      'headings in two languages',
      '领域 Domain,项目 Item,分值/Points / Safety,Gates latch,5 / ,Exits are clear,3 / Play,Sand is raked,5',
      [],
    ],
  ])('is read with %s', async (_, file, lines) => {
    const preview = await read(file);
    expect(outline(preview)).toBe(EXPECTED);
    expect(skipped(preview)).toEqual(lines.map(line => [null, line]));
  });

  it.each([
    '一级指标,二级指标,三级指标,分值',
    '重点内容,关键指标,考查要点,分值',
    'Domain,Indicator,Question,Max',
    'Area,Category,Item,Max',
    'Domain,Standard,Item,Max',
    'Domain,Item,Description,Max',
  ])('keeps the middle of three levels under %s', async header => {
    expect(outline(await read(`${header} / Care,Health,Logs,5 / ,,Water,3 / ,Guard,Exits,5`))).toBe(
      'Care: Health › Logs 5, Health › Water 3, Guard › Exits 5'
    );
  });

  it.each([
    [
      'Area,Item,Yes,No,N/A,Comments / Garden,Gate,,,, / Kitchen,Fridge,,,,',
      'Garden: Gate 1; Kitchen: Fridge 1',
    ],
    ['No.,Item,Result, / ,,Yes,No / 1,Gate,, / 2,Fridge,x,', 'General: Gate 1, Fridge 1'],
    [
      'Item,Max score / Gates latch,5 / Total screen time is short,3',
      'General: Gates latch 5, Total screen time is short 3',
    ],
    [
      'Area,Item,Notes,Max / Hall,Floor,Mop,1 / Hall,Bins,Lid,1 / Yard,Floor,Sweep,1 / Yard,Bins,Empty,1',
      'Hall: Floor 1, Bins 1; Yard: Floor 1, Bins 1',
    ],
    [
      'Room:,,Checked by: / Item,Result,,Action / ,Yes,No, / INDOORS,,, / Exits,,, / Yard:,,, / Gate,,,',
      'INDOORS: Exits 1; Yard: Gate 1',
    ],
    [
      'No.,Item,Max / 1,Care, / 1.1,Meals, / 1.1.1,Menu,2 / 2,Play, / 2.1,Sand,1',
      'Care: Meals › Menu 2; Play: Sand 1',
    ],
  ])('reads %s', async (file, expected) => {
    expect(outline(await read(file))).toBe(expected);
  });

  it('reads a rubric, in which "Sum" is an indicator', async () => {
    const file =
      'Domain,Indicator,1,2,3,4,5,Try at home / Maths,Counts,a,b,c,d,e,Stairs / ,Sum,f,g,h,i,j,';
    expect((await read(file, {}, 'framework')).groups[0].items).toMatchObject([
      { text: 'Counts', levels: [...'abcde'], atHome: 'Stairs' },
      { text: 'Sum', levels: [...'fghij'] },
    ]);
    const ticked = await read('Domain,Indicator,1,2,3,4,5 / Maths,Counts,,x,,,', {}, 'framework');
    expect(ticked.groups[0].items[0].levels).toBeUndefined();
  });

  it('reads critical marks, and leaves a column of other words unused', async () => {
    const marks = async cells =>
      (await read(`Item,Max,Critical / ${cells}`)).groups[0].items.map(item => item.critical);
    expect(await marks('Gate,1,✓ / Sand,1,no / Bins,1,')).toEqual([true, undefined, undefined]);
    expect(await marks('Gate,1,High / Sand,1,x')).toEqual([undefined, undefined]);
  });
});

describe('what the user is asked', () => {
  it('is which column is which, with a guess to confirm', async () => {
    const file =
      'Quality area,Standard,What we expect,Weight / Safety,Premises,Gates latch,5 / Safety,Premises,Exits are clear,3 / Play,Outdoors,Sand is raked,5';
    const { needs, tables } = await refusal(file);
    expect(needs).toBe('columns');
    expect(tables[0].columns.map(column => column.role)).toEqual([
      'group',
      'subgroup',
      'text',
      'maxScore',
    ]);

    const preview = await read(file, { columns: { 0: ['group', null, 'text', 'maxScore'] } });
    expect(outline(preview)).toBe(EXPECTED);
    expect(preview.tables[0].columns[1]).toEqual({
      heading: 'Standard',
      samples: ['Premises', 'Outdoors'],
      role: null,
      reason: 'Nothing here is imported',
    });
  });

  it('includes a column that looks like the groups', async () => {
    const { needs, tables } = await refusal(
      'Subscale,Item,Max / Space,Room,7 / ,Chairs,7 / Subscale total,,14 / Care,Meals,7'
    );
    expect([needs, tables[0].columns[0].role]).toEqual(['columns', 'group']);
  });

  it('includes that there are no headings', async () => {
    const file = [...SAFETY, ...PLAY].map(row => row.join(';')).join('\n');
    expect((await refusal(file)).needs).toBe('columns');
    const choices = { headerLines: { 0: 0 }, columns: { 0: ['group', 'text', 'maxScore'] } };
    expect(outline(await read(file, choices))).toBe(EXPECTED);
  });

  it('is one maximum, where the file has none', async () => {
    const file = 'Area,Item,Score / Yard,Gate, / Yard,Sand,';
    expect((await refusal(file)).needs).toBe('maxScore');
    expect(outline(await read(file, { maxScore: 4 }))).toBe('Yard: Gate 4, Sand 4');
  });

  it('lets a bad row be left out', async () => {
    const file = 'Area,Item,Max / Yard,Gate,2 / ,Percentage,';
    const { problems } = await refusal(file);
    const preview = await read(file, { rows: { [problems[0].key]: false } });
    expect([outline(preview), skipped(preview)]).toEqual(['Yard: Gate 2', [[null, 3]]]);
  });
});

describe('the sheets of a workbook', () => {
  it('are all read when they hold different groups, whatever the order of their columns', async () => {
    const play = [HEADER, ...PLAY].map(row => row.toReversed());
    const preview = await read(
      await workbook({ Cover: [['About']], A: [HEADER, ...SAFETY], B: play })
    );
    expect([outline(preview), skipped(preview), preview.versions]).toEqual([
      EXPECTED,
      [['Cover', null]],
      [],
    ]);
  });

  it('name the groups when no column does', async () => {
    const sheet = rows => [HEADER, ...rows, [null, 'Total', 9]].map(row => row.slice(1));
    expect(outline(await read(await workbook({ Safety: sheet(SAFETY), Play: sheet(PLAY) })))).toBe(
      EXPECTED
    );
  });

  it('may name a group in a cell that is merged across its row', async () => {
    const group = value => [{ value, columnSpan: 3 }, null, null];
    const file = await workbook({
      List: [['Item', 'Yes', 'No'], group('Hall'), ['Exits'], ['Sockets'], group('Yard'), ['Gate']],
    });
    expect(outline(await read(file))).toBe('Hall: Exits 1, Sockets 1; Yard: Gate 1');
  });

  it('are offered as a choice when they look like versions', async () => {
    const file = await workbook({
      2026: [HEADER, ['Safety', 'Old', 5]],
      2027: [HEADER, ...SAFETY, ...PLAY],
    });
    const first = await read(file);
    expect([outline(first), first.versions, skipped(first)]).toEqual([
      'Safety: Old 5',
      [0, 1],
      [['2027', null]],
    ]);
    const chosen = await read(file, { sheets: { 0: false, 1: true } });
    expect([outline(chosen), chosen.versions]).toEqual([EXPECTED, []]);
  });

  it('are left out when hidden, as rows are, until they are put back', async () => {
    const file = await workbook(
      {
        Old: [HEADER, ['Care', 'Naps', 2]],
        New: [HEADER, ...SAFETY, ['Play', 'Retired', 1], [null, 'Sand is raked', 5]],
      },
      {
        'xl/workbook.xml': ['name="Old"', 'name="Old" state="veryHidden"'],
        'xl/worksheets/sheet2.xml': ['<row r="4"', '<row hidden="true" r="4"'],
      }
    );
    const preview = await read(file);
    expect([outline(preview), skipped(preview)]).toEqual([
      EXPECTED,
      [
        ['Old', null],
        ['New', 4],
      ],
    ]);
    const [sheet, row] = preview.skipped;
    expect(
      outline(await read(file, { sheets: { [sheet.key]: true }, rows: { [row.key]: true } }))
    ).toBe(
      'Care: Naps 2; Safety: Gates latch 5, Exits are clear 3; Play: Retired 1, Sand is raked 5'
    );
  });
});
