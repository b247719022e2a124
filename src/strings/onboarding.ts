import { formatCount } from './common';

export const welcomeStrings = {
  headline: 'Paper in.\nRows out.',
  benefits: {
    capture: 'Photograph receipts and business cards',
    spreadsheet: 'See them in your own Google Sheet',
    sync: 'Keep bank texts and contacts there too',
    syncWithoutMessages: 'Keep a copy of your contacts there too',
  },
  sample: { merchant: 'Corner Bakery', totalLabel: 'Total', total: '12.40' },
  signIn: 'Continue with Google',
  privacy: 'How Sliprow handles your data',
  cancelled: { title: 'Sign-in was cancelled', message: 'Nothing was shared with Sliprow.' },
  scopeNotGranted: 'Spreadsheet access is needed',
  failed: 'Couldn’t sign you in',
  accountDeleted: {
    title: 'Your data has been deleted',
    message: 'Sliprow no longer has access to your Google account.',
  },
};

export const setupStrings = {
  getStepLabel: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
  spreadsheetTitle: 'Choose your spreadsheet',
  spreadsheetMessage: 'Everything you capture goes into one spreadsheet in your own Google Drive.',
  searching: {
    title: 'Finding your spreadsheet',
    message: 'You have used Sliprow before, so your records will come back from it.',
  },
  searchFailed: 'Couldn’t open the spreadsheet that you used before',
  getSignedInAs: (email: string) => `Signed in as ${email}`,
  switchAccount: 'Use another account',
  permissionsTitle: 'Choose what Sliprow can use',
  permissionsMessage: 'All of these are optional. You can change them later in Settings.',
  skip: 'Skip',
  restoring: {
    title: 'Restoring from your spreadsheet',
    message: 'You can carry on while this finishes.',
  },
  restored: {
    title: 'Welcome back',
    getMessage: (captureCount: number) =>
      `${formatCount(captureCount, 'capture')} restored from your spreadsheet.`,
  },
};

export const spreadsheetChoiceStrings = {
  label: 'Spreadsheet',
  create: { title: 'Create new spreadsheet', caption: 'Ready in a few seconds' },
  existing: { title: 'Use existing', caption: 'Your own tabs stay as they are' },
  createAction: 'Create spreadsheet',
  linkAction: 'Link spreadsheet',
  linkLabel: 'Spreadsheet link or ID',
  linkPlaceholder: 'docs.google.com/spreadsheets/…',
  linkHint: 'In Google Sheets, choose Share, then Copy link.',
  linkRequired: 'Paste the link to your spreadsheet.',
  paste: 'Paste',
  previewCaption: 'Sliprow sets up a tab for each kind of row.',
  previewColumns: ['Date', 'Merchant', 'Total'],
  previewTabs: ['Receipts', 'BusinessCards', 'Messages', 'Contacts'],
  createFailed: 'Couldn’t create the spreadsheet',
  linkFailed: 'Couldn’t link the spreadsheet',
  signInAgain: 'Sign in again',
};

export const permissionStrings = {
  camera: { title: 'Camera', reason: 'To photograph receipts and business cards.' },
  photos: { title: 'Photos', reason: 'To read the photos you choose, and no others.' },
  sms: {
    title: 'SMS',
    reason: 'To log bank alerts and other texts, once you turn that on in Sync.',
  },
  contacts: {
    title: 'Contacts',
    reason: 'To back them up in your spreadsheet, once you turn that on in Sync.',
  },
  statuses: {
    undetermined: 'Not asked',
    granted: 'Granted',
    limited: 'Limited',
    denied: 'Denied',
    blocked: 'Denied',
    unavailable: 'Unavailable',
  },
  unavailableReason: 'Not available on this device.',
  getSettingsLabel: (title: string) => `Allow in system settings: ${title}`,
};
