import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { APP } from './process.js';

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
/** Latin letters, accents, punctuation and signs. Other scripts are drawn in the system's font. */
const LATIN = [
  { from: 0x20, to: 0x36f },
  { from: 0x1e00, to: 0x1eff },
  { from: 0x2000, to: 0x22ff },
].flatMap(({ from, to }) => Array.from({ length: to - from + 1 }, (_, index) => from + index));
const OPTIONS = {
  targetFormat: /** @type {const} */ ('sfnt'),
  // Those of Inter's features that a browser applies unasked.
  keepFeatures: ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk'],
};

/** Every quoted word in the app's source. An icon's name is typed as a literal, so it is among them. */
async function quotedWords() {
  const source = path.join(APP, 'src');
  const files = (await readdir(source, { recursive: true })).filter(name => /\.tsx?$/.test(name));
  const texts = await Promise.all(files.map(name => readFile(path.join(source, name), 'utf8')));
  return new Set(texts.flatMap(text => text.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []));
}

/** Writes the fonts with only the icons that the app names and the Latin letters. Answers their folder. */
export async function writeWebFonts() {
  const { default: subsetFont } = await import('subset-font');
  const require = createRequire(path.join(APP, 'package.json'));
  /** @type {Record<string, number>} */
  const glyphs = require(`${VENDOR}/glyphmaps/Ionicons.json`);
  const named = await quotedWords();
  const icons = Object.entries(glyphs).flatMap(([name, code]) => (named.has(name) ? [code] : []));
  const fonts = [
    { source: `${VENDOR}/Fonts/Ionicons.ttf`, codes: icons },
    ...WEIGHTS.map(weight => ({
      source: `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
      codes: LATIN,
    })),
  ];

  const folder = path.join(APP, 'dist/fonts');
  await mkdir(folder, { recursive: true });
  for (const { source, codes } of fonts) {
    const whole = await readFile(require.resolve(source));
    const cut = await subsetFont(whole, String.fromCodePoint(...codes), OPTIONS);
    await writeFile(path.join(folder, path.basename(source)), cut);
  }
  return folder;
}
