import {
  closeOverlay,
  holdRequests,
  setUpWithSamples,
  waitForToastToHide,
  type TourContext,
} from './tour';

async function tourExport({ phone, visitState, visitMainState }: TourContext): Promise<void> {
  const { page } = phone;
  await phone.press(/^Export for the accountant/);
  await visitMainState('export', 'Create export');
  await phone.control('updateState', { isAirplaneMode: true });
  await visitState('export-offline', /to create an export/);
  await phone.control('updateState', { isAirplaneMode: false });

  await page.getByRole('radio', { name: 'Business only' }).click();
  const releaseRequests = await holdRequests(page, '**/exports/*');
  await phone.press('Create export');
  await visitState('export-running', 'Packing your receipts');
  releaseRequests();
  await visitState('export-empty', 'No receipts to export');

  await phone.press('Change period');
  await page.getByRole('radio', { name: 'All receipts' }).click();
  await phone.press('Create export');
  await visitState('export-ready', 'Your export is ready');
  await phone.press('Close');
}

export async function tourSettings(context: TourContext): Promise<void> {
  const { phone, visitState, visitMainState } = context;
  await setUpWithSamples(context);
  await phone.openTab('Settings');
  await visitMainState('list', 'Privacy policy');
  await phone.press(/^Permissions/);
  await visitState('permissions', /Refusing one/);
  await phone.press('Back');
  await tourExport(context);

  await phone.press(/^Change spreadsheet/);
  await visitState('change-spreadsheet', /keeps what it has/);
  await phone.press('Create spreadsheet');
  await visitState('copy-records-dialog', 'Copy your records over?');
  await phone.press('Only new rows');
  await phone.press(/^Sign out/);
  await waitForToastToHide(phone);
  await visitState('sign-out-dialog', 'Sign out?');
  await closeOverlay(phone);

  await phone.press(/^Delete all my data/);
  await visitMainState('delete-all-dialog', 'Delete all my data?');
  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.control('updateState', { isAirplaneMode: true });
  await phone.press('Delete everything');
  await visitState('deleting-offline', 'Waiting for a connection');
  const releaseRequests = await holdRequests(phone.page, '**/account?*');
  await phone.control('updateState', { isAirplaneMode: false });
  await visitState('deleting', 'Deleting your data');
  releaseRequests();
  await visitState('signed-out', 'Your data has been deleted');
}
