import { holdRequests, setUpWithSamples, type TourContext } from './tour';

async function tourWelcome({ phone, visitState, visitMainState }: TourContext): Promise<void> {
  await visitMainState('welcome', 'Continue with Google');

  const cancelledPage = await phone.openConsentPage();
  await cancelledPage.getByRole('button', { name: 'Cancel' }).click({ noWaitAfter: true });
  await visitState('welcome-cancelled', 'Sign-in was cancelled');

  const consentPage = await phone.openConsentPage();
  await consentPage.getByRole('checkbox').first().uncheck();
  await consentPage.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
  await visitState('welcome-scope-refused', 'Spreadsheet access is needed');

  await phone.control('updateState', { isAirplaneMode: true });
  await phone.press('Continue with Google');
  await visitState('welcome-offline', /Check your connection/);
  await phone.control('updateState', { isAirplaneMode: false });
}

async function tourSetup(context: TourContext): Promise<void> {
  const { phone, google, visitState, visitMainState } = context;
  const { page } = phone;
  await visitMainState('spreadsheet', 'Step 1 of 2');

  await page.getByRole('radio', { name: 'Use existing' }).click();
  await visitState('spreadsheet-link', 'Spreadsheet link or ID');
  await page.getByLabel('Spreadsheet link or ID').fill('https://example.com/budget');
  await phone.press('Link spreadsheet');
  await visitState('spreadsheet-link-invalid', /not a Google Sheets link/);

  await page.getByRole('radio', { name: 'Create new spreadsheet' }).click();
  await google.addFault({ kind: 'outage', count: 100 });
  const releaseRequests = await holdRequests(page, '**/sheets/create');
  await phone.press('Create spreadsheet');
  await visitState('spreadsheet-creating', page.locator('[aria-busy=true]'));
  releaseRequests();
  await visitState('spreadsheet-failed', 'Couldn’t create the spreadsheet');
  await google.clearFaults();

  await phone.press('Create spreadsheet');
  await visitMainState('permissions', 'Step 2 of 2');
  await page.getByRole('switch', { name: 'Camera' }).click();
  await phone.control('setPermission', 'photos', 'blocked');
  await visitState('permissions-denied', 'Allow in system settings');
  await phone.press('Continue');
}

export async function tourFirstRun(context: TourContext): Promise<void> {
  const { phone, visitState, visitMainState } = context;
  await phone.launch({ hasNotch: true });
  await tourWelcome(context);
  await phone.signIn();
  await tourSetup(context);

  await visitMainState('capture-empty', 'Start with a receipt');
  await phone.openTab('History');
  await visitState('history-empty', 'No captures yet');
  await phone.openTab('Sync');
  await visitState('sync-off', 'Account book');
  await phone.press(/^Spending/);
  await visitState('spending-empty', 'No spending yet');

  await phone.restart('/unknown-link');
  await visitState('not-found', 'There is nothing here');

  // The stand-ins for the phone's storage read from IndexedDB.
  await phone.page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('The storage is locked.');
    };
  });
  await phone.restart();
  await visitState('storage-unavailable', 'Sliprow could not open your data');
}

/** A new phone signs in to an account that has records. */
export async function tourRestore(context: TourContext): Promise<void> {
  const { phone, secondPhone, google, visitState } = context;
  await setUpWithSamples({ phone: secondPhone, google });

  await phone.launch({ hasNotch: true });
  const releaseCheck = await holdRequests(phone.page, '**/sheets/check');
  const releaseRead = await holdRequests(phone.page, '**/sheets/read');
  await phone.signIn();
  await visitState('finding-spreadsheet', 'Finding your spreadsheet');
  releaseCheck();
  await phone.press('Skip');
  await visitState('capture-loading', phone.page.getByRole('tablist'));
  await phone.openTab('History');
  await visitState('history-loading', 'Restoring from your spreadsheet…');
  releaseRead();
  await visitState('history-restored', '7 captures');
}
