import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components';

import { useBlockerBanner, useSpreadsheetNoticeBanner } from '../hooks/useSyncBanner';

/** The most urgent thing that the user should know about syncing, if there is one. */
export function SyncBanner(): ReactElement | null {
  const blockerBanner = useBlockerBanner();
  const noticeBanner = useSpreadsheetNoticeBanner();
  // Every tab stays mounted, and only the visible one should announce the banner.
  const isFocused = useIsFocused();
  const banner = blockerBanner ?? noticeBanner;
  return banner && <Banner {...banner} isSilent={!isFocused} />;
}
