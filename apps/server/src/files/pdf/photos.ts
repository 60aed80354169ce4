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

/** Stored photos in rows, each whole and at its own proportions. A lost one is marked as missing. */
export async function drawPhotos(pdf: PdfWriter, photos: FileSource[], perRow = 4): Promise<void> {
  const width = (page.width - GAP * (perRow - 1)) / perRow;
  const height = width * 0.75;
  for (const row of inBatches(photos, perRow)) {
    pdf.keep(height);
    for (const [index, source] of row.entries()) {
      const photo = await shrink(source, width, height);
      const x = page.left + index * (width + GAP);
      pdf.doc.save().roundedRect(x, pdf.y, width, height, 6).clip();
      pdf.doc.rect(x, pdf.y, width, height).fill(ink.panel);
      if (photo)
        pdf.doc.image(photo, x, pdf.y, { fit: [width, height], align: 'center', valign: 'center' });
      else {
        const middle = { x, y: pdf.y + height / 2 - 6, width };
        pdf.textAt('Photo missing', middle, { ...textStyles.small, align: 'center' });
      }
      pdf.doc.restore();
    }
    pdf.space(height + GAP);
  }
}
