import { execFileSync } from 'node:child_process';

import jsQR from 'jsqr';
import sharp from 'sharp';

/** Renders a PDF's first page, and scans its top quarter as a phone's camera would. */
export async function linkOnFirstSlip(pdf: Buffer): Promise<string> {
  const png = execFileSync('pdftoppm', ['-png', '-r', '100', '-singlefile', '-H', '340'], {
    input: pdf,
  });
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const found = jsQR(new Uint8ClampedArray(data), info.width, info.height);
  if (!found) throw new Error('The slip has no readable QR code');
  return found.data;
}
