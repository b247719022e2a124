import type { Refresh } from '@/components';
import { useAccount } from '@/hooks';
import { syncNow } from '@/services/refresh';

import { useAsyncAction } from './useAsyncAction';

/** Pull to sync: sends what is waiting, then reads the spreadsheet. */
export function useSyncRefresh(): Refresh {
  const account = useAccount();
  const { run, isRunning } = useAsyncAction(() => syncNow(account));
  return { isRefreshing: isRunning, onRefresh: () => run() };
}
