import type { Href } from 'expo-router';

import type { CaptureKind } from '@/domain/records';

/** `stack` is a batch id, or ALL_DRAFTS, to review several drafts in a row. */
export type ReviewParams = { id: string; stack?: string };

/** `draftId` is set when Review adds a photo to its draft. */
export type CameraParams = { kind: CaptureKind; draftId?: string };

export type CropParams = {
  draftId: string;
  source: 'camera' | 'picker';
  /** `back` returns to the Review screen that is adding this photo. */
  next: 'review' | 'back';
};

export const ALL_DRAFTS = 'all';

export function getReviewRoute(params: ReviewParams): Href {
  return { pathname: '/review/[id]', params };
}

export function getCameraRoute(params: CameraParams): Href {
  return { pathname: '/camera', params };
}

export function getCropRoute(params: CropParams): Href {
  return { pathname: '/crop', params };
}
