import { GAP, ink, page, textStyles } from './look';
import type { PdfWriter } from './writer';
import { inBatches } from '../../db/batches';
import type { FileSource } from '../file-store';

/** 216 dots to the inch: sharp on paper, at a small part of a stored photo's size. */
const PIXELS_PER_POINT = 3;

/** Nothing, if the photo's file is lost or damaged. */
async function shrink(photo: FileSource, width: number, height: number): Promise<Buffer | null> {
  const { default: sharp } = await import('../sharp');
  return sharp(photo)
    .resize(Math.round(width * PIXELS_PER_POINT), Math.round(height * PIXELS_PER_POINT), {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: ink.paper })
    .jpeg({ quality: 75 })
    .toBuffer()
    .catch(() => null);
}

/** A stored photo in a box, whole and at its own proportions. A lost one is marked as missing. */
export async function drawPhoto(
  pdf: PdfWriter,
  source: FileSource,
  { x, y, width, height }: { x: number; y: number; width: number; height: number }
): Promise<void> {
  const photo = await shrink(source, width, height);
  pdf.doc.save().roundedRect(x, y, width, height, 6).clip();
  pdf.doc.rect(x, y, width, height).fill(ink.panel);
  if (photo)
    pdf.doc.image(photo, x, y, { fit: [width, height], align: 'center', valign: 'center' });
  else {
    const middle = { x, y: y + height / 2 - 6, width };
    pdf.textAt('Photo missing', middle, { ...textStyles.small, align: 'center' });
  }
  pdf.doc.restore();
}

/** Stored photos in rows. */
export async function drawPhotos(pdf: PdfWriter, photos: FileSource[], perRow = 4): Promise<void> {
  const width = (page.width - GAP * (perRow - 1)) / perRow;
  const height = width * 0.75;
  for (const row of inBatches(photos, perRow)) {
    pdf.keep(height);
    for (const [index, source] of row.entries())
      await drawPhoto(pdf, source, {
        x: page.left + index * (width + GAP),
        y: pdf.y,
        width,
        height,
      });
    pdf.space(height + GAP);
  }
}
