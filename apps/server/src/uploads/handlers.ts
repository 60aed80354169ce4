import { LIMITS, noAccess, uploadIdOf, uploadUrl } from '@sprout/core';

import { streamOf } from './file-input';
import { refuseOverQuota } from './quota';
import { receiveUpload } from './receive';
import { confirmArrival } from './removal';
import { storedUpload } from './send';
import { openUpload } from '../access';
import { lock } from '../db/database';
import { instantOf, type Context } from '../kernel/context';
import { read, write } from '../kernel/handler';

function demandMembership({ caller }: Context): void {
  if (caller.grants.length === 0) throw noAccess();
}

export const uploadHandlers = {
  ...write('createUpload', {
    async prepare(ctx, { file, as }) {
      demandMembership(ctx);
      return receiveUpload(ctx, streamOf(file, LIMITS.attachmentBytes), as === 'attachment');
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
    run: ({ services }, { width }, upload) => storedUpload(services, upload, width),
  }),
};
