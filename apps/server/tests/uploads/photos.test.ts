import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { uploadIdOf } from '@sprout/core';

import { smallSchool } from '../backup/support';
import { blankImage } from '../support/photos';
import { refusal, setUp, statusOf } from '../support/vitest';

/** 128 by 64, red on the left, marked to be turned a quarter clockwise, with a maker and a location. */
const SIDEWAYS_HEIC = await readFile(new URL('fixtures/sideways.heic', import.meta.url));

const tagged = (width: number, height: number) =>
  blankImage(width, height).withExifMerge({
    IFD0: { Make: 'SecretCam' },
    IFD3: { GPSLatitude: '51/1 30/1 0/1' },
  });

async function uploader() {
  const { backend, teacher, childId } = await setUp();
  const send = (bytes: Uint8Array, name = 'a', as?: 'attachment', contentType = '') =>
    teacher.api.createUpload({ file: { name, contentType, bytes }, as });
  const stored = async (...args: Parameters<typeof send>) => {
    const { url } = await send(...args);
    const file = await teacher.api.getUpload({ id: uploadIdOf(url) });
    expect(Buffer.from(file.bytes).includes('SecretCam')).toBe(false);
    const { format, width, height, exif } = await sharp(file.bytes).metadata();
    expect([file.contentType, exif]).toEqual([`image/${format}`, undefined]);
    return { url, bytes: file.bytes, shape: [file.name, format, width, height] };
  };
  return { backend, teacher, childId, send, stored };
}

describe('a photo', () => {
  it('is stood upright, shrunk and cleared of its location, whatever type it is sent as', async () => {
    const { stored } = await uploader();
    const photo = await tagged(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(photo.includes('SecretCam')).toBe(true);
    expect((await stored(photo)).shape).toEqual(['a.jpg', 'jpeg', 1200, 1600]);
  });

  it.each([
    ['png', 'png', 'menu.png'],
    ['webp', 'jpeg', 'menu.jpg'],
    ['gif', 'jpeg', 'menu.jpg'],
    ['avif', 'jpeg', 'menu.jpg'],
  ])('sent as %s is stored as %s, under a name that fits', async (from, to, name) => {
    const { stored } = await uploader();
    const photo = await tagged(40, 30).toFormat(from).toBuffer();
    expect((await stored(photo, `menu.${from}`)).shape).toEqual([name, to, 40, 30]);
  });

  it('from an iPhone, sent with no type, is stored as a clean and upright JPEG', async () => {
    const { stored } = await uploader();
    expect(SIDEWAYS_HEIC.includes('SecretCam')).toBe(true);

    const { shape, bytes } = await stored(SIDEWAYS_HEIC, 'IMG_1.HEIC');

    expect(shape).toEqual(['IMG_1.jpg', 'jpeg', 64, 128]);
    const [red, , blue] = await sharp(bytes).raw().toBuffer();
    expect([red > 200, blue < 50]).toEqual([true, true]);
  });

  it.each([
    [0, 20_000, '100 megapixels'],
    [1, 10_000, '77 megapixels'],
  ])('with too many pixels is refused unread (interlaced: %i)', async (interlaced, side, limit) => {
    const { send } = await uploader();
    const png = await blankImage().ensureAlpha().png().toBuffer();
    png.writeUInt32BE(side, 16);
    png.writeUInt32BE(side, 20);
    png[28] = interlaced;
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    const { status, message } = await refusal(send(png));
    expect([status, message]).toEqual([413, expect.stringContaining(limit)]);
  });

  it('that is one very long row is refused unread', async () => {
    const { send } = await uploader();
    const { message } = await refusal(send(await blankImage(30_001, 1).png().toBuffer()));
    expect(message).toContain('30,000 pixels');
  });

  it('that is cut off, text or a drawing is refused, and leaves no file', async () => {
    const { send, backend } = await uploader();
    const jpeg = await blankImage(800, 600).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const half = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);
    for (const bytes of ['', half(jpeg), half(SIDEWAYS_HEIC), 'hello', svg])
      expect(await statusOf(send(Buffer.from(bytes), 'a', undefined, 'image/jpeg'))).toBe(400);
    expect(backend.files.ids()).toEqual([]);
  });
});

describe('an attached image', () => {
  it.each([
    ['jpeg', 'menu.jpeg', 'menu.jpeg'],
    ['png', 'menu.jpg', 'menu.png'],
    ['webp', 'menu.webp', 'menu.webp'],
  ])('in %s keeps its size and format, and loses its metadata', async (format, sent, name) => {
    const { stored } = await uploader();
    const menu = await tagged(1080, 8000).toFormat(format, { effort: 1 }).toBuffer();
    expect((await stored(menu, sent, 'attachment')).shape).toEqual([name, format, 1080, 8000]);
  });

  it('becomes a JPEG if it was a HEIC, and does not count as a photo', async () => {
    const { stored, teacher, childId } = await uploader();
    const { shape, url } = await stored(SIDEWAYS_HEIC, 'menu.heic', 'attachment');
    expect(shape).toEqual(['menu.jpg', 'jpeg', 64, 128]);
    expect(await statusOf(teacher.api.updateChild({ id: childId, photoUrl: url }))).toBe(400);
    expect(await statusOf(teacher.api.getUpload({ id: uploadIdOf(url), width: 320 }))).toBe(400);
  });
});

describe('a smaller copy', () => {
  async function portrait() {
    const school = await smallSchool();
    const { teacher, childId, location, uploadId } = school;
    const bytes = await blankImage(1600, 1200).png().toBuffer();
    const { url } = await teacher.api.createUpload({ file: { name: 'a', contentType: '', bytes } });
    await teacher.api.updateChild({ id: childId, photoUrl: url });
    const files = async () =>
      (await readdir(path.join(location.dataDir, 'uploads'))).filter(name => name !== uploadId);
    return { ...school, id: uploadIdOf(url), files };
  }

  it('has the original’s rights, is made once, and goes with the original', async () => {
    const { id, files, parent, principal, childId, classId, addMember, server } = await portrait();
    const stranger = await addMember('parent', 'Una Unlinked', { classId });
    const run = vi.spyOn(server.services.jobs, 'run');

    for (const width of [320, 800, 320] as const) {
      const { bytes } = await parent.api.getUpload({ id, width });
      expect(await sharp(bytes).metadata()).toMatchObject({ width, height: width * 0.75 });
      expect(await statusOf(stranger.api.getUpload({ id, width }))).toBe(403);
    }
    expect(run).toHaveBeenCalledTimes(2);
    expect(await statusOf(parent.api.getUpload({ id, width: 500 }))).toBe(400);

    expect(await files()).toHaveLength(3);
    await principal.api.deleteChild({ id: childId });
    expect(await files()).toEqual([]);
  });

  it('is not kept if its original was deleted while it was being made', async () => {
    const { id, files, parent, principal, childId, server } = await portrait();
    const { putCopy } = server.services.files;
    vi.spyOn(server.services.files, 'putCopy').mockImplementationOnce(async (...args) => {
      await principal.api.deleteChild({ id: childId });
      await putCopy(...args);
    });

    await parent.api.getUpload({ id, width: 320 });

    expect(await files()).toEqual([]);
  });

  it('of a lost file is not found, like the file itself', async () => {
    const { id, parent, server } = await portrait();
    await server.services.files.remove([id]);
    for (const width of [undefined, 320] as const)
      expect(await statusOf(parent.api.getUpload({ id, width }))).toBe(404);
  });
});
