import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from './local-photo';

const EXTENSION = '.jpg';

// Not the cache folder, which the system may empty. The path itself changes when iOS updates an app.
const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (id: string): File => new File(folder(), id + EXTENSION);

export const photoStore: PhotoStore = {
  async keep(id, uri) {
    folder().create({ idempotent: true, intermediates: true });
    await new File(uri).move(fileOf(id));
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
