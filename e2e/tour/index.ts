import { tourBatch, tourCamera } from './capture';
import { tourHistory } from './history';
import { tourIos } from './ios';
import { tourFirstRun, tourRestore } from './onboarding';
import { tourReview, tourReviewFailures } from './review';
import { tourSettings } from './settings';
import { tourSpending } from './spending';
import { tourSync, tourSyncFailures, tourSyncNotices } from './sync';
import type { Tour } from './tour';

export { runTour, TOUR_TIMEOUT_MS, type ScreenState } from './tour';

/** Every screen in every state. The screenshots and the accessibility scan both run these. */
export const TOURS: Record<string, Tour> = {
  'first-run': tourFirstRun,
  restore: tourRestore,
  camera: tourCamera,
  batch: tourBatch,
  review: tourReview,
  'review-failures': tourReviewFailures,
  history: tourHistory,
  spending: tourSpending,
  sync: tourSync,
  'sync-notices': tourSyncNotices,
  'sync-failures': tourSyncFailures,
  settings: tourSettings,
  ios: tourIos,
};
