import { formatCount } from './common';

export const captureStrings = {
  kinds: { receipt: 'Receipt', card: 'Business card' },
  statuses: {
    queued: 'Queued',
    syncing: 'Syncing',
    synced: 'Synced',
    failed: 'Failed',
    rowMissing: 'Row missing',
  },
};

export const historyStrings = {
  title: 'History',
  getCaptureCount: (count: number) => formatCount(count, 'capture'),
  getMatchCount: (matchCount: number, count: number) =>
    `${matchCount.toLocaleString()} of ${formatCount(count, 'capture')}`,
  restoring: 'Restoring from your spreadsheet…',
  searchLabel: 'Search captures',
  searchPlaceholder: 'Name, item or amount',
  kinds: { receipt: 'Receipts', card: 'Cards' },
  status: 'Status',
  anyStatus: 'Any status',
  statuses: { waiting: 'Waiting', synced: 'Synced', failed: 'Failed' },
  month: 'Month',
  anyMonth: 'Any month',
  getFilterLabel: (name: string, value: string) => `${name}: ${value}`,
  drafts: 'Not saved yet',
  empty: {
    title: 'No captures yet',
    message: 'Receipts and business cards appear here once you save them.',
    action: 'Start capturing',
  },
  noMatches: {
    title: 'Nothing matches',
    message: 'Try another word, or look without filters.',
    action: 'Clear filters',
  },
};

export const detailStrings = {
  edit: 'Edit',
  delete: 'Delete',
  getDeleted: (title: string) => `Deleted ${title}`,
  openInSpreadsheet: 'Open in spreadsheet',
  getImageLabel: (index: number, count: number) =>
    count === 1 ? 'View image' : `View image ${index + 1} of ${count}`,
  image: 'Image',
  imageFailed: 'Couldn’t load the image. Tap to try again.',
  pdf: 'PDF document. It can be shown once it has synced.',
  unreadableFile: 'This file can’t be shown.',
  failed: { title: 'This didn’t reach your spreadsheet', action: 'Retry' },
  rowMissing: {
    title: 'This has no row in your spreadsheet',
    message: 'The row was deleted, or it is in a spreadsheet that you used before.',
    action: 'Add it again',
  },
  imageNotLinked: {
    title: 'An image couldn’t be uploaded',
    message:
      'It is too large or can’t be opened. The details are in your spreadsheet, without a link to that image.',
  },
  retrying: { title: 'The last try didn’t work', message: 'Sliprow will try again by itself.' },
  missing: {
    title: 'This capture is gone',
    message: 'It was deleted from this phone.',
    action: 'Go to History',
  },
  details: 'Details',
  items: 'Items',
  spending: 'Spending',
  business: 'Business expense',
  record: 'Record',
  date: 'Date',
  tax: 'Tax',
  payment: 'Payment',
  currency: 'Currency',
  saved: 'Saved',
  edited: 'Edited',
  unnamedItem: 'Item',
  getQuantity: (quantity: number) => `Quantity ${quantity.toLocaleString()}`,
  contact: 'Contact',
  website: 'Website',
  call: 'Call',
  mail: 'Mail',
  share: 'Share',
};
