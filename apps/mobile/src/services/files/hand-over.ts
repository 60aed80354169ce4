import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileData } from '@sprout/core';

const UNSAFE_IN_A_NAME = /[\p{Cc}/\\:*?"<>|#%[\]]/gu;
// File systems allow 255 bytes, and a character can take four. The end holds the extension.
const NAME_LENGTH = 60;

/** Opens the system's share sheet on a copy in the cache folder, which sign-out empties. */
export async function handOver({ name, contentType, bytes }: FileData): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true, intermediates: true });
  const safeName = [...name.replace(UNSAFE_IN_A_NAME, '_')].slice(-NAME_LENGTH).join('');
  const file = new File(folder, safeName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType.split(';')[0], dialogTitle: name });
}
