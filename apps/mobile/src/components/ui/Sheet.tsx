import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { confirmDiscard } from '@/store/overlays';

import { FIELD_SCROLLING } from './fieldScrolling';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Overlays } from './Overlays';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Something typed would be lost, so closing asks first. */
  dirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred panel on a laptop. */
export const Sheet = ({ visible, title, onClose, dirty = false, footer, children }: SheetProps) => {
  const insets = useSafeAreaInsets();
  const close = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  useBrowserBack(visible && dirty ? close : undefined);
  useUnloadWarning(visible && dirty);
  if (!visible) return null;

  return (
    <Layer label={title} onDismiss={close}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className="flex-1 items-center justify-end bg-scrim md:justify-center"
          style={{ paddingTop: insets.top + 24 }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />
          <View
            className="w-full max-w-[560px] shrink rounded-t-2xl bg-page md:mb-6 md:rounded-b-2xl"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
              <Text role="heading" aria-level={2} variant="title" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="muted" onPress={close} />
            </View>
            <ScrollView
              {...FIELD_SCROLLING}
              tabIndex={0}
              className="shrink grow-0"
              contentContainerClassName="gap-3.5 px-4 pb-4"
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-2.5 px-4 pb-4 pt-1">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      <Overlays />
    </Layer>
  );
};
