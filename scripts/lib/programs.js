import { existsSync } from 'node:fs';
import path from 'node:path';

import { ScriptError } from './process.js';

/**
 * The first of `names` that is on PATH or in one of `otherFolders`.
 * @param {string[]} names
 * @param {string[]} [otherFolders]
 */
export function findProgram(names, otherFolders = []) {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), ...otherFolders];
  const suffix = process.platform === 'win32' ? '.exe' : '';
  return folders
    .flatMap(folder => names.map(name => path.join(folder, name + suffix)))
    .find(file => existsSync(file));
}

export function findChromium() {
  const chromium =
    process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
  if (chromium && existsSync(chromium)) return chromium;
  throw new ScriptError(
    'Chromium was not found. Install it (Debian: apt-get install chromium), ' +
      'or set CHROMIUM_PATH to Chromium or Chrome.'
  );
}
