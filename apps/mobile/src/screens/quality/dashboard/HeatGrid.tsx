import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Segmented, Text } from '@/components/ui';
import { useWidths } from '@/hooks/useWidths';
import type { TemplateFigures } from '@sprout/core';

import type { HeatRow } from './figures';
import { HeatHeadings } from './HeatHeadings';
import { heatLayoutOf } from './heatLayout';
import { HeatLine } from './HeatLine';

interface HeatGridProps {
  rows: HeatRow[];
  dimensions: TemplateFigures['dimensions'];
  onOpen: (classId: string, dimensionId: string) => void;
}

/** The margins of the screen and the card, and the width of "100.0", until they are measured. */
const MARGINS = 60;
const FIGURE_WIDTH = 36;
/** The headings come again after this many classes, so that they are never far off screen. */
const ROWS_PER_HEADING = 10;

export const HeatGrid = ({ rows, dimensions, onOpen }: HeatGridProps) => {
  const [width, setWidth] = useState(useWidths().page - MARGINS);
  const [figureWidth, setFigureWidth] = useState(FIGURE_WIDTH);
  const [wanted, setWanted] = useState('0');
  const layout = heatLayoutOf(width, figureWidth, dimensions.length);
  const size = layout.columnsPerPage;
  const pages = Array.from({ length: Math.ceil(dimensions.length / size) }, (_, page) => {
    const [first, last] = [page * size + 1, Math.min(page * size + size, dimensions.length)];
    const label = first === last ? `${first}` : `${first}–${last}`;
    return { value: `${page}`, label: page === 0 ? `Dimensions ${label}` : label };
  });
  const page = Math.min(Number(wanted), pages.length - 1);
  const shown = dimensions.slice(page * size, page * size + size);
  const headed = (index: number) =>
    index === 0 || (index % ROWS_PER_HEADING === 0 && rows.length - index > 3);

  // A screen behind another measures as nothing.
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Text
        aria-hidden
        variant="label"
        className="pointer-events-none absolute opacity-0"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFigureWidth(layout.width)}
      >
        100.0
      </Text>
      {pages.length > 1 && (
        <View className="pb-2">
          <Segmented options={pages} value={`${page}`} onChange={setWanted} />
        </View>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.classId}>
          {headed(index) && <HeatHeadings dimensions={shown} layout={layout} />}
          <HeatLine row={row} dimensions={shown} layout={layout} onOpen={onOpen} />
        </Fragment>
      ))}
    </View>
  );
};
