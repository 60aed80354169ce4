import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { dotted } from '@/utils/wording';

import { ChartFigures } from './ChartFigures';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { type ChartProps, figureText, rowsOf, seriesKey } from './series';
import { useChartTheme } from './useChartKit';

const HEIGHT = 190;
/** The library's own margins around the plot, and the width that it allows for each digit of the scale. */
const MARGIN = { top: 18, right: 14, bottom: 34, left: 10 };
const DIGIT = 6.2;
const SCALE_GAP = 8;
/** Below this a category's name no longer fits under its bars, and the chart scrolls. */
const NARROWEST_GROUP = 52;

/** One group of bars per category, with one bar per series. */
export const GroupedBars = ({ label, categories, series, max, format }: ChartProps) => {
  const theme = useChartTheme();
  const { fontScale } = useWindowDimensions();
  const scaleWidth = String(max).length * DIGIT + SCALE_GAP;
  const leastWidth = scaleWidth + categories.length * NARROWEST_GROUP * fontScale;

  return (
    <View className="gap-2">
      <ChartFrame label={label} height={HEIGHT - MARGIN.top}>
        {({ BarChart, Rect }, room) => (
          <ScrollView horizontal tabIndex={leastWidth > room ? 0 : -1}>
            <View className="overflow-hidden" style={{ width: Math.max(room, leastWidth) }}>
              <View
                style={{
                  marginLeft: -MARGIN.left,
                  marginTop: -10,
                  marginBottom: 6 - MARGIN.bottom,
                }}
              >
                <BarChart
                  accessibilityLabel={label}
                  data={rowsOf(categories, series)}
                  xKey="x"
                  series={series.map(({ color }, at) => ({ yKey: seriesKey(at), color }))}
                  width={Math.max(room, leastWidth) + MARGIN.left + MARGIN.right}
                  height={HEIGHT}
                  theme={theme}
                  yDomain={[0, max]}
                  yTickCount={6}
                  barWidthRatio={series.length === 1 ? 0.5 : 0.84}
                  barGapRatio={0.16 / series.length}
                  legend={false}
                  showXAxisLabels={false}
                  renderBar={({ bar: { x, y, width, height, seriesIndex, color } }) => (
                    <Rect
                      {...{ x, y, width, height }}
                      rx={Math.min(3, width / 3)}
                      fill={color}
                      fillOpacity={series[seriesIndex]?.opacity}
                    />
                  )}
                />
              </View>
              <View className="flex-row" style={{ paddingLeft: scaleWidth }}>
                {categories.map((name, at) => (
                  <Text
                    key={at}
                    variant="axis"
                    color="muted"
                    numberOfLines={3}
                    className="flex-1 text-center"
                  >
                    {name}
                  </Text>
                ))}
              </View>
            </View>
          </ScrollView>
        )}
      </ChartFrame>
      <View>
        <ChartLegend entries={series} />
        <ChartFigures
          rows={series.map(({ label: title, values }) => ({
            title,
            figures: dotted(
              ...categories.map((name, at) => `${name} ${figureText(values[at], format)}`)
            ),
          }))}
        />
      </View>
    </View>
  );
};
