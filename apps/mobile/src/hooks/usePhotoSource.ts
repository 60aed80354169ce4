import { useEffect, useState } from 'react';

import { isLocalPhoto, localIdOf } from '@/services/photos/local-photo';
import { currentCopy, heldCopy, type PhotoSize } from '@/services/photos/photo-copies';
import { preparedPhotos } from '@/services/photos/prepare';
import { useOffline } from '@/store/connection';

/** Hands over each better address of an upload as it is found: a held copy, then the checked one. */
async function findUpload(
  photo: string,
  size: PhotoSize,
  offline: boolean,
  show: (uri: string | null) => void
): Promise<void> {
  const held = async () => (await heldCopy(photo, size)) ?? heldCopy(photo, 320);
  const first = await held();
  if (first !== null || offline) show(first);
  if (!offline) show((await currentCopy(photo, size)) ?? (await held()));
}

/** A photo's address on this device: undefined while it loads, and null if it cannot. A reconnect tries again. */
export function usePhotoSource(photo: string, size: PhotoSize): string | null | undefined {
  const offline = useOffline();
  const [found, setFound] = useState<{ photo: string; uri: string | null }>();

  useEffect(() => {
    let wanted = true;
    const show = (uri: string | null): void => void (wanted && setFound({ photo, uri }));
    if (isLocalPhoto(photo))
      preparedPhotos.addressOf(localIdOf(photo)).then(show, () => show(null));
    else void findUpload(photo, size, offline, show);
    return () => {
      wanted = false;
    };
  }, [photo, size, offline]);

  return found?.photo === photo ? found.uri : undefined;
}
