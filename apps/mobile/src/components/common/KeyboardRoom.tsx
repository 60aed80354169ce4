import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { useOverlays } from '@/store/overlays';

interface KeyboardRoomProps {
  children: ReactNode;
}

/** Shrinks a screen above the keyboard, unless that belongs to a sheet which lies over the screen. */
export const KeyboardRoom = ({ children }: KeyboardRoomProps) => {
  const covered = useOverlays(({ hosts }) => hosts.length > 1);

  return (
    <KeyboardAvoidingView behavior="padding" enabled={!covered} className="flex-1">
      {children}
    </KeyboardAvoidingView>
  );
};
