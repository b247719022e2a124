import type { ReadingPause } from '@/data/drafts-slice';
import type { DuplicateReason } from '@/domain/duplicates';
import { MAX_TEXT_LENGTH, type FormProblem } from '@/domain/validation';

const problems: Record<FormProblem, string> = {
  empty: 'Enter an amount.',
  notANumber: 'Use digits only, like 12.50.',
  misplacedSeparator: 'A point, comma or space is out of place. Write it like 1234.50.',
  ambiguousSeparator:
    'The point or comma could mark thousands or decimals. Leave out thousands separators.',
  tooManyDecimals: 'That’s more decimals than this currency has.',
  tooLarge: 'That amount is too large.',
  negativeAmount: 'This can’t be below zero.',
  dateMissing: 'Choose the date.',
  dateInFuture: 'This date is in the future.',
  currencyMissing: 'Choose a currency.',
  quantityInvalid: 'Enter a quantity above zero.',
  nameOrCompanyMissing: 'Enter a name or a company.',
  emailInvalid: 'Enter an email like name@example.com.',
  phoneInvalid: 'Enter a phone number.',
  textTooLong: `Use at most ${MAX_TEXT_LENGTH} characters.`,
};

const pauses: Record<ReadingPause, { title: string; message: string }> = {
  offline: {
    title: 'You’re offline',
    message: 'Fill it in and save now, or close it. It will be read when you’re back online.',
  },
  busy: {
    title: 'Reading is busy right now',
    message: 'It will be read in a moment. You can also fill it in yourself.',
  },
  signInExpired: {
    title: 'Sign in again to have this read',
    message: 'You can sign in from the Capture tab, or fill it in yourself.',
  },
  storageFull: {
    title: 'Your phone is out of space',
    message: 'Free some space and it will be read.',
  },
};

const duplicateTitles: Record<DuplicateReason, string> = {
  image: 'You’ve already saved this photo',
  purchase: 'You’ve already saved this purchase',
  email: 'A saved card has the same email',
  phone: 'A saved card has the same phone number',
};

export const reviewStrings = {
  titles: { receipt: 'Review receipt', card: 'Review card' },
  manualTitles: { receipt: 'New receipt', card: 'New card' },
  editTitles: { receipt: 'Edit receipt', card: 'Edit card' },
  position: (position: number, count: number) => `${position} of ${count}`,
  skip: 'Skip',
  save: 'Save',
  saveAndNext: 'Save and next',
  saveChanges: 'Save changes',
  saved: { receipt: 'Receipt saved', card: 'Card saved' },
  savedCount: (count: number) => `${count} saved`,
  changesSaved: 'Changes saved',
  discard: 'Discard',
  switchKind: { receipt: 'Read as a business card instead', card: 'Read as a receipt instead' },

  extracting: 'Extracting…',
  extracted: 'Details filled in',
  fillInByHand: 'Fill in by hand',
  stillExtracting: {
    title: 'Still extracting',
    message: 'What you type is kept. The other fields will fill in.',
  },
  pauses,
  failure: {
    title: 'This couldn’t be read',
    message: 'Try again, or fill it in below.',
    conversionTitle: 'This photo couldn’t be opened',
    conversionMessage: 'The original is kept. Try again, or fill it in below.',
    rejectionTitle: 'This file can’t be used',
    removeFile: 'Remove file',
  },
  nothingFound: {
    title: 'Nothing could be read in this photo',
    message: 'Fill it in below, or discard it and take a closer photo in good light.',
  },

  image: {
    label: (position: number, count: number) =>
      count === 1 ? 'Photo' : `Photo ${position} of ${count}`,
    page: (position: number, count: number) => `${position} of ${count}`,
    nextPage: (position: number, count: number) => `Photo ${position} of ${count}. Show the next`,
    add: 'Add a photo',
    remove: 'Remove this photo',
    enlarge: 'Show full screen',
    noPreview: 'No preview',
  },

  checkThis: 'Check this',
  notFound: 'Not found in the photo',
  useAlternative: (text: string) => `Use ${text}`,
  problems,

  receipt: {
    total: 'Total',
    merchant: 'Merchant',
    date: 'Date',
    today: 'today',
    currency: 'Currency',
    tax: 'Tax',
    paymentMethod: 'Paid with',
    optional: 'Optional',
    searchCurrencies: 'Search currencies',
    noCurrency: 'No currency matches. Try its three-letter code.',
  },

  items: {
    label: 'Items',
    name: 'Name',
    qty: 'Qty',
    amount: 'Amount',
    nameLabel: (position: number) => `Item ${position} name`,
    qtyLabel: (position: number) => `Item ${position} quantity`,
    amountLabel: (position: number) => `Item ${position} amount`,
    remove: (position: number) => `Remove item ${position}`,
    add: 'Add item',
    check: 'Check these',
    sum: (sum: string) => `Items add up to ${sum}.`,
    differs: (sum: string, expectedSum: string, hasTax: boolean) =>
      `Items add up to ${sum}, not ${expectedSum}${hasTax ? ' before tax' : ''}`,
    addOmitted: (name: string, amount: string) => `Add ${name} ${amount}`,
    sumTooLow: 'A tip, fee or missed line can explain it. You can still save.',
    sumTooHigh: 'Check the total, or look for a discount. You can still save.',
    taxIncluded: 'Tax looks included.',
  },

  card: {
    fullName: 'Name',
    company: 'Company',
    title: 'Job title',
    address: 'Address',
    website: 'Website',
    phones: {
      label: (position: number) => (position === 1 ? 'Phone' : `Phone ${position}`),
      remove: (position: number) => `Remove phone ${position}`,
      add: 'Add phone',
    },
    emails: {
      label: (position: number) => (position === 1 ? 'Email' : `Email ${position}`),
      remove: (position: number) => `Remove email ${position}`,
      add: 'Add email',
    },
  },

  duplicate: {
    titles: duplicateTitles,
    keepBoth: 'Keep both',
    view: 'View saved',
    discard: 'Discard this one',
  },

  discardDialog: {
    titles: { receipt: 'Discard this receipt?', card: 'Discard this card?' },
    message: 'The draft and its photos are deleted. Nothing goes to your spreadsheet.',
  },
  removeImageDialog: {
    title: 'Remove this photo?',
    message: 'The other photos are read again without it.',
    confirm: 'Remove photo',
  },
  leaveDraftDialog: {
    title: 'Finish this later?',
    message:
      'It stays in your drafts with what you typed. It goes to your spreadsheet once you save it.',
    confirm: 'Keep as draft',
  },
  leaveEditDialog: {
    title: 'Discard your changes?',
    message: 'The saved version stays as it is.',
    confirm: 'Discard changes',
  },
  keepEditing: 'Keep editing',
};
