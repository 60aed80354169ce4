import { createContext, type ReactNode, useState } from 'react';
import { Modal, Platform } from 'react-native';

export interface LayerProps {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Android opens no keyboard for a field that takes the focus before its modal is on screen. */
export const KeyboardReady = createContext(true);

/** A see-through modal over the whole window, system bars included. */
export const Layer = ({ label, onDismiss, children }: LayerProps) => {
  const [ready, setReady] = useState(Platform.OS !== 'android');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present anything while a modal is still fading out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onShow={() => setReady(true)}
      onRequestClose={onDismiss}
    >
      <KeyboardReady value={ready}>{children}</KeyboardReady>
    </Modal>
  );
};
