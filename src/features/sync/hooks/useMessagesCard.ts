import { router } from 'expo-router';
import { useState } from 'react';

import { useToast } from '@/components';
import { selectOutboxSummary, selectSyncSettings } from '@/data/selectors';
import type { PassState } from '@/data/sync-passes-slice';
import { addDays, toIsoDate, toLocalDate } from '@/domain/dates';
import type { MessageFilter } from '@/domain/records';
import { useAsyncAction } from '@/features/app';
import { useAccount, useAppSelector, usePermission, type PermissionControls } from '@/hooks';
import { importBankAlerts, stopMessageSync, syncMessages } from '@/services/messages';
import { retryFailedJobs } from '@/services/outbox';
import { syncStrings } from '@/strings/sync';

import {
  selectFailedSenders,
  selectFailureCode,
  selectHasBackgroundStopped,
  selectLoggedMessageCount,
  selectMessageFilter,
} from '../selectors';
import { useMessageFilterEditor, type MessageFilterEditor } from './useMessageFilterEditor';

interface MessagesCardModel {
  permission: PermissionControls;
  /** Null while message sync is off. */
  filter: MessageFilter | null;
  editor: MessageFilterEditor;
  pass: PassState;
  loggedCount: number;
  lastSyncAt: string | null;
  failedCount: number;
  failureCode: string | null;
  failedSenders: string[];
  hasBackgroundStopped: boolean;
  isImportVisible: boolean;
  setIsImportVisible(isVisible: boolean): void;
  setEnabled(isEnabled: boolean): void;
  importAlerts(dayCount: number): void;
  syncNow(): void;
  retryFailed(): void;
}

export function useMessagesCard(): MessagesCardModel {
  const account = useAccount();
  const permission = usePermission('sms');
  const showToast = useToast();
  const editor = useMessageFilterEditor();
  const filter = useAppSelector(selectMessageFilter);
  const [isImportVisible, setIsImportVisible] = useState(false);

  const stop = useAsyncAction(() => stopMessageSync(account));
  const sync = useAsyncAction(() => syncMessages(account, { isBackground: false }));
  const retry = useAsyncAction(() => retryFailedJobs(account, 'Messages'));
  const importAlerts = useAsyncAction(async (dayCount: number) => {
    setIsImportVisible(false);
    const since = toLocalDate(addDays(toIsoDate(Date.now()), -dayCount)).getTime();
    const alertCount = await importBankAlerts(account, since);
    const { formatResult, openSpending } = syncStrings.importAlerts;
    const action = { label: openSpending, onPress: () => router.push('/spending') };
    showToast({ message: formatResult(alertCount), action: alertCount > 0 ? action : undefined });
  });

  return {
    permission,
    filter: permission.status === 'granted' ? filter : null,
    editor,
    pass: useAppSelector((state) => state.syncPasses.messages),
    loggedCount: useAppSelector(selectLoggedMessageCount),
    lastSyncAt: useAppSelector((state) => selectSyncSettings(state).lastSmsSyncAt),
    failedCount: useAppSelector((state) => selectOutboxSummary(state).failed.Messages),
    failureCode: useAppSelector((state) => selectFailureCode(state, 'Messages')),
    failedSenders: useAppSelector(selectFailedSenders),
    hasBackgroundStopped: useAppSelector(selectHasBackgroundStopped),
    isImportVisible,
    setIsImportVisible,
    setEnabled: (isEnabled) => (isEnabled ? editor.open() : stop.run()),
    importAlerts: importAlerts.run,
    syncNow: () => sync.run(),
    retryFailed: () => retry.run(),
  };
}
