import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { create } from 'zustand';

import { toast } from '@/store/overlays';

import { localIdOf } from './local-photo';
import { type PickedFile, preparedPhotos, type PreparingFault, takePicked } from './prepare';

/** `rescued` is what the camera answered after Android had ended the app behind it. */
export type PhotoSource = 'camera' | 'library' | 'rescued';

export type PickProblem = { denied: 'camera' | 'library' } | { message: string };

interface Picking {
  /** Set while a picker has not answered. It can take seconds after it has left the screen. */
  giveUp: (() => void) | null;
  rescued: string[];
}

export const usePicking = create<Picking>(() => ({ giveUp: null, rescued: [] }));

const FAULTS: Record<PreparingFault, PickProblem> = {
  unreadable: { message: 'That could not be opened as a photo. Try a JPEG or a PNG.' },
  noRoom: { message: 'This device could not store the photo. Free some space and try again.' },
};

/** What was chosen, or null without permission. */
async function choose(source: 'camera' | 'library', max: number): Promise<PickedFile[] | null> {
  const camera = source === 'camera';
  const ask = camera ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
  if (!(await ask()).granted) return null;
  const picker = camera
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: max > 1,
        selectionLimit: max,
      });
  const givenUp = new Promise<null>(end => usePicking.setState({ giveUp: () => end(null) }));
  const result = await Promise.race([picker, givenUp]).finally(() =>
    usePicking.setState({ giveUp: null })
  );
  return result?.assets ?? [];
}

/**
 * Lets the user choose photos, and answers their names before they are ready. One that turns out
 * to be no use is reported with its name, and loses no other.
 */
export async function pickPhotos(
  source: PhotoSource,
  max: number,
  onProblem: (problem: PickProblem, photo?: string) => void
): Promise<string[]> {
  if (source === 'rescued') {
    const { rescued } = usePicking.getState();
    usePicking.setState({ rescued: rescued.slice(max) });
    return rescued.slice(0, max);
  }
  const chosen = await choose(source, max).catch(() => undefined);
  if (!chosen) {
    onProblem(chosen === null ? { denied: source } : FAULTS.unreadable);
    return [];
  }

  const photos = chosen.map(file =>
    takePicked(file, (photo, fault) => onProblem(FAULTS[fault], photo))
  );
  if (photos.length > max) onProblem({ message: `There was room for only ${max} more.` });
  for (const spare of photos.slice(max)) void preparedPhotos.remove(localIdOf(spare));
  return photos.slice(0, max);
}

/** Android may end the app while the camera is open, and holds the photo for its next start. */
export async function rescuePickedPhotos(): Promise<void> {
  const result = await getPendingResultAsync();
  const files = result && 'assets' in result ? (result.assets ?? []) : [];
  if (files.length === 0) return;
  const drop = (photo: string): void =>
    usePicking.setState(({ rescued }) => ({ rescued: rescued.filter(other => other !== photo) }));
  usePicking.setState({ rescued: files.map(file => takePicked(file, drop)) });
  toast('Sprout was closed behind the camera. Your photo is kept: add it where you were.');
}
