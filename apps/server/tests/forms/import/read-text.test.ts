import { describe, expect, it } from 'vitest';

import { refusalOf, rowsOf } from './support';

const HEADER = 'Dimension,Item,Max score,Guidance';
const CLEAN = `${HEADER}
Safety,Exits are clear,10,Walk both routes
Safety,"Medicines, tools",5,
Play,"The ""café"" corner",1,
`;
const EXPECTED = [
  ['Safety', 'Exits are clear', 10, 'Walk both routes'],
  ['Safety', 'Medicines, tools', 5, undefined],
  ['Play', 'The "café" corner', 1, undefined],
];
const separatedBy = separator => CLEAN.replace(/,(?! )/g, separator);
const utf16 = text => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('importing text', () => {
  it.each(
    Object.entries({
      'a clean file': CLEAN,
      'a byte-order mark, semicolons and decimal commas': `\ufeff${separatedBy(';')
        .replace(/;(\d+);/g, ';$1,0;')
        .replaceAll('\n', '\r\n')}`,
      'a sep= line': `sep=;\n${separatedBy(';')}`,
      'UTF-16 with tabs': utf16(separatedBy('\t')),
      'big-endian UTF-16': utf16(CLEAN).swap16(),
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'a space after each comma': separatedBy(', '),
      'titles and thousands of empty rows': `Our list, 2027\n,,,\n${CLEAN}${',,,\n'.repeat(60_000)}`,
      'Chinese headers': CLEAN.replace(HEADER, '维度,项目,分值（分）,说明'),
      'headers in other spellings': CLEAN.replace(HEADER, ' DOMAINS,indicator ,MAX_SCORE,notes'),
      'other ways to write a number': CLEAN.replace(',10,', ',1.0E+01,')
        .replace(',5,', ',５分,')
        .replace(',1,', ',1 point,'),
      'blank groups among tabs': separatedBy('\t').replace('Safety\t"', '\t"'),
      'other and extra columns': `No.,Criterion,Points,Section,Notes
1,Exits are clear,10,Safety,Walk both routes
2,"Medicines, tools",5,,
3,The "café" corner,1,Play`,
      'heading rows, a repeated header and totals': `${HEADER}
Safety,,,
,Exits are clear,10,Walk both routes
,"Medicines, tools",5,
,Subtotal,15,
${HEADER}
Play,"The ""café"" corner",1,
Total,,16,`,
      'one group spelled two ways, apart': `${HEADER}
Safety,Exits are clear,10,Walk both routes
Play,"The ""café"" corner",1,
 SAFE TY ,"Medicines, tools",5,`,
    })
  )('reads %s', async (_, file) => {
    expect(await rowsOf(file)).toEqual(EXPECTED);
  });

  it('reads a framework without a maximum, and ignores one that is there', async () => {
    const expected = [['健康', '"Free" play', undefined, undefined]];
    expect(await rowsOf('领域,指标\n健康,"Free" play', 'framework')).toEqual(expected);
    expect(await rowsOf('Domain,Item,Points\n健康,"Free" play,n/a', 'framework')).toEqual(expected);
  });

  it('names every bad line, counting the lines inside a cell', async () => {
    const error = await refusalOf(
      [
        HEADER,
        ',No group,5',
        'A,"Two\r\nlines",5',
        'A,Empty,',
        '',
        'A,Half,2.5',
        'A,,5',
        'A,Zero,0',
        'A,Big,101',
        'A,Thousand,"1,000"',
        'A,Fine,100',
      ].join('\r\n')
    );
    expect(error.status).toBe(400);
    expect(error.details.lines).toEqual([2, 5, 7, 8, 9, 10, 11]);
    expect(error.details.problems[2].message).toContain('“2.5”');
  });

  it.each([
    ['a comma outside quotation marks', 'Domain,Indicator\nHealth,Runs, jumps', 2, 'more cells'],
    ['a quotation mark left open', 'Domain,Indicator\nA,x\nA,"Runs\nA,y', 3, 'quotation mark'],
    ['one closed by a later row', 'Domain,Indicator\nA,"Runs\nA,"Hops"\nA,z', 2, 'quotation mark'],
    ['a domain with no indicator', 'Domain,Indicator\nA,\nB,x', 2, 'indicator is missing'],
    ['a doubled column', 'Domain,Item,Item\nA,x,y', 1, 'which column'],
    ['an overlong name, once', `Domain,Item\n${'g'.repeat(201)},x\n,y`, 2, 'At most 200'],
    ['no header', 'A,x\nA,y', 1, 'which column'],
    ['only a header', 'Title\nDomain,Indicator\n', 2, 'no indicators'],
    ['an empty file', '', 1, 'empty'],
  ])('refuses %s', async (_, file, line, words) => {
    const error = await refusalOf(file, 'framework');
    expect(error.details.lines).toEqual([line]);
    expect(error.message).toContain(words);
  });

  it('refuses other encodings by naming UTF-8', async () => {
    const gbk = Buffer.from('ceacb6c82ccfeec4bf2cb7d6d6b5', 'hex');
    for (const file of [gbk, Buffer.from(CLEAN, 'latin1'), Buffer.from(HEADER, 'utf16le')]) {
      expect(await refusalOf(file)).toMatchObject({
        status: 400,
        message: expect.stringContaining('UTF-8'),
      });
    }
  });

  it('takes 30 groups and 500 items, and no more', async () => {
    const file = (groups, items) =>
      [HEADER, ...Array.from({ length: items }, (_, n) => `G${n % groups},Item ${n},5`)].join('\n');
    expect(await rowsOf(file(30, 500))).toHaveLength(500);
    expect((await refusalOf(file(31, 31))).message).toBe(
      'Line 32: A checklist may have at most 30 dimensions.'
    );
    expect((await refusalOf(file(1, 600))).message).toBe(
      'Line 502: A checklist may have at most 500 items.'
    );
    expect((await refusalOf(file(1, 100_000))).message).toContain('at most 5000 lines');
  });
});
