const EMAIL = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PHONE = /^\+?\d{5,20}$/;
// Contact apps copy numbers with typographic dashes and invisible direction marks.
const PHONE_PUNCTUATION = /[\s.()[\]\-\u2010-\u2015\u2212\u200e\u200f\u202a-\u202e]/g;

/** The form in which two spellings of one phone number or e-mail address are equal; null if it is neither. */
export function loginKey(typed: string): string | null {
  const text = typed.normalize('NFKC').trim();
  if (EMAIL.test(text)) return text.toLowerCase();
  const digits = text.replace(PHONE_PUNCTUATION, '');
  return PHONE.test(digits) ? digits : null;
}
