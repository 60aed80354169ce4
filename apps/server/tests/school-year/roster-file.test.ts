import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { plusDays } from '@sprout/core';

import { readRoster } from '../../src/school-year/roster-file/read-roster';
import { setUp } from '../support/vitest';

const CLEAN =
  'Name,Birth date,Sex,Class / Zoë Nguyễn,2022-03-01,female,Sunflower / 林小禾,2022-11-23,female,Sunflower / Omar Haddad,2023-04-05,male,Maple';
const EXPECTED = [
  ['Zoë Nguyễn', '2022-03-01', 'female', 'Sunflower', null],
  ['林小禾', '2022-11-23', 'female', 'Sunflower', null],
  ['Omar Haddad', '2023-04-05', 'male', 'Maple', null],
];

/** A text file may be written on one line, with a slash between its rows. */
const bytesOf = file => Buffer.from(typeof file === 'string' ? file.replaceAll(' / ', '\n') : file);
const read = (file, more = {}) =>
  readRoster({ bytes: bytesOf(file), today: '2027-01-06', children: [], classNames: [], ...more });
const rowsOf = async (file, more?) =>
  (await read(file, more)).rows.map(row => [
    row.name,
    row.birthDate,
    row.sex,
    row.className,
    row.problem,
  ]);
const refusal = file =>
  read(file).then(
    () => undefined,
    error => error.details
  );
const withDates = dates =>
  ['Name;DOB', ...dates.map((date, at) => `Child ${at};${date}`)].join('\n');
const datesOf = async (dates, more?) =>
  (await read(withDates(dates), more)).rows.map(row => row.birthDate);

describe('a roster as people lay it out', () => {
  it.each([
    ['clean', CLEAN],
    [
      'day first',
      'Children 2026/27;;;; / No.;Child’s name;D.O.B.;Gender;Room / 1;Zoë  Nguyễn;01/03/2022;F;sunflower / 2;林小禾 ;23/11/2022;Girl;Sunflower / 3;Omar Haddad;5/4/23;boy;Maple',
    ],
    [
      'month first, names in two',
      'First name,Last name,Date of birth,Sex,Classroom,Allergies / Zoë,Nguyễn,3/1/2022,F,Sunflower, / 小禾,林,11/23/2022,F,,eggs / Omar,Haddad,"April 5, 2023",M,Maple,',
    ],
    [
      'a name and a surname',
      'Surname,Name,Born,M/F,Group / Nguyễn,Zoë,1st Mar 2022,f,Sunflower / 林,小禾,23-Nov-22,f, / Haddad,Omar,20230405,m,Maple / Total,3,,,',
    ],
    [
      'Chinese',
      '班级,序号,姓名,性别,出生年月日,家长姓名 / Sunflower,,,,, / ,1,Zoë Nguyễn,女,2022年3月1日,甲 / ,2,林小禾,女,2022.11.23,乙 / Maple,3,Omar Haddad,男,2023/4/5 0:00,丙',
    ],
    [
      'a list under each class',
      'Class: Sunflower / Pupil,DOB,Sex / Zoë Nguyễn,44621,F / 林小禾,2022-11-23,F / Class: Maple / Pupil,DOB,Sex / Omar Haddad,2023-04-05,M',
    ],
  ])('is read when it is %s', async (_, file) => {
    expect(await rowsOf(file)).toEqual(EXPECTED);
  });

  it('is read from a sheet per class, with each date as it is stored and not as it is shown', async () => {
    const header = ['Student', 'Birthday', 'Sex'];
    const day = date => ({ value: new Date(date), format: 'mm/dd/yy' });
    const file = await writeExcelFile([
      {
        sheet: 'Sunflower',
        data: [header, ['Zoë Nguyễn', day('2022-03-01'), 'F'], ['林小禾', 20221123, 'F']],
      },
      { sheet: 'Maple', data: [header, ['Omar Haddad', day('2023-04-05'), 'M']] },
      {
        sheet: 'Parents',
        data: [
          ['Name', 'Phone'],
          ['Ann Haddad', '555'],
        ],
      },
    ]).toBuffer();
    expect(await rowsOf(file)).toEqual(EXPECTED);
    expect((await read(file)).skipped).toMatchObject([{ sheet: 'Parents', line: null }]);
  });

  it('is read with each class in a cell that is merged across its row', async () => {
    const banner = value => [{ value, columnSpan: 3 }, null, null];
    const [zoe, lin, omar] = EXPECTED.map(row => row.slice(0, 3));
    const file = await writeExcelFile([
      ['Name', 'Born', 'Sex'],
      banner('Sunflower'),
      zoe,
      lin,
      banner('Maple'),
      omar,
    ]).toBuffer();
    expect(await rowsOf(file)).toEqual(EXPECTED);
  });

  it('is asked about under unknown headings, with a guess', async () => {
    const { needs, tables } = await refusal(
      'Gruppe;Kind;Geboren / Bären;Ada;23.11.2022 / Bären;Ben;01.03.2022'
    );
    expect([needs, tables[0].columns.map(column => column.role)]).toEqual([
      'columns',
      ['className', 'name', 'birthDate'],
    ]);
  });

  it('names each bad row with its reason, and keeps the good ones', async () => {
    const { rows } = await read(
      'Name,Birth date,Sex / Ada Moss,2022-03-01, / Ben,2022-02-30, / ,2022-05-05, / ADA MOSS,2022-03-01, / Cai,2012-06-01, / Di,2028-01-01, / Ed,2022-05, / Flo,, / Gus,2022-05-05,2'
    );
    expect(rows.map(row => row.problem)).toEqual([
      null,
      ...[
        'does not exist',
        'name is missing',
        'repeats line 2',
        '14 years old',
        'future',
        'not a full date',
        'date is missing',
        'sex',
      ].map(words => expect.stringContaining(words)),
    ]);
    expect(rows[0]).toMatchObject({ line: 2, className: null, childId: null });
  });
});

