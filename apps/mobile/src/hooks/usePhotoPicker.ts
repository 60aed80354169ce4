import { useEffect, useRef, useState } from 'react';

import { type PhotoSource, pickPhotos, type PickProblem } from '@/services/photos/pick';
import { toast } from '@/store/overlays';

interface PhotoPicker {
  /** Empty if the user cancels or something goes wrong. A form can be saved with these at once. */
  pick: (source: PhotoSource, max: number) => Promise<string[]>;
  busy: boolean;
  problem: PickProblem | null;
}

/** `onLost` takes out of the form a picked photo that turned out to be no use. */
export function usePhotoPicker(onLost?: (photo: string) => void): PhotoPicker {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PickProblem | null>(null);
  const shown = useRef<{ onLost: typeof onLost } | null>(null);
  useEffect(() => {
    shown.current = { onLost };
    return () => void (shown.current = null);
  });

  const report = (found: PickProblem, photo?: string): void => {
    setProblem(found);
    if (!shown.current && 'message' in found) toast(found.message, 'failed');
    if (photo) shown.current?.onLost?.(photo);
  };
  const pick = async (source: PhotoSource, max: number): Promise<string[]> => {
    setBusy(true);
    setProblem(null);
    return pickPhotos(source, max, report).finally(() => setBusy(false));
  };
  return { pick, busy, problem };
}
