import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

const FONT_FILES = {
  inter: require.resolve('#fonts/inter/400Regular/Inter_400Regular.ttf'),
  interBold: require.resolve('#fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  noto: require.resolve('#fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  notoBold: require.resolve('#fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf'),
};

export type FontName = keyof typeof FONT_FILES;

export interface FontRun {
  font: FontName;
  text: string;
}

/** Printed in place of a character that no font has. */
export const MISSING_MARK = '□';

const loaded = new Map<FontName, { bytes: Buffer; glyphs: Font }>();

/** Reads a font on first use, so a document without Chinese never loads the 10 MB that hold it. */
export function loadFont(name: FontName): { bytes: Buffer; glyphs: Font } {
  let font = loaded.get(name);
  if (!font) {
    const bytes = readFileSync(FONT_FILES[name]);
    font = { bytes, glyphs: create(bytes) as Font };
    loaded.set(name, font);
  }
  return font;
}

/** Splits text into letters, each with its accents. */
export function letters(text: string): string[] {
  return text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
}

function covers(font: FontName, letter: string): boolean {
  const { glyphs } = loadFont(font);
  return [...letter].every(char => glyphs.hasGlyphForCodePoint(char.codePointAt(0) ?? 0));
}

/** Splits one line of text into stretches that a single font can print. */
export function fontRuns(text: string, bold: boolean): FontRun[] {
  const [latin, chinese]: [FontName, FontName] = bold
    ? ['interBold', 'notoBold']
    : ['inter', 'noto'];
  if (/^[ -~]*$/.test(text)) return [{ font: latin, text }];

  const runs: FontRun[] = [];
  for (const letter of letters(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''))) {
    const font = [latin, chinese].find(candidate => covers(candidate, letter));
    const next = font ? { font, text: letter } : { font: latin, text: MISSING_MARK };
    const last = runs.at(-1);
    if (last?.font === next.font) last.text += next.text;
    else runs.push(next);
  }
  return runs;
}
