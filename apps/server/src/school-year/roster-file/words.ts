import { type Child, nameKey, type RosterColumn } from '@sprout/core';

const SEX_WORDS: Record<Child['sex'], RegExp> = {
  female: /^(f|g|w|female|girl|女|女孩|女生|女童)\.?$/,
  male: /^(m|b|male|boy|男|男孩|男生|男童)\.?$/,
  unspecified:
    /^([xu?/–—-]|n\/?a|other|unknown|unspecified|not(stated|given)|non-?binary|prefernottosay|未知|其他|不详)?$/,
};

const SEXES = Object.keys(SEX_WORDS) as Child['sex'][];

/** Undefined for a word that is not known. */
export const sexIn = (cell: string): Child['sex'] | undefined =>
  SEXES.find(sex => SEX_WORDS[sex].test(nameKey(cell)));

/** Chinese, Japanese and Korean names put the family's first, with no space. */
const FAMILY_FIRST = /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー\s]+$/u;

export const tidied = (cell: string): string =>
  cell
    .replace(/[\u200b\u2060]/g, '')
    .normalize()
    .replace(/\s+/g, ' ')
    .trim();

export function nameIn({
  name = '',
  firstName = '',
  lastName = '',
}: Partial<Record<RosterColumn, string>>): string {
  const joined = FAMILY_FIRST.test(firstName + lastName)
    ? lastName + firstName
    : `${firstName} ${lastName}`;
  // A register spaces out a name of two characters to the width of three.
  return tidied(name || joined).replace(/^(\p{sc=Han}) (\p{sc=Han})$/u, '$1$2');
}

const GENERAL_LABEL =
  /^(sheet|table|tabelle|feuil|hoja|blad|data|list|roster|register|children|pupils|students|all|工作表|花名册|名单)[\d\W]*$/;

/** The class that a sheet's name or a caption gives, if it gives one. */
export function classInLabel(label: string | null): string {
  const name = tidied(label ?? '').replace(/^(class|room|group|班级)\s*[:：]\s*/i, '');
  return GENERAL_LABEL.test(nameKey(name)) ? '' : name;
}

/** Of the spellings of one name, the first that has both capitals and small letters. */
export const bestSpelling = (spellings: string[]): string | undefined =>
  spellings.find(name => name !== name.toLowerCase() && name !== name.toUpperCase()) ??
  spellings[0];
