import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { APP } from './process.js';

const SIDES = [180, 192, 512];
/** @param {number} side */
const iconName = side => `icon-${side}.png`;

/**
 * Lets a phone's browser install the exported web app, with its own icon and no address bar.
 * @param {string} folder
 */
export async function makeInstallable(folder) {
  const { default: sharp } = await import('sharp');
  for (const side of SIDES)
    await sharp(path.join(APP, 'assets/icon.png'))
      .resize(side)
      .toFile(path.join(folder, iconName(side)));

  const { light, dark } = JSON.parse(
    await readFile(path.join(APP, 'src/config/palette.json'), 'utf8')
  );
  const manifest = {
    name: 'Sprout',
    start_url: './',
    display: 'standalone',
    background_color: light.page,
    icons: SIDES.map(side => ({
      src: iconName(side),
      sizes: `${side}x${side}`,
      purpose: 'any maskable',
    })),
  };
  await writeFile(path.join(folder, 'manifest.json'), JSON.stringify(manifest));

  const head = [
    '<link rel="manifest" href="/app/manifest.json">',
    `<link rel="apple-touch-icon" href="/app/${iconName(180)}">`,
    `<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${dark.page}">`,
    `<meta name="theme-color" content="${light.page}">`,
  ].join('');
  const page = path.join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${head}</head>`));
}
