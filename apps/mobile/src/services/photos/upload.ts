import { api } from '@/services/api';

import { isLocalPhoto } from './local-photo';
import { photoStore } from './photo-store';
import { sendPhoto } from './send-photo';

const uploadPhoto = async (photo: string): Promise<string> =>
  isLocalPhoto(photo) ? sendPhoto(api, photoStore, photo) : photo;

/** A write's input with its `photoUrl` or `photoUrls` on the server. */
export async function withUploadedPhotos<Input extends object>(input: Input): Promise<Input> {
  const { photoUrl, photoUrls } = input as { photoUrl?: string | null; photoUrls?: string[] };
  return {
    ...input,
    ...(photoUrl && { photoUrl: await uploadPhoto(photoUrl) }),
    ...(photoUrls && { photoUrls: await Promise.all(photoUrls.map(uploadPhoto)) }),
  };
}
