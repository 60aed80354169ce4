import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { newId } from '@/utils/ids';
import { LIMITS } from '@sprout/core';

import { localPhoto } from './local-photo';
import { photoStore } from './photo-store';

export type PhotoSource = 'camera' | 'library';

export type PickProblem = { denied: PhotoSource } | { message: string };

const JPEG_QUALITY = 0.8;

/** A JPEG whose longest side is at most the limit. Its size is read once it has been turned upright. */
async function shrunk(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const side = width > height ? { width: LIMITS.photoSide } : { height: LIMITS.photoSide };
  const fits = Math.max(width, height) <= LIMITS.photoSide;
  const image = fits ? original : await context.resize(side).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const held of new Set([context, original, image])) held.release();
  return saved.uri;
}

/** The addresses of what was chosen, or null without permission. */
async function choose(source: PhotoSource, max: number): Promise<string[] | null> {
  const camera = source === 'camera';
  const ask = camera ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
  if (!(await ask()).granted) return null;
  const { assets } = await (camera
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: max > 1,
        selectionLimit: max,
      }));
  return assets?.map(asset => asset.uri) ?? [];
}

const UNREADABLE = { message: 'That could not be opened as a photo. Try a JPEG or a PNG.' };
const NO_ROOM = {
  message: 'This device could not store the photo. Free some space and try again.',
};

/** Lets the user choose photos and keeps them on the device. One bad file does not lose the rest. */
export async function pickPhotos(
  source: PhotoSource,
  max: number
): Promise<{ photos: string[]; problem: PickProblem | null }> {
  const chosen = await choose(source, max).catch(() => undefined);
  if (chosen === null) return { photos: [], problem: { denied: source } };
  if (!chosen) return { photos: [], problem: UNREADABLE };

  const photos: string[] = [];
  let problem = chosen.length > max ? { message: `There was room for only ${max} more.` } : null;
  for (const original of chosen.slice(0, max)) {
    const id = newId();
    const uri = await shrunk(original).catch(() => null);
    if (uri === null) problem = UNREADABLE;
    else {
      await photoStore.keep(id, uri).then(
        () => photos.push(localPhoto(id)),
        () => (problem = NO_ROOM)
      );
    }
  }
  return { photos, problem };
}
