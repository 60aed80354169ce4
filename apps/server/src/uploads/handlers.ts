import { randomUUID } from 'node:crypto';

import {
  ApiError,
  badField,
  DAY_MS,
  LIMITS,
  noAccess,
  uploadIdOf,
  uploadUrl,
  type FileData,
} from '@sprout/core';

import { contentOf, tooLarge } from './file-input';
import { confirmArrival, storeArriving } from './removal';
import { openUpload } from '../access';
import { flag, lock } from '../db/database';
import { cleanPhotoJob } from '../files/file-jobs';
import { instantOf, type Context } from '../kernel/context';
import { read, write } from '../kernel/handler';

const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

/** By its content too, so that a photo sent under another type still loses its location. */
const looksLikePhoto = ({ bytes, contentType }: FileData): boolean =>
  /^image\/(jpe?g|png|gif|webp|hei[cf]|avif)$/.test(contentType) ||
  PHOTO_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, 12)));

const cleanName = (name: string): string =>
  [...name.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}/\\]/gu, '')].slice(-LIMITS.name).join('') ||
  'file';

function demandMembership({ caller }: Context): void {
  if (caller.grants.length === 0) throw noAccess();
}

async function refuseOverQuota(ctx: Context, size: number): Promise<void> {
  const { used, oldest } = await ctx.db
    .selectFrom('uploads')
    .select(({ fn }) => [
      fn.sum<number | null>('size').as('used'),
      fn.min<string | null>('createdAt').as('oldest'),
    ])
    .where('createdBy', '=', ctx.caller.userId)
    .where('createdAt', '>', instantOf({ now: ctx.now - DAY_MS }))
    .executeTakeFirstOrThrow();
  if (oldest === null || (used ?? 0) + size <= LIMITS.uploadBytesPerDay) return;
  throw new ApiError('too_many', 'An account may upload at most 1 GB a day', {
    retryAfterSeconds: Math.ceil((Date.parse(oldest) + DAY_MS - ctx.now) / 1000),
  });
}

export const uploadHandlers = {
  ...write('createUpload', {
    async prepare(ctx, input) {
      demandMembership(ctx);
      const file = contentOf(input.file, LIMITS.attachmentBytes);
      const size = file.bytes.length;
      if (size === 0) throw badField('file', 'This file is empty');
      const isPhoto = looksLikePhoto(file);
      if (isPhoto && size > LIMITS.photoBytes) throw tooLarge('A photo', LIMITS.photoBytes);
      await refuseOverQuota(ctx, size);

      // Whatever type the sender claims, only a PDF or a re-encoded photo is served under its own.
      const { bytes, contentType } = isPhoto
        ? await ctx.services.jobs.run(cleanPhotoJob, file.bytes)
        : {
            bytes: file.bytes,
            contentType:
              file.contentType === 'application/pdf'
                ? file.contentType
                : 'application/octet-stream',
          };
      const id = randomUUID();
      await storeArriving(ctx, id, bytes);
      return { id, name: cleanName(file.name), contentType, isPhoto: flag(isPhoto), size };
    },
    allow: demandMembership,
    async run(ctx, _input, _subject, upload) {
      await lock(ctx.db, `uploads ${ctx.caller.userId}`);
      await refuseOverQuota(ctx, upload.size);
      await confirmArrival(ctx.db, upload.id);
      await ctx.db
        .insertInto('uploads')
        .values({ ...upload, createdBy: ctx.caller.userId, createdAt: instantOf(ctx) })
        .execute();
      return { url: uploadUrl(upload.id) };
    },
    discard: (ctx, upload) => ctx.services.files.remove([upload.id]),
    receiptId: ({ url }) => uploadIdOf(url),
    again: async (ctx, { id }) => ({ url: uploadUrl((await openUpload(ctx, id)).id) }),
  }),
  ...read('getUpload', {
    allow: (ctx, { id }) => openUpload(ctx, id),
    run: async (ctx, { id }, { name, contentType }) => ({
      name,
      contentType,
      bytes: await ctx.services.files.get(id),
    }),
  }),
};
