import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

export const ChipRow = ({ scroll = false, children }: ChipRowProps) =>
  scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  ) : (
    <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>
  );
