// Draws the app's icon, Android's adaptive layer and the splash logo from the leaf on Sign in.
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { create } from 'fontkit';
import sharp from 'sharp';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SIDE = 1024;

const { light } = require('../apps/mobile/src/config/palette.json');
const font = /** @type {import('fontkit').Font} */ (
  create(readFileSync(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`)))
);
const { path, bbox } = font.glyphForCodePoint(require(`${ICONS}/glyphmaps/Ionicons.json`).leaf);

/** @param {number} radius */
const tile = radius =>
  `<rect width="${SIDE}" height="${SIDE}" rx="${radius}" fill="${light.logo}"/>`;

/** @param {number} share The leaf's width, as a share of the picture's. */
const leaf = share => {
  const scale = (SIDE * share) / bbox.width;
  const centred = path
    .translate(-(bbox.minX + bbox.maxX) / 2, -(bbox.minY + bbox.maxY) / 2)
    .scale(scale, -scale)
    .translate(SIDE / 2, SIDE / 2);
  return `<path d="${centred.toSVG()}" fill="${light['on-logo']}"/>`;
};

const drawings = { icon: tile(0) + leaf(0.54), logo: tile(284) + leaf(0.5), leaf: leaf(0.38) };

for (const [name, shapes] of Object.entries(drawings)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url)));
}
