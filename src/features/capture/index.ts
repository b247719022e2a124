export { BatchSummary } from './components/BatchSummary';
export { DraftCard } from './components/DraftCard';
export { SourceSheet } from './components/SourceSheet';
export { ALL_DRAFTS, type ReviewParams } from './routes';
export { CameraScreen } from './screens/CameraScreen';
export { CaptureScreen } from './screens/CaptureScreen';
export { CropScreen } from './screens/CropScreen';
