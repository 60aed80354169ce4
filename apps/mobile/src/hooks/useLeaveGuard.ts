import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/store/overlays';

import { useUnloadWarning } from './useUnloadWarning';

/**
 * While `dirty`, asks before the screen is left by any way back, or the browser's tab is closed.
 * `onLeave` runs when the changes are left behind, be they saved or discarded.
 * Returns `leave`, which runs a navigation (going back by default) without asking: call it after a save.
 */
export const useLeaveGuard = (
  dirty: boolean,
  onLeave?: () => void,
  ask: () => Promise<boolean> = confirmDiscard
): ((navigate?: () => void) => void) => {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (!released.current && !(await ask())) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  useUnloadWarning(dirty);

  return (navigate = navigation.goBack) => {
    released.current = true;
    navigate();
  };
};
