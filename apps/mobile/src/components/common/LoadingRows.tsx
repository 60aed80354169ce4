import { View } from 'react-native';

import { RowGroup } from '@/components/ui';

const WIDTHS = ['w-1/2', 'w-2/3', 'w-2/5', 'w-3/5'];

/** Grey rows that hold a list's place while it loads. */
export const LoadingRows = () => (
  <RowGroup accessible role="progressbar" aria-label="Loading">
    {WIDTHS.map(width => (
      <View key={width} className="h-16 flex-row items-center gap-2.5">
        <View className="h-9 w-9 rounded-full bg-page" />
        <View className="flex-1 gap-2">
          <View className={`h-3 rounded-full bg-line ${width}`} />
          <View className="h-2.5 w-1/3 rounded-full bg-page" />
        </View>
      </View>
    ))}
  </RowGroup>
);
