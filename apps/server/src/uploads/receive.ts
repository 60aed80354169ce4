import { randomUUID } from 'node:crypto';

import { badField, LIMITS } from '@sprout/core';

import { tooLarge } from './file-input';
import { refuseOverQuota } from './quota';
import { storeArriving } from './removal';
import { refuseUnderReserve } from './reserve';
import { flag } from '../db/database';
import type { Tables } from '../db/tables';
import type { CleanPhoto } from '../files/clean-photo';
import {
  cleanCameraPhotoJob,
  cleanLargePhotoJob,
  cleanPhotoJob,
  measurePhotoJob,
} from '../files/file-jobs';
import { photoFormatOf, refuseUnreadable, SIGNATURE_BYTES } from '../files/photo-format';
import type { StreamedFile } from '../files/streamed-file';
import type { Context } from '../kernel/context';

type Received = Omit<Tables['uploads'], 'createdBy' | 'createdAt'>;

const CLEANERS = { small: cleanPhotoJob, camera: cleanCameraPhotoJob, large: cleanLargePhotoJob };
const PHOTO_TYPE = /^image\/(jpe?g|png|gif|webp|hei[cf]|avif)$/;
const PHOTO_EXTENSION = /\.(jpe?g|jfif|png|gif|webp|hei[cf]|avif)$/i;

const cleanName = (name: string): string =>
  [...name.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}/\\]/gu, '')].slice(-LIMITS.name).join('') ||
  'file';

/** A name whose extension says what the file now is. */
export function nameAs(format: CleanPhoto['format'], name: string): string {
  if (name.toLowerCase().endsWith(`.${format}`)) return name;
  if (format === 'jpeg' && /\.jpg$/i.test(name)) return name;
  return `${name.replace(PHOTO_EXTENSION, '')}.${format === 'jpeg' ? 'jpg' : format}`;
}

/** Writes what arrives straight to the disk, and answers how much it was and how it began. */
async function store(
  ctx: Context,
  id: string,
  content: AsyncIterable<Uint8Array>
): Promise<{ size: number; start: Uint8Array }> {
  let size = 0;
  let start = Buffer.alloc(0);
  async function* measured(): AsyncGenerator<Uint8Array> {
    for await (const chunk of content) {
      if (size < SIGNATURE_BYTES)
        start = Buffer.concat([start, chunk.subarray(0, SIGNATURE_BYTES)]);
      size += chunk.length;
      yield chunk;
    }
  }
  await storeArriving(ctx, id, measured());
  return { size, start };
}

async function storeChecked(
  ctx: Context,
  id: string,
  { parts: sent }: StreamedFile,
  isAttachment: boolean
): Promise<Received> {
  const { files, jobs } = ctx.services;
  const { size, start } = await store(ctx, id, sent.content);
  if (size === 0) throw badField('file', 'This file is empty');
  // By its content, so that a photo sent under another type still loses its location.
  const format = photoFormatOf(start);
  if (!format && PHOTO_TYPE.test(sent.contentType)) refuseUnreadable();
  if (format && size > LIMITS.photoBytes) throw tooLarge('A photo', LIMITS.photoBytes);
  await refuseOverQuota(ctx, size);
  // Again, since other uploads were arriving meanwhile.
  await refuseUnderReserve(ctx.services);

  if (!format) {
    // Whatever type the sender claims, only a PDF or a re-encoded image is served under its own.
    const isPdf = sent.contentType === 'application/pdf';
    const contentType = isPdf ? sent.contentType : 'application/octet-stream';
    return { id, name: cleanName(sent.name), contentType, isPhoto: 0, size };
  }
  const photo = { source: files.source(id), format, isAttachment };
  const cleaned = await jobs.run(CLEANERS[await jobs.run(measurePhotoJob, photo)], photo);
  await files.put(id, cleaned.bytes);
  return {
    id,
    name: cleanName(nameAs(cleaned.format, sent.name)),
    contentType: `image/${cleaned.format}`,
    isPhoto: flag(!isAttachment),
    size: Math.max(size, cleaned.bytes.length),
  };
}

/** Stores a file that has no row yet, so that nobody can read it. A refused one leaves nothing. */
export async function receiveUpload(
  ctx: Context,
  file: StreamedFile,
  isAttachment: boolean
): Promise<Received> {
  await refuseUnderReserve(ctx.services);
  const id = randomUUID();
  try {
    return await storeChecked(ctx, id, file, isAttachment);
  } catch (error) {
    await ctx.services.files.remove([id]);
    throw error;
  }
}
