import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface LayerProps {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A see-through modal over the whole window, system bars included. */
export const Layer = ({ label, onDismiss, children }: LayerProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    // iOS refuses to present anything while a modal is still fading out.
    animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
    supportedOrientations={['portrait', 'landscape']}
    aria-label={label}
    onRequestClose={onDismiss}
  >
    {children}
  </Modal>
);
