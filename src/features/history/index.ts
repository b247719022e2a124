export { CaptureCard } from './components/CaptureCard';
export { useCaptureImage } from './hooks/useCaptureImage';
export { DetailScreen } from './screens/DetailScreen';
export { HistoryScreen } from './screens/HistoryScreen';
