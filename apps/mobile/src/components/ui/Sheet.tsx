import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { confirmDiscard } from '@/store/overlays';

import { FIELD_SCROLLING } from './fieldScrolling';
import { Layer } from './Layer';
import { LayerHeading } from './LayerHeading';
import { Overlays } from './Overlays';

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
          className="flex-1 items-center justify-end bg-scrim lg:justify-center"
          style={{ paddingTop: insets.top + 24 }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />
          <View
            className="w-full max-w-[560px] shrink rounded-t-2xl bg-page lg:mb-6 lg:rounded-b-2xl"
            style={{ paddingBottom: insets.bottom }}
          >
            <LayerHeading title={title} onClose={close} />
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
