import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { authorization } from '@/services/api/http';
import { isLocalPhoto, localIdOf } from '@/services/photos/local-photo';
import { photoStore } from '@/services/photos/photo-store';
import { useOffline } from '@/store/connection';
import { useSession } from '@/store/session';

interface PhotoSourceState {
  /** The same object while nothing changes: on the web a new one is fetched again. */
  source: ImageSource | null;
  failed: boolean;
  onError: () => void;
}

/** Where to load a photo from, be it an upload or still on the device. A reconnect tries again. */
export function usePhotoSource(photo: string): PhotoSourceState {
  const server = useSession(session => session.server);
  const token = useSession(session => session.token);
  const attempt = `${photo} ${useOffline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  const [local, setLocal] = useState<{ photo: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!isLocalPhoto(photo)) return;
    let wanted = true;
    void photoStore
      .addressOf(localIdOf(photo))
      .catch(() => null)
      .then(uri => wanted && setLocal({ photo, uri }));
    return () => {
      wanted = false;
    };
  }, [photo]);

  const localUri = local?.photo === photo ? local.uri : undefined;
  const source = useMemo(() => {
    if (isLocalPhoto(photo)) return localUri ? { uri: localUri } : null;
    return token ? { uri: server + photo, headers: authorization(token) } : null;
  }, [photo, localUri, server, token]);

  return {
    source,
    failed: localUri === null || failedAttempt === attempt,
    onError: () => setFailedAttempt(attempt),
  };
}
