export { getCaptureBadge, getCaptureTitle, hasMissingRow } from './capture-labels';
export { CaptureCard } from './components/CaptureCard';
export { Thumbnail } from './components/Thumbnail';
export { useCaptureImage } from './hooks/useCaptureImage';
