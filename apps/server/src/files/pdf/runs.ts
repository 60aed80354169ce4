import bidiFactory from 'bidi-js';

import { familyOf, type FamilyName } from './fonts';

/** A stretch of a line that one font prints. */
export interface Run {
  family: FamilyName;
  text: string;
}

/** Printed in place of a character that no font has. */
const MISSING_MARK = '□';
/** Stands between fields, as in a name and a term, which keep their order whatever their scripts. */
const FIELD_MARK = '·';

const PLAIN = /^[ -~·]*$/;
const LETTER =
  /\p{RI}{2}|.(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200C|\u200D\p{Extended_Pictographic}?)*/gsu;
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** All but the joiners and tags, which say how Persian, Indic scripts and emoji are shaped. */
const UNSHAPING = /(?!\u200C|\u200D|[\u{E0020}-\u{E007F}])\p{Default_Ignorable_Code_Point}/gu;

const bidi = bidiFactory();

/** Splits text into letters, each with its marks, and an emoji with all that it is made of. */
export const letters = (text: string): string[] => text.match(LETTER) ?? [];

/** An English sentence that starts with an Arabic name is not, so most of its letters must agree. */
export function isRightToLeft(paragraph: string): boolean {
  if (!RIGHT_TO_LEFT.test(paragraph) || paragraph.includes(FIELD_MARK)) return false;
  const directions = (paragraph.match(/\p{L}/gu) ?? []).map(letter => RIGHT_TO_LEFT.test(letter));
  return directions[0] === true && directions.filter(Boolean).length * 2 > directions.length;
}

interface Placed {
  letter: string;
  /** It belongs to text that is read from the right. */
  backwards: boolean;
}

/** A line's letters from left to right, by the Unicode bidirectional algorithm. */
function placeLetters(line: string, rightToLeft: boolean): Placed[] {
  const all = letters(line);
  if (!rightToLeft && !RIGHT_TO_LEFT.test(line))
    return all.map(letter => ({ letter, backwards: false }));

  // The library counts UTF-16 units, so each letter goes in as one unit of its kind.
  const kinds = all.map(letter => {
    if (letter === FIELD_MARK) return 'a';
    return letter.codePointAt(0)! > 0xffff ? (/^\p{L}/u.test(letter) ? 'a' : '*') : letter[0];
  });
  const embedding = bidi.getEmbeddingLevels(kinds.join(''), rightToLeft ? 'rtl' : 'ltr');
  return bidi.getReorderedIndices(kinds.join(''), embedding).map(at => {
    const [letter, backwards] = [all[at]!, embedding.levels[at]! % 2 === 1];
    return { letter: (backwards && bidi.getMirroredCharacter(letter)) || letter, backwards };
  });
}

function printable(letter: string, bold: boolean): Run {
  if (PLAIN.test(letter)) return { family: 'latin', text: letter };
  const family = familyOf(letter, bold);
  if (!family) return { family: 'latin', text: MISSING_MARK };
  const dropped = ['latin', 'chinese', 'korean'].includes(family) ? INVISIBLE : UNSHAPING;
  return { family, text: letter.replace(dropped, '') };
}

/** Splits one line into stretches that a single font can print, from left to right. */
export function runsOf(line: string, bold: boolean, rightToLeft = false): Run[] {
  if (!rightToLeft && PLAIN.test(line)) return [{ family: 'latin', text: line }];

  const stretches: { family: FamilyName; backwards: boolean; parts: string[] }[] = [];
  for (const { letter, backwards } of placeLetters(line, rightToLeft)) {
    const { family, text } = printable(letter, bold);
    const last = stretches.at(-1);
    if (last?.family === family && last.backwards === backwards) last.parts.push(text);
    else if (text !== '') stretches.push({ family, backwards, parts: [text] });
  }
  // The font turns Arabic and Hebrew round itself as it shapes them, even their digits.
  return stretches.map(({ family, parts }) => ({
    family,
    text: (RIGHT_TO_LEFT.test(parts.join('')) ? parts.reverse() : parts).join(''),
  }));
}
