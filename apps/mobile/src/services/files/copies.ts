import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Ours, and those in which the pickers and the resizer leave their files. */
const FOLDERS = ['shared', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Removes the device's copies of photos, PDFs and other files that were shown, shared or picked. */
export async function clearCopies(): Promise<void> {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
