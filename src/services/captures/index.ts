export { getCaptureTarget } from './capture-row';
export { deleteCapture, purgeDeletedCaptures, UNDO_WINDOW_MS, undoCaptureDeletion } from './delete';
export { loadCaptureImage } from './download-image';
export { recoverCaptures, retryCapture, saveCapture } from './save';
