import { api } from '@/services/api';

import { isLocalPhoto } from './local-photo';
import { preparedPhotos } from './prepare';
import { sendPhoto } from './send-photo';

const uploadPhoto = async (photo: string): Promise<string> =>
  isLocalPhoto(photo) ? sendPhoto(api, preparedPhotos, photo) : photo;

/** A write's input with its `photoUrl` or `photoUrls` on the server. */
export async function withUploadedPhotos<Input extends object>(input: Input): Promise<Input> {
  const { photoUrl, photoUrls } = input as { photoUrl?: string | null; photoUrls?: string[] };
  // One at a time, which leaves Android's five connections to the server to other requests too.
  const uploaded: string[] = [];
  for (const photo of photoUrls ?? []) uploaded.push(await uploadPhoto(photo));
  return {
    ...input,
    ...(photoUrl && { photoUrl: await uploadPhoto(photoUrl) }),
    ...(photoUrls && { photoUrls: uploaded }),
  };
}
