import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compareNames } from '@sprout/core';

import { sortNameOf } from '../../src/db/sort-name';
import { setUp } from '../support/vitest';

it('pages children in the order of a register, with Chinese by pinyin', async () => {
  const { teacher, classId, addChild } = await setUp();
  const register = ['Æsa', 'Amara O.', 'Eva', 'Łukasz', 'Øyvind', 'Zed', '陈静', '李娜', '张伟'];
  for (const name of register.toReversed()) if (name !== 'Amara O.') await addChild(classId, name);
  const names: string[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await teacher.api.listChildren({ classId, limit: 2, cursor });
    names.push(...page.items.map(child => child.name));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(register);
});

it.each([
  'abdelnostzøłđéñßæœþŋÅŽ',
  'абгґеєиіїйјкяЁ',
  'αβγσςάΩ',
  '张陈李黎王欧阳子墨一安伟静娜',
  '김이박민준서가각',
  'あいかがんアイカ',
  'ابتمحعلي',
  'आरवशमािीुे',
])('gives keys that sort as the collator does, for %s', letters => {
  const name = fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(name, name, (a, b) => {
      const byKey = Buffer.compare(Buffer.from(sortNameOf(a)), Buffer.from(sortNameOf(b)));
      if (byKey === 0) expect(a.localeCompare(b, 'zh', { sensitivity: 'base' })).toBe(0);
      else expect(Math.sign(compareNames(a, b))).toBe(byKey);
    }),
    { seed: 17, numRuns: 500 }
  );
});
