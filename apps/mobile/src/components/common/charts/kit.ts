// Only `useChartKit` imports this, on demand, which keeps the library out of the first download.
export { BarChart, LineChart } from 'react-native-chart-kit/v2';
export { Circle, Polyline, Rect, Svg } from 'react-native-svg';
