import { longDay, type Observation } from '@sprout/core';

import type { FileSource } from '../../files/file-store';
import { drawPhotos, GAP, page, textStyles, type PdfWriter } from '../../files/pdf';

/** By address. */
export type Photos = Map<string, FileSource>;

const PER_ROW = 4;
const PHOTO_WIDTH = (page.width - GAP * (PER_ROW - 1)) / PER_ROW;
const PHOTO_HEIGHT = PHOTO_WIDTH * 0.75;

/** The words stand beside one or two photos, and below more. */
async function drawMoment(pdf: PdfWriter, moment: Observation, photos: Photos): Promise<void> {
  const sources = moment.photoUrls.flatMap(url => photos.get(url) ?? []);
  const beside = sources.length <= 2;
  pdf.keep(sources.length > 0 ? PHOTO_HEIGHT : 30);
  const [top, sheet] = [pdf.y, pdf.doc.page];
  await drawPhotos(pdf, sources, PER_ROW);
  const below = pdf.y;

  if (beside) pdf.y = top;
  const indent = beside ? sources.length * (PHOTO_WIDTH + GAP) : 0;
  if (moment.text.trim()) pdf.paragraph(moment.text.trim(), textStyles.body, indent);
  pdf.paragraph(`${longDay(moment.observedOn)} · ${moment.authorName}`, textStyles.small, indent);
  pdf.space(4);
  if (beside && pdf.doc.page === sheet) pdf.y = Math.max(pdf.y, below);
}

export async function drawMoments(
  pdf: PdfWriter,
  moments: readonly Observation[],
  photos: Photos
): Promise<void> {
  if (moments.length > 0) pdf.heading('Moments', PHOTO_HEIGHT);
  for (const moment of moments) await drawMoment(pdf, moment, photos);
}
