import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components';

import {
  useBlockerBanner,
  useSpreadsheetNoticeBanner,
  useUnreadableRecordBanner,
} from '../hooks/useSyncBanner';

/** The most urgent thing that the user should know about syncing, if there is one. */
export function SyncBanner(): ReactElement | null {
  const blockerBanner = useBlockerBanner();
  const noticeBanner = useSpreadsheetNoticeBanner();
  const unreadableRecordBanner = useUnreadableRecordBanner();
  // Every tab stays mounted, and only the visible one should announce the banner.
  const isFocused = useIsFocused();
  const banner = blockerBanner ?? noticeBanner ?? unreadableRecordBanner;
  return banner && <Banner {...banner} isSilent={!isFocused} />;
}
