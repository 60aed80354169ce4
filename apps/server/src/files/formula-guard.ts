/**
 * A spreadsheet runs a CSV cell that starts like a formula. A leading apostrophe keeps it text.
 * Text that already has such apostrophes gets one more, so that the guard can be taken off again.
 */
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export const guardFormula = (text: string): string =>
  FORMULA_START.test(text) ? `'${text}` : text;

export const unguardFormula = (text: string): string =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
