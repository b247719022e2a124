import { formatCount } from './common';

const MAX_LISTED_ROWS = 5;

export const appStrings = {
  tabs: { capture: 'Capture', history: 'History', sync: 'Sync', settings: 'Settings' },
  crash: {
    title: 'Something went wrong',
    message:
      'Sliprow could not show this screen. Everything that you saved is still on this phone.',
  },
  notFound: {
    title: 'There is nothing here',
    message: 'This link does not lead to anything in Sliprow.',
    action: 'Go to Sliprow',
  },
  unavailable: {
    title: 'Sliprow could not open your data',
    message: 'Nothing was lost. Unlock your phone, check that it has free space, and try again.',
  },
};

export const syncBannerStrings = {
  offline: {
    title: 'You’re offline',
    message: 'Keep capturing. It all syncs when you reconnect.',
  },
  unreachable: {
    title: 'Can’t reach Sliprow right now',
    message: 'Everything is safe on this phone, and syncing resumes by itself.',
  },
  quota: {
    title: 'Syncing is taking a short break',
    message: 'A lot was sent at once. It resumes by itself in a moment.',
  },
  signInExpired: {
    title: 'Your sign-in has expired',
    message: 'Syncing is paused. Everything is safe on this phone.',
    action: 'Sign in again',
  },
  accessLost: {
    title: 'Can’t open your spreadsheet',
    message: 'It was deleted, or you can no longer edit it. Syncing is paused.',
    action: 'Relink',
  },
  storageFull: {
    title: 'Your phone is out of space',
    message: 'Free up some space so that syncing can continue.',
  },
  refill: {
    title: 'Rows are missing from your spreadsheet',
    getMessage: (tabNames: string[]) =>
      `This phone can write its copy back to ${tabNames.join(' and ')}.`,
    action: 'Refill',
    decline: 'No thanks',
    done: 'Refilling your spreadsheet',
  },
  displaced: {
    getTitle: (rowCount: number) => `${formatCount(rowCount, 'row')} may have been overwritten`,
    message:
      'The spreadsheet was sorted while Sliprow was writing to it. Its version history has the earlier values.',
  },
  unreadable: {
    getTitle: (rowCount: number) => `${formatCount(rowCount, 'row')} could not be read`,
    getMessage: (rows: { target: string; row: number }[]) => {
      const names = rows.slice(0, MAX_LISTED_ROWS).map(({ target, row }) => `${target} row ${row}`);
      const rest =
        rows.length > MAX_LISTED_ROWS ? ` and ${rows.length - MAX_LISTED_ROWS} more` : '';
      return `Check the date and the amounts in ${names.join(', ')}${rest}. Nothing was changed.`;
    },
  },
  unreadableRecords: {
    getTitle: (count: number) => `${formatCount(count, 'item')} on this phone could not be read`,
    message:
      'Whatever had synced is safe in your spreadsheet. Check History for recent captures that are missing.',
  },
  openSpreadsheet: 'Open spreadsheet',
  dismiss: 'Dismiss',
};
