import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';

interface ConflictSideProps {
  heading: string;
  value: string;
  children?: ReactNode;
}

const LONGEST_BOLD = 40;

/** One of two values that stand side by side. */
export const ConflictSide = ({ heading, value, children }: ConflictSideProps) => (
  <View className="grow gap-1 rounded-xl border border-line bg-page p-2.5" style={textBasis(8)}>
    <Text variant="overline">{heading}</Text>
    <Text selectable variant={value.length > LONGEST_BOLD ? 'body' : 'strong'} className="grow">
      {value}
    </Text>
    {children}
  </View>
);
