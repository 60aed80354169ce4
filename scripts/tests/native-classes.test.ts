import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { APP } from '../lib/process.js';

const require = createRequire(path.join(APP, 'package.json'));

/** Tailwind takes any word for a class, `filter` too. This takes one without a hyphen only after `className`. */
const extract = (line: string) =>
  line
    .split(/[\s"'`{}]+/)
    .filter(word => word.includes('-') || line.split('className')[1]?.includes(word));

/** Jest applies no class, and a browser understands more of them than a phone does. */
async function classesThatPhonesIgnore(raw: string) {
  vi.stubEnv('NATIVEWIND_OS', 'ios');
  const config = require('./tailwind.config.js');
  const sources = ['src/**/*.tsx', 'src/config/*.ts'].map(each => path.join(APP, each));
  const content = { files: [...sources, `!${path.join(APP, 'src/**/*.web.*')}`, { raw }], extract };
  const { css } = await require('postcss')([
    require('tailwindcss')({ ...config, content }),
  ]).process(await readFile(path.join(APP, 'global.css'), 'utf8'), { from: undefined });
  const { rules } = require('react-native-css-interop/dist/css-to-rn').cssToReactNativeRuntime(
    css,
    require('nativewind/dist/metro/common').cssToReactNativeRuntimeOptions
  );
  return Object.keys(rules).filter(name => rules[name].warnings?.length > 0);
}

test('every class in use means something on a phone', async () => {
  expect(await classesThatPhonesIgnore('float-left')).toEqual(['float-left']);
});
