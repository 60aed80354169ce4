import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from './local-photo';

const EXTENSION = '.jpg';

/** The folder is looked up each time, since its path changes when iOS updates an app. */
function storeIn(folder: () => Directory): PhotoStore {
  const fileOf = (id: string): File => new File(folder(), id + EXTENSION);
  const prepare = (): void => folder().create({ idempotent: true, intermediates: true });

  return {
    async keep(id, uri) {
      prepare();
      await new File(uri).move(fileOf(id), { overwrite: true });
    },
    async write(id, bytes) {
      prepare();
      fileOf(id).create({ overwrite: true });
      fileOf(id).write(bytes);
    },
    async addressOf(id) {
      const file = fileOf(id);
      return file.exists ? file.uri : null;
    },
    async remove(id) {
      const file = fileOf(id);
      if (file.exists) file.delete();
    },
    async list() {
      const files = folder().exists ? folder().list() : [];
      return files.map(file => ({
        id: file.name.replace(EXTENSION, ''),
        keptAt: file.info().modificationTime ?? 0,
      }));
    },
  };
}

/** Photos that the server does not have yet. Not in the cache folder, which the system may empty. */
export const photoStore = storeIn(() => new Directory(Paths.document, 'photos'));

/** Copies of the server's photos. */
export const copyStore = storeIn(() => new Directory(Paths.cache, 'photo-copies'));
