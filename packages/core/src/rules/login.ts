const EMAIL = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PHONE = /^\+?\d{5,20}$/;
// Contact apps copy numbers with typographic dashes.
const PHONE_PUNCTUATION = /[\s.()[\]\-\u2010-\u2015\u2212]/g;

/** Without the direction marks and zero-width spaces that come along when text is pasted. */
export const visiblePart = (typed: string): string =>
  typed.replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '').trim();

/** The form in which two spellings of one phone number or e-mail address are equal; null if it is neither. */
export function loginKey(typed: string): string | null {
  const text = visiblePart(typed.normalize('NFKC'));
  if (EMAIL.test(text)) return text.toLowerCase();
  const digits = text.replace(PHONE_PUNCTUATION, '');
  return PHONE.test(digits) ? digits : null;
}
