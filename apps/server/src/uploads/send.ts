import { badField, notFound, type PhotoWidth } from '@sprout/core';

import { nameAs } from './receive';
import type { Tables } from '../db/tables';
import { copyPhotoJob } from '../files/file-jobs';
import { StreamedFile } from '../files/streamed-file';
import type { Services } from '../kernel/context';

/** A copy is made when it is first asked for, so photos from a backup or an older Sprout have them too. */
async function* newCopy(
  { files, jobs }: Services,
  id: string,
  width: PhotoWidth
): AsyncGenerator<Uint8Array> {
  const bytes = await jobs.run(copyPhotoJob, { source: files.source(id), width });
  // It is sent all the same if the disk is full, or another request is storing it.
  await files.putCopy(id, width, bytes).catch(() => {});
  yield bytes;
}

export async function storedUpload(
  services: Services,
  { id, name, contentType, isPhoto }: Tables['uploads'],
  width: PhotoWidth | undefined
): Promise<StreamedFile> {
  if (width && !isPhoto) throw badField('width', 'Only a photo has smaller copies');
  const original = await services.files.read(id);
  if (!original) throw notFound('file');
  if (!width) return new StreamedFile({ name, contentType, tag: id, ...original });
  return new StreamedFile({
    name: nameAs('jpeg', name),
    contentType: 'image/jpeg',
    tag: `${id}.${width}`,
    ...((await services.files.read(id, width)) ?? { content: newCopy(services, id, width) }),
  });
}
