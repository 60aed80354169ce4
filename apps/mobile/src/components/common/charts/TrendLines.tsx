import { View } from 'react-native';

import { usePalette } from '@/config/theme';
import { dotted } from '@/utils/wording';

import { ChartFigures } from './ChartFigures';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { type ChartProps, DASHES, figureText, rowsOf, seriesKey } from './series';
import { useChartTheme } from './useChartKit';

interface TrendLinesProps extends ChartProps {
  /** The categories, by position, at which the lines start afresh under a dashed mark. */
  breaks?: readonly number[];
}

const HEIGHT = 190;
/** Where the library's plot begins and ends. */
const PLOT = { top: 16, bottom: HEIGHT - 34 };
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
  max,
  format,
  breaks = [],
}: TrendLinesProps) => {
  const theme = useChartTheme();
  const { ink, card } = usePalette();
  const stretches = series.flatMap(({ values, color }) =>
    [0, ...breaks].map((from, at) => ({
      color,
      values: values.map((value, row) =>
        row >= from && row < (breaks[at] ?? Infinity) ? value : null
      ),
    }))
  );

  return (
    <View>
      <ChartFrame label={label} height={HEIGHT}>
        {({ LineChart, G, Line, Circle }, width) => (
          <LineChart
            data={rowsOf(categories, stretches)}
            xKey="x"
            series={stretches.map(({ color }, at) => ({
              yKey: seriesKey(at),
              color,
              strokeWidth: 2.5,
            }))}
            width={width}
            height={HEIGHT}
            theme={theme}
            yDomain={[0, max]}
            curve="linear"
            legend={false}
            showHorizontalGridLines
            labelStrategy="skip"
            formatXLabel={(_, at) => shortened(categories[at] ?? '')}
            renderDot={({ x, y, color, dataIndex }) => (
              <G>
                {breaks.includes(dataIndex) && (
                  <Line
                    x1={x}
                    x2={x}
                    y1={PLOT.top}
                    y2={PLOT.bottom}
                    stroke={ink}
                    strokeDasharray={DASHES}
                  />
                )}
                <Circle cx={x} cy={y} r={4.5} fill={color} stroke={card} strokeWidth={1.5} />
              </G>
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
