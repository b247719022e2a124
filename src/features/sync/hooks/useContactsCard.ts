import { useState } from 'react';

import { useToast } from '@/components';
import { selectOutboxSummary, selectSyncSettings } from '@/data/selectors';
import type { PassState } from '@/data/sync-passes-slice';
import type { PermissionStatus } from '@/device/device';
import { useAsyncAction } from '@/features/app';
import { useAccount, useAppSelector, usePermission, type PermissionControls } from '@/hooks';
import { setContactsEnabled, syncContacts } from '@/services/contacts';
import { runUnattended } from '@/services/errors';
import { retryFailedJobs } from '@/services/outbox';
import { syncStrings } from '@/strings/sync';

import { selectFailureCode, selectSyncedContactCount } from '../selectors';

interface ContactsCardModel {
  permission: PermissionControls;
  isOn: boolean;
  pass: PassState;
  syncedCount: number;
  lastSyncAt: string | null;
  failedCount: number;
  failureCode: string | null;
  isConsentVisible: boolean;
  closeConsent(): void;
  agree(): void;
  setEnabled(isEnabled: boolean): void;
  syncNow(): void;
  retryFailed(): void;
}

function hasAccess(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export function useContactsCard(): ContactsCardModel {
  const account = useAccount();
  const permission = usePermission('contacts');
  const showToast = useToast();
  const { contactsEnabled, lastContactsSyncAt } = useAppSelector(selectSyncSettings);
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  // The card shows a failed pass, so it needs no toast.
  const syncNow = (): void => void runUnattended(account.device, syncContacts(account));
  const stop = useAsyncAction(() => setContactsEnabled(account, false));
  const retry = useAsyncAction(() => retryFailedJobs(account, 'Contacts'));
  const agree = useAsyncAction(async () => {
    setIsConsentVisible(false);
    if (!hasAccess(await permission.request())) {
      showToast({ tone: 'warning', message: syncStrings.contacts.denied });
      return;
    }
    await setContactsEnabled(account, true);
    syncNow();
  });

  return {
    permission,
    isOn: contactsEnabled && hasAccess(permission.status),
    pass: useAppSelector((state) => state.syncPasses.contacts),
    syncedCount: useAppSelector(selectSyncedContactCount),
    lastSyncAt: lastContactsSyncAt,
    failedCount: useAppSelector((state) => selectOutboxSummary(state).failed.Contacts),
    failureCode: useAppSelector((state) => selectFailureCode(state, 'Contacts')),
    isConsentVisible,
    closeConsent: () => setIsConsentVisible(false),
    agree: () => agree.run(),
    setEnabled: (isEnabled) => (isEnabled ? setIsConsentVisible(true) : stop.run()),
    syncNow,
    retryFailed: () => retry.run(),
  };
}
