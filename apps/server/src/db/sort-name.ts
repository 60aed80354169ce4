import { foldText } from '@sprout/core';

import type { Db } from './database';

// Neither database knows pinyin and `Intl.Collator` gives no sort key. So a name is stored with a
// key of our own, in which each letter is replaced by its place in the collator's order.

const SORTED_CHARACTERS = 100;

const { compare } = new Intl.Collator('zh', { sensitivity: 'base' });

/** Gives a letter's key: its place among a range of letters, written as a character from `firstKey` on. */
function alphabet(first: number, last: number, firstKey: number): (letter: string) => string {
  let letters: string[] | undefined;
  return letter => {
    letters ??= Array.from({ length: last - first + 1 }, (_, offset) =>
      String.fromCodePoint(first + offset)
    )
      .filter(each => /[\p{L}\p{M}]/u.test(each))
      .sort(compare);
    let [place, end] = [0, letters.length];
    while (end - place > 1) {
      const middle = (place + end) >> 1;
      if (compare(letters[middle]!, letter) <= 0) place = middle;
      else end = middle;
    }
    // A letter that the range lacks follows the one before it.
    return (
      String.fromCodePoint(firstKey + place) +
      (compare(letters[place]!, letter) ? `\uffee${letter}` : '')
    );
  };
}

const latinKey = alphabet(0x61, 0x7a, 0x61);
const otherKey = alphabet(0x370, 0x30ff, 0x100);
const chineseKey = alphabet(0x3400, 0x9fff, 0x4e00);

function keyOf(letter: string): string {
  if (compare(letter, '') === 0) return '';
  if (/\p{Script=Latin}/u.test(letter)) return latinKey(letter);
  return /\p{Script=Han}/u.test(letter) ? chineseKey(letter) : otherKey(letter);
}

/** A key that sorts by bytes as a register does: Øyvind among the O's, Class 2 before Class 10, Chinese last and by pinyin. */
export function sortNameOf(name: string): string {
  const spelled = foldText(name)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/\d+/g, digits => digits.padStart(6, '0'))
    .replaceAll('æ', 'ae')
    .replaceAll('œ', 'oe')
    // Thai writes these vowels before the consonant that they follow.
    .replace(/([เ-ไ])(.)/gu, '$2$1');
  return [...spelled]
    .slice(0, SORTED_CHARACTERS)
    .join('')
    .replace(/[^ -~]/gu, keyOf);
}

/** Works out the stored keys anew. The collator's order of Chinese differs a little between versions of Node. */
export async function renewSortNames(db: Db): Promise<void> {
  for (const table of ['classes', 'areas', 'children'] as const) {
    for (const row of await db.selectFrom(table).select(['id', 'name', 'sortName']).execute()) {
      const sortName = sortNameOf(row.name);
      if (sortName !== row.sortName)
        await db.updateTable(table).set({ sortName }).where('id', '=', row.id).execute();
    }
  }
}
