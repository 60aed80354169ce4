import type { FileAddress } from '@sprout/core';

// A photo is the address of an upload, or this prefix and an id while it is only on the device.
const PREFIX = 'local:';

export const localPhoto = (id: string): string => PREFIX + id;
export const isLocalPhoto = (photo: string): boolean => photo.startsWith(PREFIX);
export const localIdOf = (photo: string): string => photo.slice(PREFIX.length);

export const photoFile = (uri: string): FileAddress => ({
  uri,
  name: 'photo.jpg',
  contentType: 'image/jpeg',
});

export interface PhotoStore {
  /** Takes over a file whose own address would not outlast a restart, in place of any of that id. */
  keep(id: string, uri: string): Promise<void>;
  write(id: string, bytes: Uint8Array): Promise<void>;
  /** Null if the photo is no longer on the device. */
  addressOf(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
  list(): Promise<{ id: string; keptAt: number }[]>;
}
