import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type ChartKit, useChartKit } from './useChartKit';

interface ChartFrameProps {
  /** What a screen reader says in the picture's place. */
  label: string;
  height: number;
  children: (kit: ChartKit, width: number) => ReactNode;
}

/** Holds a chart's place, and draws it once its width is known. */
export const ChartFrame = ({ label, height, children }: ChartFrameProps) => {
  const kit = useChartKit();
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(Math.floor(event.nativeEvent.layout.width))}
      style={{ minHeight: height }}
    >
      {kit && width > 0 && children(kit, width)}
    </View>
  );
};