describe('the order of day and month', () => {
  it('is decided for the whole file', async () => {
    expect(await datesOf(['3/1/2022', '11/23/2022'])).toEqual(['2022-03-01', '2022-11-23']);
    expect(await datesOf(['3/3/2022', '2022-01-02'])).toEqual(['2022-03-03', '2022-01-02']);
  });

  it.each([
    [
      ['01/03/2022', '05/04/2023'],
      ['dmy', 'mdy'],
    ],
    [
      ['13/01/2022', '01/13/2022', '02/03/2022'],
      ['dmy', 'mdy'],
    ],
    [['22.11.23'], ['dmy', 'ymd']],
  ])('is asked for in %j', async (dates, orders) => {
    const { needs, dateExample } = await refusal(withDates(dates));
    expect([needs, dateExample.days.map(day => day.order)]).toEqual(['dateOrder', orders]);
  });

  it('is never guessed wrong', async () => {
    const days = fc.array(
      fc.nat(1500).map(n => plusDays('2020-06-01', n)),
      { minLength: 1, maxLength: 4 }
    );
    await fc.assert(
      fc.asyncProperty(
        days,
        fc.constantFrom('dmy', 'mdy', 'ymd'),
        fc.constantFrom('/', '.', '-'),
        fc.boolean(),
        async (dates, dateOrder, between, short) => {
          const written = dates.map(date => {
            const [year, m, d] = date.split('-');
            const parts = { y: short ? year.slice(2) : year, m: Number(m), d: Number(d) };
            return [...dateOrder].map(letter => parts[letter]).join(between);
          });
          const found = await datesOf(written).catch(
            error => error.details.needs === 'dateOrder' && datesOf(written, { dateOrder })
          );
          expect(found).toEqual(dates);
        }
      ),
      { numRuns: 300 }
    );
  });
});

it.each(['csv', 'xlsx'])(
  'recognises every child of its own %s export, and one who has left',
  async format => {
    const { principal, kindergartenId, childId, addChild, addClass } = await setUp();
    const { api } = principal;
    const maple = await addClass('Maple');
    const [zed, eva] = [
      await addChild(maple.id, '=Zed'),
      await addChild(maple.id, 'Éva', '2022-01-02'),
    ];
    const file = await api.exportChildren({ kindergartenId, format });
    await api.updateChild({ id: eva.id, archived: true });

    const { rows, skipped } = await api.importChildren({ kindergartenId, file });
    expect(skipped).toEqual([]);
    expect(rows.map(row => [row.childId, row.className, row.problem])).toEqual([
      [zed.id, 'Maple', null],
      [eva.id, 'Maple', null],
      [childId, 'Sunflower', null],
    ]);
  }
);
