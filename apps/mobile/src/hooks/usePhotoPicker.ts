import { useState } from 'react';

import { type PhotoSource, pickPhotos, type PickProblem } from '@/services/photos/pick';

interface PhotoPicker {
  /** Empty if the user cancels or something goes wrong. */
  pick: (source: PhotoSource, max: number) => Promise<string[]>;
  busy: boolean;
  problem: PickProblem | null;
}

export function usePhotoPicker(): PhotoPicker {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PickProblem | null>(null);

  const pick = async (source: PhotoSource, max: number): Promise<string[]> => {
    setBusy(true);
    setProblem(null);
    const picked = await pickPhotos(source, max);
    setBusy(false);
    setProblem(picked.problem);
    return picked.photos;
  };
  return { pick, busy, problem };
}
