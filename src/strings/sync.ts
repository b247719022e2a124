import type { MessageFilter, SheetTarget } from '@/domain/records';

import { formatCount } from './common';

const ITEM_NOUNS: Record<SheetTarget, string> = {
  Receipts: 'receipt',
  BusinessCards: 'business card',
  Messages: 'message',
  Contacts: 'contact',
  Transactions: 'transaction',
};

const FILTER_MODES: Record<MessageFilter['mode'], { title: string; description: string }> = {
  bankAlerts: {
    title: 'Bank alerts only',
    description: 'Payments, refunds and deposits. Everything else stays on this phone.',
  },
  senders: {
    title: 'Only chosen senders',
    description: 'Every message from the senders you pick.',
  },
  all: { title: 'All messages', description: 'Personal messages too.' },
};

export const syncStrings = {
  title: 'Sync',
  formatCaption: (spreadsheetTitle: string) => `Saving to “${spreadsheetTitle}”`,
  lastSync: 'Last sync',
  notYet: 'Not yet',
  formatToday: (time: string) => `Today, ${time}`,
  retry: 'Retry',
  unavailable: 'Not available on this device',
  status: {
    upToDate: 'Everything is in your spreadsheet',
    paused: 'Syncing is paused',
    upToDateDetail: 'Nothing is waiting to be sent.',
    idle: 'Nothing is waiting',
    formatMissingRows: (count: number) =>
      `${formatCount(count, 'capture')} ${count === 1 ? 'has' : 'have'} no row in your spreadsheet. You can copy your records to it in Settings.`,
    formatSending: (count: number) => `Sending ${formatCount(count, 'item')}`,
    formatWaiting: (count: number) => `${formatCount(count, 'item')} waiting`,
    formatFailed: (count: number) => `${formatCount(count, 'item')} could not be sent`,
    formatItems: (target: SheetTarget, count: number) => formatCount(count, ITEM_NOUNS[target]),
    formatRetry: (time: string) => `The last try failed. Next try: ${time}.`,
    failedDetail: 'Still safe on this phone.',
    tryNow: 'Try now',
    retryAll: 'Retry all',
    blockers: {
      offline: 'Waiting for a connection.',
      unreachable: 'Waiting for Sliprow to answer.',
      quota: 'Continuing in a moment.',
      signInExpired: 'Waiting for you to sign in again.',
      accessLost: 'Waiting for you to relink a spreadsheet.',
      storageFull: 'Waiting for free space on this phone.',
    },
  },
  messages: {
    title: 'Messages',
    description: 'Log bank alerts and other texts as they arrive.',
    unavailableHint:
      'This phone doesn’t let apps read text messages. You can paste a bank message instead.',
    permissionMissing: 'Sliprow is not allowed to read text messages.',
    logged: 'Messages logged',
    reading: 'Reading messages',
    readFailed: 'Your messages could not be read',
    filterRow: 'What is logged',
    sendersRow: 'Senders',
    modes: FILTER_MODES,
    formatFailed: (count: number) => `${formatCount(count, 'message')} could not be sent`,
    formatFailedSenders: (senders: string[]) => `From ${senders.join(', ')}.`,
    backgroundStopped: {
      title: 'Messages sync only when you open Sliprow',
      message:
        'Battery saving seems to stop it in the background. Set its battery use to Unrestricted.',
      action: 'Open settings',
    },
  },
  consent: {
    title: 'Log text messages',
    upload:
      'The sender, time and text of new messages go to your spreadsheet through Sliprow’s server, even while the app is closed.',
    sharing: 'Anyone you share the spreadsheet with can read them.',
    masking:
      'One-time codes and card numbers are hidden first. Chats (RCS) and picture messages (MMS) are not read.',
    question: 'Which messages?',
    recommended: 'Recommended',
    agree: 'Agree and continue',
    save: 'Save',
    changeNote: 'A change applies to messages that arrive from now on.',
    denied: 'Message sync stays off without access to text messages.',
  },
  senders: {
    title: 'Choose senders',
    inputLabel: 'Sender name or number',
    inputHint: 'Part of a name is enough: HDFC also matches VM-HDFCBK.',
    add: 'Add',
    chosen: 'Chosen',
    suggestions: 'Recent senders',
    formatAdd: (sender: string) => `Add ${sender}`,
    emptyError: 'Add at least one sender.',
    save: 'Save senders',
  },
  importAlerts: {
    title: 'Import past bank alerts',
    description:
      'Adds the bank alerts that are already on this phone to your spreadsheet. No other message is sent.',
    periodLabel: 'Period',
    periods: { 30: 'Last 30 days', 90: 'Last 90 days', 365: 'Last 12 months' },
    confirm: 'Import',
    openSpending: 'See spending',
    formatResult: (count: number) =>
      count === 0 ? 'No bank alerts in that period' : `Found ${formatCount(count, 'bank alert')}`,
  },
  contacts: {
    title: 'Contacts',
    description: 'Keep a backup of names, numbers and emails.',
    permissionMissing: 'Sliprow is not allowed to read your contacts.',
    synced: 'Contacts synced',
    reading: 'Checking contacts',
    readFailed: 'Your contacts could not be synced',
    syncNow: 'Sync now',
    formatFailed: (count: number) => `${formatCount(count, 'contact')} could not be sent`,
    limited: {
      title: 'Only some contacts are shared with Sliprow',
      message: 'The others are not synced, and deleted ones are not marked as removed.',
    },
    consent: {
      title: 'Back up your contacts?',
      message:
        'Their names, phone numbers and email addresses go to your spreadsheet through Sliprow’s server, even while the app is closed. Anyone you share the spreadsheet with can read them.',
      confirm: 'Agree and continue',
    },
    denied: 'Contacts sync stays off without access to your contacts.',
  },
  accountBook: {
    title: 'Account book',
    description: 'Add Transactions and Summary tabs, built from receipts and bank alerts.',
    spending: 'Spending',
    formatTransactions: (count: number) =>
      count === 0 ? 'No transactions yet' : formatCount(count, 'transaction'),
    paste: 'Paste a bank message',
    pasteHint: 'From a text or your bank’s app',
  },
};
