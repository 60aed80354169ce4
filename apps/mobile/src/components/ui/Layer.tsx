import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface LayerProps {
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
    animationType="fade"
    aria-label={label}
    onRequestClose={onDismiss}
  >
    {children}
  </Modal>
);
