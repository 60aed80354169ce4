import type { ReactNode } from 'react';
import { View } from 'react-native';

import { textBasis } from '@/config/text-room';

import { Text } from './Text';

interface TitledProps {
  title: string;
  /** A compact plain button at the heading's right. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A section of a screen, under a small upper-case heading. */
export const Titled = ({ title, action, children }: TitledProps) => (
  <View className="gap-2 pt-2">
    <View className="flex-row flex-wrap items-center gap-2 px-1">
      <Text
        role="heading"
        aria-level={2}
        variant="overline"
        className="shrink grow"
        style={textBasis(7)}
      >
        {title}
      </Text>
      {action && <View className="-my-2 max-w-full">{action}</View>}
    </View>
    {children}
  </View>
);
