import sharp from 'sharp';

import type { Api } from '@sprout/core';

export const blankImage = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });

export async function uploadPhoto(api: Api): Promise<string> {
  const bytes = await blankImage().jpeg().toBuffer();
  return (await api.createUpload({ file: { name: 'photo.jpg', contentType: 'image/jpeg', bytes } }))
    .url;
}
