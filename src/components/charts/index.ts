export { BarChart, type Bar } from './BarChart';
export { DonutChart } from './DonutChart';
export type { ChartSegment } from './geometry';
export { ShareBar } from './ShareBar';
