import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, type ToastMessage } from '@/store/overlays';

import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = { done: 3000, failed: 7000 };
/** Clears a tab bar or a pinned footer. */
const LIFT = 88;

interface ToastBarProps {
  toast: ToastMessage;
}

export const ToastBar = ({ toast }: ToastBarProps) => {
  const insets = useSafeAreaInsets();
  const keyboard = Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + keyboard + LIFT }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 rounded-xl bg-ink px-4 py-3"
      >
        <Icon name={toast.kind === 'done' ? 'checkmark-circle' : 'alert-circle'} color="page" />
        <Text color="page" className="shrink">
          {toast.text}
        </Text>
      </View>
    </View>
  );
};
