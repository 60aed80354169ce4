import { readFile } from 'node:fs/promises';

import type Heic from 'heic-decode';
import type { Metadata, Sharp } from 'sharp';

import { ApiError, LIMITS, type PhotoWidth } from '@sprout/core';

import type { FileSource } from './file-store';
import { type PhotoFormat, refuseUnreadable } from './photo-format';
import sharp from './sharp';

export interface SentPhoto {
  source: FileSource;
  format: PhotoFormat;
  /** Keeps its size and its format, where a photo is shrunk. */
  isAttachment: boolean;
}

export interface CleanPhoto {
  bytes: Uint8Array;
  format: Exclude<PhotoFormat, 'heic' | 'avif'>;
}

/** Above what the app sends. */
const SMALL_PIXELS = 3e6;
/** The most memory that decoding one photo may take. */
const DECODED_BYTES = 310e6;
/** An attached image with more is scaled down to this many, since encoding it takes memory too. */
const ATTACHMENT_PIXELS = 13e6;
/** Every decoder holds some hundred rows. */
const LONGEST_SIDE = 30_000;

function refuseOver(mostPixels: number, pixels: number, what: string): void {
  if (pixels <= mostPixels) return;
  const most = Math.floor(mostPixels / 1e6);
  throw new ApiError('too_large', `${what} may have at most ${most} megapixels`);
}

/** What each pixel costs a decoder that holds the whole image. The others hold a few rows. */
function bytesPerPixel(image: Metadata): number {
  const { format, isProgressive, channels, chromaSubsampling, depth } = image;
  if (format === 'jpeg')
    return isProgressive ? 2 * (chromaSubsampling === '4:2:0' ? 1.5 : channels) : 0;
  if (format === 'png') return isProgressive ? channels * (depth === 'ushort' ? 2 : 1) : 0;
  if (image.compression === 'av1') return 20;
  return format === 'heif' ? 12 : 6;
}

// Phone cameras write JPEGs that decode with harmless warnings, so only errors count.
const open = ({ source, format, isAttachment }: SentPhoto): Sharp =>
  sharp(source, {
    limitInputPixels: false,
    failOn: 'error',
    animated: isAttachment && ['gif', 'webp'].includes(format),
  });

/** `camera` is a plain JPEG, which is shrunk as it is read. A `large` one takes much memory. */
export type PhotoSize = 'small' | 'camera' | 'large';

/** Reads only the header. A photo with too many pixels is refused. */
export async function measurePhoto(photo: SentPhoto): Promise<PhotoSize> {
  const image = await open(photo).metadata().catch(refuseUnreadable);
  const pixels = image.width * image.height;
  if (photo.format === 'heic') refuseOver(LIMITS.heicPixels, pixels, 'A HEIC photo');
  refuseOver(LIMITS.photoPixels, pixels, 'A photo');
  if (Math.max(image.width, image.pageHeight ?? image.height) > LONGEST_SIDE)
    throw new ApiError('too_large', 'A photo may be at most 30,000 pixels wide or high');
  refuseOver(DECODED_BYTES / bytesPerPixel(image), pixels, 'A photo that is saved in this way');
  if (pixels <= SMALL_PIXELS && photo.format !== 'heic') return 'small';
  const isPlainJpeg = photo.format === 'jpeg' && !image.isProgressive;
  return isPlainJpeg && !photo.isAttachment ? 'camera' : 'large';
}

/** What `heic-decode` answers, of which its published types leave out the sizes and `dispose`. */
type HeicImages = (Awaited<ReturnType<typeof Heic.all>>[number] &
  Record<'width' | 'height', number>)[] & { dispose(): void };

/** sharp's own build reads a HEIC's header but not its pixels. These arrive upright. */
async function decodeHeic(source: FileSource): Promise<Sharp> {
  const { default: heic } = await import('heic-decode');
  const buffer = typeof source === 'string' ? await readFile(source) : source;
  const images = (await heic.all({ buffer })) as HeicImages;
  try {
    const [first] = images;
    refuseOver(LIMITS.heicPixels, first!.width * first!.height, 'A HEIC photo');
    const { data, width, height } = await first!.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

const asJpeg = (image: Sharp, quality: number): Sharp =>
  image.flatten({ background: 'white' }).jpeg({ quality });

async function encodeAttachment(image: Sharp, sent: PhotoFormat): Promise<CleanPhoto> {
  const { autoOrient: upright, width, height } = await image.metadata();
  const scale = Math.sqrt(ATTACHMENT_PIXELS / (width * height));
  if (scale < 1) image.resize(Math.floor(upright.width * scale));
  const format = sent === 'heic' || sent === 'avif' ? 'jpeg' : sent;
  // Full colour resolution keeps small coloured print sharp. Optimising would hold the whole image.
  if (format === 'jpeg')
    image
      .flatten({ background: 'white' })
      .jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false });
  else image.toFormat(format, format === 'webp' ? { quality: 92 } : {});
  return { bytes: await image.toBuffer(), format };
}

async function encodePhoto(image: Sharp, sent: PhotoFormat): Promise<CleanPhoto> {
  image.resize(LIMITS.photoSide, LIMITS.photoSide, { fit: 'inside', withoutEnlargement: true });
  return sent === 'png'
    ? { bytes: await image.png().toBuffer(), format: 'png' }
    : { bytes: await asJpeg(image, 82).toBuffer(), format: 'jpeg' };
}

/**
 * Re-encodes a photo that `measurePhoto` has passed: upright, and without its location or any other
 * metadata. Unless it is an attachment it is fitted within 1600 px, as a PNG if it was one and else as a JPEG.
 */
export async function cleanPhoto(photo: SentPhoto): Promise<CleanPhoto> {
  const { source, format, isAttachment } = photo;
  try {
    const image = format === 'heic' ? await decodeHeic(source) : open(photo).autoOrient();
    return await (isAttachment ? encodeAttachment : encodePhoto)(image, format);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    return refuseUnreadable();
  }
}

/** A stored photo as a JPEG that is at most `width` wide. */
export const copyPhoto = ({
  source,
  width,
}: {
  source: FileSource;
  width: PhotoWidth;
}): Promise<Uint8Array> =>
  asJpeg(sharp(source).resize({ width, withoutEnlargement: true }), 70).toBuffer();
