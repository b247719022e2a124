import type { BannerProps } from '@/components';
import { useAsyncAction, type AsyncAction } from '@/features/app';
import { useAccount, useAppSelector } from '@/hooks';
import { completeSetup } from '@/services/session';
import { setupStrings } from '@/strings/onboarding';

interface PermissionsSetup {
  restoreBanner: BannerProps | null;
  finish: AsyncAction;
}

export function usePermissionsSetup(): PermissionsSetup {
  const account = useAccount();
  const isRefreshing = useAppSelector((state) => state.sync.isRefreshing);
  const captureCount = useAppSelector((state) => state.records.captures.size);
  const finish = useAsyncAction(() => completeSetup(account));

  // Before setup is complete, the only source of captures is the spreadsheet.
  function getRestoreBanner(): BannerProps | null {
    if (captureCount === 0) return null;
    if (isRefreshing) return { tone: 'info', icon: 'download', ...setupStrings.restoring };
    const { title, getMessage } = setupStrings.restored;
    return { tone: 'success', title, message: getMessage(captureCount) };
  }

  return { restoreBanner: getRestoreBanner(), finish };
}
