import '@shopify/flash-list/jestSetup';

import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';

import { updateAccountState } from '@/data/database';
import { signOut } from '@/services/session';
import { appStrings } from '@/strings/app';
import { captureStrings } from '@/strings/capture';
import { historyStrings } from '@/strings/history';
import { setupStrings, welcomeStrings } from '@/strings/onboarding';
import * as settings from '@/strings/settings';
import { spendingStrings } from '@/strings/spending';
import { syncStrings } from '@/strings/sync';
import {
  CARD_DATA,
  createLocalImage,
  RECEIPT_DATA,
  saveCard,
  saveReceipt,
} from '@/testing/capture-fixtures';
import { createDraft } from '@/testing/draft-fixtures';
import { refuse } from '@/testing/fake-server';
import { mockWebSocket } from '@/testing/fake-socket';
import { createSignedOutApp, createTestApp } from '@/testing/test-app';

import { AppRoot } from '../components/AppRoot';

const ROUTE_DIRECTORY = './app';
const NON_ROUTE_FILE = /_layout|\+native-intent/;

async function storeRecords({ account }) {
  await saveReceipt(account, 'receipt-1', {}, [await createLocalImage(account)]);
  await saveCard(account, 'card-1');
  const draft = createDraft();
  const images = [{ ...draft.images[0], stage: 'awaitingCrop' }];
  await account.database.write((writer) => {
    writer.put('drafts', draft);
    writer.put('drafts', createDraft({ id: 'uncropped', images, extraction: null }));
  });
}

function storeAccountState({ account }, changes) {
  return account.database.write((writer) => updateAccountState(writer, changes));
}

function signOutUser(testApp) {
  return signOut(testApp.app);
}

function unlinkSpreadsheet(testApp) {
  testApp.server.interceptor = () => refuse('spreadsheet_not_linked');
  return storeAccountState(testApp, { spreadsheet: null });
}

function reopenSetup(testApp) {
  return storeAccountState(testApp, { isSetupComplete: false });
}

function startDeletion(testApp) {
  testApp.server.interceptor = () => ({ status: 'deleting' });
  return storeAccountState(testApp, { pendingDeletion: { clearRows: false } });
}

function shareImage({ app: { device } }) {
  const files = [{ uri: 'content://photos/1', mimeType: 'image/jpeg' }];
  device.sharing.getIncomingFiles = async () => files.splice(0);
}

function breakKeychain({ app: { device } }) {
  device.secureStore.getItem = () => Promise.reject(new Error('The keychain is locked'));
}

/** The route's file, its URL, a text that it shows, and the state that it needs. */
const VISITS = [
  ['(tabs)/index', '/', RECEIPT_DATA.merchant],
  ['(tabs)/history', '/history', historyStrings.drafts],
  ['(tabs)/sync', '/sync', syncStrings.accountBook.title],
  ['(tabs)/settings', '/settings', 'ana@example.com'],
  ['camera', '/camera?kind=card', captureStrings.camera.firstHints.card.single],
  ['crop', '/crop?draftId=uncropped&source=camera&next=review', captureStrings.crop.usePhoto],
  ['review/[id]', '/review/draft-1', 'Merchant'],
  ['review/[id]', '/review/card-1', 'Company'],
  ['captures/[id]', '/captures/receipt-1', RECEIPT_DATA.items[0].name],
  ['captures/[id]', '/captures/card-1', CARD_DATA.fullName],
  ['spending', '/spending?date=2027-01-05', RECEIPT_DATA.merchant],
  ['transactions/[id]', '/transactions/receipt-1', spendingStrings.transaction.details],
  ['paste-message', '/paste-message', spendingStrings.paste.title],
  ['settings/export', '/settings/export', settings.exportStrings.title],
  ['settings/permissions', '/settings/permissions', 'Photos'],
  ['settings/spreadsheet', '/settings/spreadsheet', settings.changeSpreadsheetStrings.title],
  ['review/[id]', 'sliprow://expo-sharing', 'Merchant', shareImage],
  ['(tabs)/index', 'sliprow://auth?code=stale', RECEIPT_DATA.merchant],
  ['welcome', '/captures/receipt-1', welcomeStrings.signIn, signOutUser],
  ['+not-found', '/missing', appStrings.notFound.title],
  ['welcome', '/', welcomeStrings.signIn, signOutUser],
  ['setup/spreadsheet', '/', setupStrings.spreadsheetTitle, unlinkSpreadsheet],
  ['setup/permissions', '/', setupStrings.permissionsTitle, reopenSetup],
  ['deleting-account', '/', 'Deleting your data', startDeletion],
  ['unavailable', '/', appStrings.unavailable.title, breakKeychain],
].map(([file, url, expectedText, prepare]) => ({ file, url, expectedText, prepare }));

let app;

/** Starts a new process at `url`, with the real root, layouts, guards and services. */
async function launchApp(url, prepare) {
  const testApp = await createTestApp({ device: { platform: Platform.OS } });
  await storeRecords(testApp);
  await prepare?.(testApp);
  testApp.account.close();
  app = createSignedOutApp(testApp.app.device, testApp.server);
  return renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppRoot app={app}>{children}</AppRoot>,
  });
}

beforeEach(() => {
  mockWebSocket();
  jest.spyOn(console, 'error');
});

afterEach(() => {
  app?.account?.close();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each(VISITS)(
  '$file renders from $url without an error',
  async ({ file, url, expectedText, prepare }) => {
    const { getSegments } = await launchApp(url, prepare);

    await waitFor(() => expect(getSegments().join('/')).toBe(file.replace('/index', '')));
    // A field's label is hidden from screen readers, which read it from the input.
    expect(await screen.findAllByText(expectedText, { includeHiddenElements: true })).not.toEqual(
      [],
    );
    expect(console.error).not.toHaveBeenCalled();
  },
);

test('every route is visited', () => {
  const routeFiles = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tsx') && !NON_ROUTE_FILE.test(name))
    .map((name) => name.replace('.tsx', '').replaceAll('\\', '/'));

  expect(new Set(VISITS.map(({ file }) => file))).toEqual(new Set(routeFiles));
});
