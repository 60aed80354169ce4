import { type Api, ApiError, type OutputOf } from '@sprout/core';

import { localIdOf, photoFile, type PhotoStore } from './local-photo';

/** Uploads a photo under its own id as the key, so that a repeat answers the same address. */
export async function sendPhoto(
  api: Api,
  store: Pick<PhotoStore, 'addressOf'>,
  photo: string
): Promise<string> {
  const id = localIdOf(photo);
  const uri = await store.addressOf(id);
  if (uri === null) throw new ApiError('not_found', 'A photo is no longer on this device.');
  const input = { file: photoFile(uri) };
  const repeatable: OutputOf<'createUpload'> | undefined = await api.createUpload(input, {
    idempotencyKey: id,
  });
  return (repeatable ?? (await api.createUpload(input))).url;
}
