import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

interface Family {
  /** The letters to look for in it. */
  script: RegExp;
  /** Regular, then bold. */
  files: [string, string?];
}

// In the order in which they are tried. The build copies each file that is named here.
// prettier-ignore
const FAMILIES = {
  latin: { script: /^(?!\p{Emoji_Presentation}|.+[\uFE0F\u20E3])/u, files: ['#fonts/inter/400Regular/Inter_400Regular.ttf', '#fonts/inter/600SemiBold/Inter_600SemiBold.ttf'] },
  arabic: { script: /^\p{scx=Arabic}/u, files: ['#fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf', '#fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf'] },
  hebrew: { script: /^\p{scx=Hebrew}/u, files: ['#fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf', '#fonts/noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf'] },
  thai: { script: /^\p{scx=Thai}/u, files: ['#fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf', '#fonts/noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf'] },
  devanagari: { script: /^\p{scx=Devanagari}/u, files: ['#fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf', '#fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf'] },
  bengali: { script: /^\p{scx=Bengali}/u, files: ['#fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf', '#fonts/noto-sans-bengali/600SemiBold/NotoSansBengali_600SemiBold.ttf'] },
  tamil: { script: /^\p{scx=Tamil}/u, files: ['#fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf', '#fonts/noto-sans-tamil/600SemiBold/NotoSansTamil_600SemiBold.ttf'] },
  ethiopic: { script: /^\p{scx=Ethiopic}/u, files: ['#fonts/noto-sans-ethiopic/400Regular/NotoSansEthiopic_400Regular.ttf', '#fonts/noto-sans-ethiopic/600SemiBold/NotoSansEthiopic_600SemiBold.ttf'] },
  korean: { script: /^\p{sc=Hangul}/u, files: ['#fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf', '#fonts/noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf'] },
  emoji: { script: /^\p{Emoji}/u, files: ['#fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'] },
  chinese: { script: /^/, files: ['#fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf', '#fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf'] },
} satisfies Record<string, Family>;

export type FamilyName = keyof typeof FAMILIES;

const FAMILY_NAMES = Object.keys(FAMILIES) as FamilyName[];

const loaded = new Map<string, Font>();

/** Reads a font on first use, so a document without Chinese never loads the 10 MB that hold it. */
export function loadFont(family: FamilyName, bold: boolean): Font {
  const { files }: Family = FAMILIES[family];
  const file = (bold && files[1]) || files[0];
  if (!loaded.has(file)) loaded.set(file, create(readFileSync(require.resolve(file))) as Font);
  return loaded.get(file)!;
}

/** The first family that can print a letter with all its marks. */
export function familyOf(letter: string, bold: boolean): FamilyName | undefined {
  const visible = [...letter.replace(/\p{Default_Ignorable_Code_Point}/gu, '')];
  return FAMILY_NAMES.find(
    family =>
      FAMILIES[family].script.test(letter) &&
      visible.every(char => loadFont(family, bold).hasGlyphForCodePoint(char.codePointAt(0)!))
  );
}
