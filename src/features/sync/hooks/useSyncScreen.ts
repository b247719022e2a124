import type { Refresh } from '@/components';
import {
  selectAccountState,
  selectMissingRowCount,
  selectOutboxSummary,
  selectSyncBlocker,
} from '@/data/selectors';
import { useAsyncAction, useSyncRefresh } from '@/features/app';
import { useAccount, useAppSelector } from '@/hooks';
import { syncContacts } from '@/services/contacts';
import { runUnattended } from '@/services/errors';
import { syncMessages } from '@/services/messages';
import { retryFailedJobs, skipBackoff } from '@/services/outbox';

import { describeStatus, type SyncStatus } from '../describe-status';
import { useFormatSyncTime } from './useFormatSyncTime';

interface SyncScreenModel {
  spreadsheetTitle: string | undefined;
  refresh: Refresh;
  status: SyncStatus & { onRetry: () => void };
}

export function useSyncScreen(): SyncScreenModel {
  const account = useAccount();
  const summary = useAppSelector(selectOutboxSummary);
  const blocker = useAppSelector(selectSyncBlocker);
  const missingRowCount = useAppSelector(selectMissingRowCount);
  const spreadsheetTitle = useAppSelector((state) => selectAccountState(state).spreadsheet?.title);
  const formatSyncTime = useFormatSyncTime();
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const retry = useAsyncAction(async () => {
    await retryFailedJobs(account);
    await skipBackoff(account);
  });

  function refreshAll(): void {
    onRefresh();
    void runUnattended(account.device, syncMessages(account, { isBackground: false }));
    void runUnattended(account.device, syncContacts(account));
  }

  return {
    spreadsheetTitle,
    refresh: { isRefreshing, onRefresh: refreshAll },
    status: {
      ...describeStatus(summary, blocker, missingRowCount, formatSyncTime),
      onRetry: () => retry.run(),
    },
  };
}
