import { useRouter } from 'expo-router';

import { useToast, type BannerProps } from '@/components';
import { selectAccountState, selectSyncBlocker, type SyncBlocker } from '@/data/selectors';
import { useAccount, useApp, useAppSelector } from '@/hooks';
import { flushOutbox, skipPause } from '@/services/outbox';
import { dismissUnreadableRecordNotice, signIn } from '@/services/session';
import { copyRecordsToSpreadsheet, dismissSpreadsheetNotices } from '@/services/spreadsheet';
import { syncBannerStrings as strings } from '@/strings/app';
import { commonStrings } from '@/strings/common';

import { useAsyncAction } from './useAsyncAction';
import { useOpenUrl } from './useOpenUrl';

/** Says why syncing has stopped, with the way out. */
export function useBlockerBanner(): BannerProps | null {
  const app = useApp();
  const account = useAccount();
  const router = useRouter();
  const blocker = useAppSelector(selectSyncBlocker);
  const signInAgain = useAsyncAction(() => signIn(app));
  const flush = useAsyncAction(() => {
    skipPause(account);
    return flushOutbox(account);
  });
  const retryAction = {
    label: commonStrings.tryAgain,
    onPress: flush.run,
    isLoading: flush.isRunning,
  };

  const banners: Record<SyncBlocker, BannerProps> = {
    offline: { tone: 'neutral', icon: 'cloud-off', ...strings.offline },
    unreachable: {
      tone: 'neutral',
      icon: 'cloud-off',
      ...strings.unreachable,
      action: retryAction,
    },
    quota: { tone: 'info', icon: 'clock', ...strings.quota },
    storageFull: { tone: 'error', ...strings.storageFull, action: retryAction },
    signInExpired: {
      ...strings.signInExpired,
      tone: 'warning',
      icon: 'log-in',
      action: {
        label: strings.signInExpired.action,
        onPress: signInAgain.run,
        isLoading: signInAgain.isRunning,
      },
    },
    accessLost: {
      ...strings.accessLost,
      tone: 'error',
      icon: 'unlink',
      action: {
        label: strings.accessLost.action,
        onPress: () => router.push('/settings/spreadsheet'),
      },
    },
  };
  return blocker && banners[blocker];
}

/** Reports what the last read or write found in the spreadsheet, until the user dismisses it. */
export function useSpreadsheetNoticeBanner(): BannerProps | null {
  const account = useAccount();
  const showToast = useToast();
  const openUrl = useOpenUrl();
  const { spreadsheet, refillTargets, displacedRowCount, unreadableRows } =
    useAppSelector(selectAccountState);
  const dismiss = useAsyncAction(() => dismissSpreadsheetNotices(account));
  const refill = useAsyncAction(async () => {
    await copyRecordsToSpreadsheet(account, refillTargets);
    showToast({ message: strings.refill.done });
  });

  if (!spreadsheet) return null;
  if (refillTargets.length > 0) {
    return {
      tone: 'warning',
      title: strings.refill.title,
      message: strings.refill.getMessage(refillTargets),
      action: { label: strings.refill.action, onPress: refill.run, isLoading: refill.isRunning },
      secondaryAction: { label: strings.refill.decline, onPress: dismiss.run },
    };
  }

  const notice = {
    tone: 'warning',
    action: { label: strings.openSpreadsheet, onPress: () => openUrl(spreadsheet.url) },
    secondaryAction: { label: strings.dismiss, onPress: dismiss.run },
  } as const;
  if (displacedRowCount > 0) {
    const title = strings.displaced.getTitle(displacedRowCount);
    return { ...notice, title, message: strings.displaced.message };
  }
  if (unreadableRows.length > 0) {
    const title = strings.unreadable.getTitle(unreadableRows.length);
    return { ...notice, title, message: strings.unreadable.getMessage(unreadableRows) };
  }
  return null;
}

/** Reports stored records that failed validation at start-up, until the user dismisses it. */
export function useUnreadableRecordBanner(): BannerProps | null {
  const account = useAccount();
  const { unreadableRecordCount, hasUnreadableRecordNotice } = useAppSelector(selectAccountState);
  const dismiss = useAsyncAction(() => dismissUnreadableRecordNotice(account));
  if (!hasUnreadableRecordNotice || unreadableRecordCount === 0) return null;
  return {
    tone: 'warning',
    title: strings.unreadableRecords.getTitle(unreadableRecordCount),
    message: strings.unreadableRecords.message,
    action: { label: strings.dismiss, onPress: dismiss.run },
  };
}
