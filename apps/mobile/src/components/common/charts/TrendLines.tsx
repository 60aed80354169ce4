import { View } from 'react-native';

import { usePalette } from '@/config/theme';
import { dotted } from '@/utils/wording';

import { ChartFigures } from './ChartFigures';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { type ChartProps, figureText, rowsOf, seriesKey } from './series';
import { useChartTheme } from './useChartKit';

interface TrendLinesProps extends ChartProps {
  /** The bottom of the scale, where starting at zero would hide the differences. */
  min?: number;
}

const HEIGHT = 190;
const LONGEST_LABEL = 14;

function shortened(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_LABEL ? `${letters.slice(0, LONGEST_LABEL - 1).join('')}…` : name;
}

/** Lines over ordered categories, such as terms or months. A null leaves a gap. */
export const TrendLines = ({
  label,
  categories,
  series,
  min = 0,
  max,
  format,
}: TrendLinesProps) => {
  const theme = useChartTheme();
  const { card } = usePalette();

  return (
    <View>
      <ChartFrame label={label} height={HEIGHT}>
        {({ LineChart, Circle }, width) => (
          <LineChart
            accessibilityLabel={label}
            data={rowsOf(categories, series)}
            xKey="x"
            series={series.map(({ color }, at) => ({
              yKey: seriesKey(at),
              color,
              strokeWidth: 2.5,
            }))}
            width={width}
            height={HEIGHT}
            theme={theme}
            yDomain={[min, max]}
            curve="linear"
            legend={false}
            showHorizontalGridLines
            labelStrategy="skip"
            formatXLabel={(_, at) => shortened(categories[at] ?? '')}
            renderDot={({ x, y, color }) => (
              <Circle cx={x} cy={y} r={4.5} fill={color} stroke={card} strokeWidth={1.5} />
            )}
          />
        )}
      </ChartFrame>
      {series.length > 1 && <ChartLegend entries={series} />}
      <ChartFigures
        rows={categories.map((title, at) => ({
          title,
          figures: dotted(
            ...series.map(({ label: name, values }) => `${name} ${figureText(values[at], format)}`)
          ),
        }))}
      />
    </View>
  );
};
