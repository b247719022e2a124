import { debounce } from 'es-toolkit';

import { selectAccountState } from '@/data/selectors';
import type { AppStore, RootState } from '@/data/store';
import type { Unsubscribe } from '@/device/device';

import { purgeDeletedCaptures } from '../captures';
import { markContactRowsStale } from '../contacts';
import type { AccountContext, AppContext } from '../context';
import { runUnattended } from '../errors';
import { onLiveUpdate, type LiveUpdate } from '../live-updates';
import { skipPause, startOutboxScheduler } from '../outbox';
import { getBlockedMs } from '../outbox/pause';
import { refreshFromSpreadsheet, refreshIfDue } from '../refresh';
import { checkSpreadsheet } from '../spreadsheet';
import { runForegroundPass } from './sync-pass';

/** One save writes two tabs; a short wait turns their events into one read. */
const REFRESH_DEBOUNCE_MS = 1500;
const RESTORE_RETRY_MS = 20_000;
const REFRESHED_TARGETS = ['Receipts', 'BusinessCards', 'Transactions'];

/** Follows what the account's other phones do. */
function followLiveUpdates(account: AccountContext): Unsubscribe {
  const { device, signal } = account;
  const refresh = debounce(
    () => runUnattended(device, refreshFromSpreadsheet(account)),
    REFRESH_DEBOUNCE_MS,
    { signal },
  );
  return onLiveUpdate(account, (update: LiveUpdate) => {
    if (update.type === 'rows_changed' && REFRESHED_TARGETS.includes(update.target)) refresh();
    if (update.type === 'rows_changed' && update.target === 'Contacts') {
      void runUnattended(device, markContactRowsStale(account));
    }
    // For a deleted account the check fails with `account_deleted`, which erases the phone's copy.
    if (update.type === 'spreadsheet_changed' || update.type === 'account_deleted') {
      void runUnattended(device, checkSpreadsheet(account));
    }
  });
}

/** Calls `listener` each time that `select` returns another value than before. */
function onStateChange<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let lastValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === lastValue) return;
    lastValue = value;
    listener(value);
  });
}

function selectSpreadsheetId(state: RootState): string | undefined {
  return selectAccountState(state).spreadsheet?.spreadsheetId;
}

function selectIsOnline(state: RootState): boolean {
  return state.sync.isOnline;
}

function selectIsSignInExpired(state: RootState): boolean {
  return state.sync.pause?.reason === 'signInExpired';
}

/** Reads a newly linked spreadsheet, and tries again until that first read has succeeded. */
function followSpreadsheetLink(account: AccountContext): Unsubscribe {
  const { device, store } = account;

  function restoreRecords(): void {
    const state = store.getState();
    const { spreadsheet, lastRefreshAt } = selectAccountState(state);
    if (!spreadsheet || lastRefreshAt !== null || state.sync.isRefreshing) return;
    void runUnattended(device, refreshIfDue(account));
  }

  const retryTimer = setInterval(() => {
    // Whatever pauses the outbox would fail the read too.
    if (getBlockedMs(store.getState(), Date.now()) === 0) restoreRecords();
  }, RESTORE_RETRY_MS);
  const unsubscribe = onStateChange(store, selectSpreadsheetId, restoreRecords);
  return () => {
    clearInterval(retryTimer);
    unsubscribe();
  };
}

/** Runs an account's foreground work from sign-in to sign-out. */
export function startAccountWorkers(app: AppContext, account: AccountContext): void {
  const { device, store, signal } = account;

  function runPass(): void {
    skipPause(account);
    void runUnattended(device, runForegroundPass(app, account));
  }

  const subscriptions = [
    device.appState.subscribe((isForeground) => isForeground && runPass()),
    // Through the store, because NetInfo also reports changes such as the signal's strength.
    onStateChange(store, selectIsOnline, (isOnline) => isOnline && runPass()),
    onStateChange(store, selectIsSignInExpired, (isExpired) => !isExpired && runPass()),
    followLiveUpdates(account),
    followSpreadsheetLink(account),
  ];
  signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));

  startOutboxScheduler(account);
  // Deletions whose undo window a killed process left open.
  void runUnattended(device, purgeDeletedCaptures(account, Infinity));
  void runUnattended(device, device.backgroundTask.register());
  runPass();
}
