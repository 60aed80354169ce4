import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import type { LayerProps } from './Layer';

/**
 * Drawn in place. An answer often closes the sheet that asked, and iOS would take that for an order
 * to dismiss the modal above the sheet, which would then stay on screen for good.
 */
export const DialogLayer = ({ label, onDismiss, children }: LayerProps) => {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0"
    >
      {children}
    </View>
  );
};
