import { useEffect } from 'react';

import { useOverlays } from '@/store/overlays';

const count = (change: number) =>
  useOverlays.setState(({ openSaves }) => ({ openSaves: openSaves + change }));

/** While a save has had no answer, the question on leaving does not claim that nothing was saved. */
export function useOpenSave(unanswered: boolean): void {
  useEffect(() => {
    if (!unanswered) return undefined;
    count(1);
    return () => count(-1);
  }, [unanswered]);
}
