import { encode } from 'uqr';

import { dateIn, longDay, type FileData } from '@sprout/core';

import { GAP, ink, page, PdfWriter, textStyles } from '../../files/pdf';

interface Slip {
  child: string;
  className: string;
  code: string;
  link: string;
  expiresAt: string;
}

interface Slips {
  title: string;
  kindergarten: string;
  timeZone: string;
  /** The web app's address, for somebody who cannot scan. */
  address: string;
  slips: Slip[];
}

const SLIP_HEIGHT = 174;
const PADDING = 14;
const QR_SIDE = 104;
const TEXT_WIDTH = page.width - QR_SIDE - 3 * PADDING;

/** Each run of dark modules in a row is one rectangle, and all are one path, so no seams show. */
function drawQrCode({ doc }: PdfWriter, text: string, x: number, y: number): void {
  const { data, size } = encode(text, { ecc: 'M', border: 0 });
  doc
    .save()
    .translate(x, y)
    .scale(QR_SIDE / size);
  for (const [row, modules] of data.entries()) {
    for (const run of modules.map(Number).join('').matchAll(/1+/g))
      doc.rect(run.index, row, run[0].length, 1);
  }
  doc.fill('black').restore();
}

function lastMoment(instant: string, timeZone: string): string {
  const time = new Date(instant).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  return `${longDay(dateIn(timeZone, Date.parse(instant)))} at ${time}`;
}

function drawSlip(pdf: PdfWriter, slip: Slip, { kindergarten, timeZone, address }: Slips): void {
  pdf.keep(SLIP_HEIGHT);
  const top = pdf.y;
  pdf.doc
    .save()
    .rect(page.left, top, page.width, SLIP_HEIGHT)
    .dash(4, { space: 3 })
    .lineWidth(0.6)
    .stroke(ink.muted)
    .restore();

  const qr = { x: page.left + page.width - PADDING - QR_SIDE, width: QR_SIDE };
  drawQrCode(pdf, slip.link, qr.x, top + PADDING);
  pdf.textAt(
    slip.code,
    { ...qr, y: top + PADDING + QR_SIDE + PADDING },
    { size: 18, bold: true, align: 'center' }
  );

  const box = { x: page.left + PADDING, y: top + PADDING - 2, width: TEXT_WIDTH };
  box.y += pdf.textAt(`${slip.className} · ${kindergarten}`, box, textStyles.small, 1);
  box.y += pdf.textAt(`For the family of ${slip.child}`, box, textStyles.heading, 3) + GAP / 2;
  for (const step of [
    `1. Scan the square with your phone’s camera, or open:\n${address}`,
    '2. Register, or sign in. If you are asked for a code, it is under the square.',
    '3. Say what you are to the child. Their reports and photos then open.',
  ])
    box.y += pdf.textAt(step, box, { size: 9.5 }, 3);
  pdf.textAt(
    `Works once, until ${lastMoment(slip.expiresAt, timeZone)}. Do not pass it on.`,
    { ...box, y: top + SLIP_HEIGHT - PADDING - 12 },
    textStyles.strong,
    1
  );
  pdf.space(SLIP_HEIGHT);
}

/** Four slips to a page, to be cut apart. Each class starts a page. */
export function slipsPdf(input: Slips): Promise<FileData> {
  const pdf = new PdfWriter(input.title);
  for (const [index, slip] of input.slips.entries()) {
    if (slip.className !== input.slips[index - 1]?.className)
      pdf.startPart({ owner: input.kindergarten, kind: 'Invitations', subject: slip.className });
    drawSlip(pdf, slip, input);
  }
  return pdf.finish();
}
