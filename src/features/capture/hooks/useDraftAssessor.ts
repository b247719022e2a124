import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Collections } from '@/data/collections';
import type { Device } from '@/device/device';
import { assessDraft, type DraftAssessment } from '@/domain/drafts';
import type { Draft } from '@/domain/records';
import { useAppSelector, useDevice } from '@/hooks';
import { getFormContext } from '@/services/drafts';

// Each assessment scans the captures for a duplicate, so only a draft that changed is assessed again.
const assessDraftOnce = weakMapMemoize(
  (draft: Draft, captures: Collections['captures'], device: Device) =>
    assessDraft(draft, captures.values(), getFormContext(device)),
);

export function useDraftAssessor(): (draft: Draft) => DraftAssessment {
  const device = useDevice();
  const captures = useAppSelector((state) => state.records.captures);
  return (draft) => assessDraftOnce(draft, captures, device);
}
