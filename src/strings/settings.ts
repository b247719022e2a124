import { formatCount } from './common';

export const settingsStrings = {
  title: 'Settings',
  spreadsheetGroup: 'Spreadsheet',
  openSpreadsheet: 'Open spreadsheet',
  changeSpreadsheet: 'Change spreadsheet',
  changeSpreadsheetCaption: 'Create a new one or link another',
  relinkSpreadsheet: 'Relink spreadsheet',
  relinkSpreadsheetCaption: 'Syncing is paused until you do',
  copyRecords: 'Copy my records to it',
  getCopyRecordsCaption: (count: number) =>
    `${formatCount(count, 'capture')} on this phone ${count === 1 ? 'has' : 'have'} no row there`,
  export: 'Export for the accountant',
  exportStatuses: {
    running: 'Packing your receipts…',
    ready: 'Your export is ready',
    failed: 'Couldn’t create the export',
  },
  exportCaption: 'A ZIP of your receipts and their images',
  privacyGroup: 'Privacy',
  permissions: 'Permissions',
  getPermissionSummary: (names: string[]) =>
    names.length > 0 ? `Granted: ${names.join(', ')}` : 'None granted',
  permissionsMessage: 'All of these are optional. Refusing one turns off only its own feature.',
  privacy: 'Privacy policy',
  privacyCaption: 'What Sliprow stores, and where',
  accountGroup: 'Account',
  googleAccount: 'Google account',
  signOut: 'Sign out',
  getSignOutCaption: (unsyncedCount: number) =>
    unsyncedCount > 0
      ? `${formatCount(unsyncedCount, 'item')} not synced yet`
      : 'On this phone only',
  deleteAll: 'Delete all my data',
  deleteAllCaption: 'Your captures, images and Sliprow account',
  getVersion: (version: string) => `Sliprow ${version}`,
};

export const signOutStrings = {
  title: 'Sign out?',
  message: 'Your spreadsheet stays as it is, and this phone stops syncing until you sign in again.',
  getUnsyncedTitle: (count: number) => `${formatCount(count, 'item')} not synced yet`,
  unsyncedMessage:
    'Anything unsynced stays on this phone, and syncs when you sign in here again with the same Google account.',
  confirm: 'Sign out',
  confirmUnsynced: 'Sign out anyway',
};

export const deleteAllStrings = {
  title: 'Delete all my data?',
  message:
    'This deletes your captures, images and Sliprow account on all your phones. It can’t be undone.',
  clearRows: 'Also clear my rows',
  clearRowsOn: 'Removes the rows that Sliprow wrote to your spreadsheet.',
  clearRowsOff: 'Rows stay in your spreadsheet, but lose their image links.',
  phrase: 'DELETE',
  confirm: 'Delete everything',
  progress: {
    title: 'Deleting your data',
    message: 'This usually takes a few seconds. If you close Sliprow, it carries on next time.',
  },
  signInExpired: {
    title: 'Confirm that it’s you',
    message: 'Your data has not been deleted yet, because your sign-in has expired.',
    action: 'Sign in again',
  },
  offline: {
    title: 'Waiting for a connection',
    message: 'Your data has not been deleted yet. Deleting carries on when you are back online.',
  },
};

export const changeSpreadsheetStrings = {
  title: 'Change spreadsheet',
  relinkTitle: 'Relink spreadsheet',
  getMessage: (title: string) =>
    `New rows will go to the spreadsheet that you choose. “${title}” keeps what it has.`,
  getRelinkMessage: (title: string) =>
    `Sliprow can’t open “${title}”. Everything is safe on this phone, and syncing resumes once you link a spreadsheet.`,
  checkAgain: 'I have access again',
  linked: 'Spreadsheet linked',
  copy: {
    title: 'Copy your records over?',
    getMessage: (title: string) =>
      `“${title}” is linked. Sliprow can copy what is on this phone into it, or write only new rows from now on.`,
    confirm: 'Copy my records',
    decline: 'Only new rows',
    started: 'Copying your records',
  },
};

export const exportStrings = {
  title: 'Export receipts',
  message:
    'A ZIP for your accountant, with a CSV and the receipt images. Messages and contacts stay private.',
  period: 'Period',
  periods: {
    thisMonth: 'This month',
    lastMonth: 'Last month',
    lastQuarter: 'Last quarter',
    thisYear: 'This year',
    lastYear: 'Last year',
  },
  from: 'From',
  to: 'To',
  periodReversed: 'Choose a date on or after the start.',
  include: 'Include',
  all: 'All receipts',
  businessOnly: 'Business only',
  create: 'Create export',
  offline: { title: 'You’re offline', message: 'Connect to the internet to create an export.' },
  unsynced: {
    getTitle: (count: number) => `${formatCount(count, 'receipt')} not synced yet`,
    message:
      'The export is built from your spreadsheet, so it leaves out anything that is not there.',
  },
  failed: 'Couldn’t create the export',
  running: {
    title: 'Packing your receipts',
    message: 'You can leave this screen and come back for the file.',
  },
  progress: 'Export progress',
  ready: {
    title: 'Your export is ready',
    getMessage: (count: number) =>
      `${formatCount(count, 'receipt')}. The file is kept for 24 hours.`,
  },
  empty: {
    title: 'No receipts to export',
    message: 'Your spreadsheet has none that match. Try a longer period.',
    action: 'Change period',
  },
  getMissingImages: (count: number) => `${formatCount(count, 'image')} could not be included`,
  getUnreadableTitle: (count: number) => `${formatCount(count, 'row')} left out`,
  getUnreadableMessage: (rows: number[]) =>
    `Check the date and the total in Receipts row ${rows.slice(0, 10).join(', ')}${rows.length > 10 ? '…' : '.'}`,
  share: 'Share ZIP',
  again: 'Create another',
};
