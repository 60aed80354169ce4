import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While `dirty`, a browser asks before its tab is closed, reloaded or sent elsewhere. */
export function useUnloadWarning(dirty: boolean): void {
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
}
