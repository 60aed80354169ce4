import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { newId } from '@/utils/ids';
import { takingTurns } from '@/utils/in-turn';
import { LIMITS } from '@sprout/core';

import { localPhoto, type PhotoStore } from './local-photo';
import { photoStore } from './photo-store';

// A picked photo has its name at once, so that a form can be saved or left with it. Whoever needs
// the picture itself waits here until it has been shrunk.

const JPEG_QUALITY = 0.8;
/** A browser may not decode these, and the server does. */
const SENT_AS_IT_IS = /\b(hei[cf]|avif)$/i;

export interface PickedFile {
  uri: string;
  mimeType?: string;
  fileName?: string | null;
}

export type PreparingFault = 'unreadable' | 'noRoom';

const preparing = new Map<string, Promise<void>>();
/** One full-size picture in memory at a time. */
const inTurn = takingTurns();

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

/** The original is kept first, and is what gets sent if the app is closed before its turn. */
async function prepare(id: string, file: PickedFile): Promise<PreparingFault | null> {
  await photoStore.keep(id, file.uri);
  const small = await inTurn(async () => shrunk((await photoStore.addressOf(id)) ?? '')).catch(
    () => null
  );
  if (small !== null) await photoStore.keep(id, small);
  else if (![file.mimeType, file.fileName].some(name => SENT_AS_IT_IS.test(name ?? '')))
    return 'unreadable';
  return null;
}

/** Takes over a picked file. `onFault` hears of one that is given up, before anybody who waits for it. */
export function takePicked(
  file: PickedFile,
  onFault: (photo: string, fault: PreparingFault) => void
): string {
  const id = newId();
  const prepared = prepare(id, file)
    .catch((): PreparingFault => 'noRoom')
    .then(async fault => {
      if (fault) {
        onFault(localPhoto(id), fault);
        await photoStore.remove(id).catch(console.warn);
      }
      preparing.delete(id);
    });
  preparing.set(id, prepared);
  return localPhoto(id);
}

/** The device's own photos, each once it is ready. */
export const preparedPhotos: Pick<PhotoStore, 'addressOf' | 'remove'> = {
  async addressOf(id) {
    await preparing.get(id);
    return photoStore.addressOf(id);
  },
  async remove(id) {
    await preparing.get(id);
    await photoStore.remove(id);
  },
};
