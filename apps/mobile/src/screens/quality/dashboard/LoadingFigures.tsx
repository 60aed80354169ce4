import { View } from 'react-native';

import { LoadingRows } from '@/components/common';

export const LoadingFigures = () => (
  <>
    <View aria-hidden className="flex-row gap-2">
      <View className="h-16 flex-1 rounded-xl bg-card" />
      <View className="h-16 flex-1 rounded-xl bg-card" />
      <View className="h-16 flex-1 rounded-xl bg-card" />
    </View>
    <LoadingRows />
  </>
);
