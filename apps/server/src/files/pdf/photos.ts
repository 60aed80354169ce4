import { GAP, ink, page } from './look';
import type { PdfWriter } from './writer';

/** 216 dots to the inch: sharp on paper, at a small part of a stored photo's size. */
const PIXELS_PER_POINT = 3;

async function shrink(photo: Uint8Array, width: number, height: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(photo)
    .resize(Math.round(width * PIXELS_PER_POINT), Math.round(height * PIXELS_PER_POINT), {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: ink.paper })
    .jpeg({ quality: 75 })
    .toBuffer();
}

/** Stored photos in rows, each whole and at its own proportions. */
export async function drawPhotos(pdf: PdfWriter, photos: Uint8Array[], perRow = 4): Promise<void> {
  const width = (page.width - GAP * (perRow - 1)) / perRow;
  const height = width * 0.75;
  for (let start = 0; start < photos.length; start += perRow) {
    const row = await Promise.all(
      photos.slice(start, start + perRow).map(photo => shrink(photo, width, height))
    );
    pdf.keep(height);
    row.forEach((photo, index) => {
      const x = page.left + index * (width + GAP);
      pdf.doc.save().roundedRect(x, pdf.y, width, height, 6).clip();
      pdf.doc.rect(x, pdf.y, width, height).fill(ink.panel);
      pdf.doc.image(photo, x, pdf.y, { fit: [width, height], align: 'center', valign: 'center' });
      pdf.doc.restore();
    });
    pdf.space(height + GAP);
  }
}
