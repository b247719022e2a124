export { DetailScreen } from './screens/DetailScreen';
export { HistoryScreen } from './screens/HistoryScreen';
