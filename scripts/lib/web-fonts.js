import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { APP } from './process.js';

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Every quoted word in the app's source. An icon's name is typed as a literal, so it is among them. */
async function quotedWords() {
  const source = path.join(APP, 'src');
  const files = (await readdir(source, { recursive: true })).filter(name => /\.tsx?$/.test(name));
  const texts = await Promise.all(files.map(name => readFile(path.join(source, name), 'utf8')));
  return new Set(texts.flatMap(text => text.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []));
}

/** Writes the icon font with only the icons that the app names, and answers its path. */
export async function writeIconFont() {
  const { default: subsetFont } = await import('subset-font');
  const require = createRequire(path.join(APP, 'package.json'));
  /** @type {Record<string, number>} */
  const glyphs = require(`${VENDOR}/glyphmaps/Ionicons.json`);
  const named = await quotedWords();
  const codes = Object.entries(glyphs).flatMap(([name, code]) => (named.has(name) ? [code] : []));
  const whole = await readFile(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  const file = path.join(APP, 'dist/icons/Ionicons.ttf');
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await subsetFont(whole, String.fromCodePoint(...codes)));
  return file;
}
