import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { textBasis } from '@/config/text-room';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side in equal widths; they stack where there is no room. */
export const ButtonRow = ({ children }: ButtonRowProps) => (
  <View className="flex-row flex-wrap gap-2.5">
    {Children.map(
      children,
      child =>
        child && (
          <View className="grow" style={textBasis(8)}>
            {child}
          </View>
        )
    )}
  </View>
);
