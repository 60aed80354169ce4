import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a laptop, and one after the other on a phone. */
export const Columns = ({ first, second }: ColumnsProps) => (
  <View className="gap-3 lg:flex-row lg:gap-5">
    <View className="min-w-0 gap-3 lg:flex-1">{first}</View>
    <View className="min-w-0 gap-3 lg:flex-1">{second}</View>
  </View>
);
