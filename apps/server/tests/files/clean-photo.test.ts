import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { cleanPhoto } from '../../src/files/clean-photo';

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

describe('cleanPhoto', () => {
  it('turns a portrait photo upright, shrinks it and drops its location', async () => {
    const photo = await blank(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(photo.includes('SecretCam')).toBe(true);

    const { bytes, contentType } = await cleanPhoto(photo);

    const { format, width, height, exif, icc, orientation } = await sharp(bytes).metadata();
    expect([contentType, format, width, height]).toEqual(['image/jpeg', 'jpeg', 1200, 1600]);
    expect([exif, icc, orientation]).toEqual([undefined, undefined, undefined]);
  });

  it.each([
    ['png', 'png'],
    ['webp', 'jpeg'],
    ['gif', 'jpeg'],
  ])('stores a small %s as a %s of the same size', async (from, to) => {
    const { bytes, contentType } = await cleanPhoto(await blank(40, 30).toFormat(from).toBuffer());
    expect(contentType).toBe(`image/${to}`);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: to, width: 40, height: 30 });
  });

  it('refuses a small file with huge dimensions without decoding it', async () => {
    const png = await blank(8, 8).png().toBuffer();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expect(cleanPhoto(png)).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining('100 megapixels'),
    });
  });

  it('refuses what is empty, cut off, text or a drawing', async () => {
    const jpeg = await blank(800, 600).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of ['', jpeg.subarray(0, jpeg.length / 2), 'hello', svg]) {
      await expect(cleanPhoto(Buffer.from(bytes))).rejects.toMatchObject({ status: 400 });
    }
  });
});
