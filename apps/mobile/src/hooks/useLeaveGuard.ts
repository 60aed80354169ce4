import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { confirmDiscard } from '@/store/overlays';

/**
 * While `dirty`, asks before the screen is left by any way back, or the browser's tab is closed.
 * Returns `leave`, which runs a navigation (going back by default) without asking: call it after a save.
 */
export const useLeaveGuard = (dirty: boolean): ((navigate?: () => void) => void) => {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return (navigate = navigation.goBack) => {
    released.current = true;
    navigate();
  };
};
