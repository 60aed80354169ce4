import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RowPlaces } from './RowPlaces';

interface LineRowProps {
  rowKey: string;
  row: number;
  places: RowPlaces;
  contentOf: (row: number) => ReactNode;
}

/** A measured row. It is left alone when the list draws others around it. */
export const LineRow = memo(({ rowKey, row, places, contentOf }: LineRowProps) => (
  <View
    className="px-4"
    onLayout={event => places.measure(rowKey, event.nativeEvent.layout.height)}
  >
    {contentOf(row)}
  </View>
));
LineRow.displayName = 'LineRow';
