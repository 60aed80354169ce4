import sharp from 'sharp';

import { ApiError, LIMITS } from '@sprout/core';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

// No photo is read twice, and one thread for each leaves the other cores to requests.
sharp.cache(false);
sharp.concurrency(1);

function refuseUnreadable(): never {
  throw new ApiError(
    'bad_input',
    'This photo is damaged, or is not a JPEG, PNG, WebP or GIF image'
  );
}

/**
 * Re-encodes a photo upright, within 1600 px and without its location or any other metadata.
 * A PNG stays a PNG and all else becomes a JPEG.
 */
export async function cleanPhoto(
  bytes: Uint8Array
): Promise<{ bytes: Uint8Array; contentType: 'image/jpeg' | 'image/png' }> {
  if (bytes.length === 0) refuseUnreadable();
  // Phone cameras write JPEGs that decode with harmless warnings, so only errors count.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(
      'too_large',
      `A photo may have at most ${LIMITS.photoPixels / 1e6} megapixels`
    );
  }

  image
    .autoOrient()
    .resize(LIMITS.photoSide, LIMITS.photoSide, { fit: 'inside', withoutEnlargement: true });
  if (format === 'png') image.png();
  else image.flatten({ background: 'white' }).jpeg({ quality: 82 });
  return {
    bytes: await image.toBuffer().catch(refuseUnreadable),
    contentType: format === 'png' ? 'image/png' : 'image/jpeg',
  };
}
