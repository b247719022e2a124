import { SAMPLE_CONTACTS } from '../../dev/sample-records';
import { enableMessageSync, getSyncSwitch } from '../support';
import { enterManually, getInput } from '../support/capture';
import {
  closeOverlay,
  holdRequests,
  setUpWithSamples,
  waitForToastToHide,
  type TourContext,
} from './tour';

export async function tourSync(context: TourContext): Promise<void> {
  const { phone, visitState, visitMainState } = context;
  const { page } = phone;
  await setUpWithSamples(context, { contacts: SAMPLE_CONTACTS });
  await phone.openTab('Sync');

  await getSyncSwitch(phone, 'Messages').click();
  await page.getByRole('radio', { name: 'Only chosen senders' }).click();
  await visitMainState('messages-consent', 'Log text messages');
  await phone.press('Agree and continue');
  await visitState('senders', 'Recent senders');
  await phone.press('Add HARBORBANK');
  await phone.press('Save senders');

  await phone.press('Import past bank alerts');
  await visitState('import-sheet', 'Last 90 days');
  const releaseRequests = await holdRequests(page, '**/sheets/append');
  await phone.press('Import');
  await visitState('sending', /^Sending/, { scrollsToMarker: true });
  releaseRequests();
  await waitForToastToHide(phone);
  await visitMainState('up-to-date', 'Everything is in your spreadsheet', {
    scrollsToMarker: true,
  });

  await getSyncSwitch(phone, 'Contacts').click();
  await visitState('contacts-consent', 'Back up your contacts?');
  await phone.press('Agree and continue');
  await visitState('contacts', page.getByLabel('Contacts synced: 3'), { scrollsToMarker: true });

  await phone.control('setPermission', 'sms', 'blocked');
  await phone.control('setPermission', 'contacts', 'blocked');
  await visitState('permissions-denied', /not allowed to read your contacts/);
}

async function saveManualReceipt({ phone }: TourContext, merchant: string): Promise<void> {
  await phone.openTab('Capture');
  await enterManually(phone, 'Receipt');
  await getInput(phone, 'Total').fill('12.50');
  await getInput(phone, 'Merchant').fill(merchant);
  await phone.press('Save');
  await phone.getText('Receipt saved').waitFor();
  await waitForToastToHide(phone);
}

/** The states that pass by themselves, and those that follow an edit in the spreadsheet. */
export async function tourSyncNotices(context: TourContext): Promise<void> {
  const { phone, google, visitState } = context;
  const { page } = phone;
  await setUpWithSamples(context);
  await enableMessageSync(phone, 'Bank alerts only');

  const totalCell = { tab: 'Receipts', rowIndex: 1, columnIndex: 3 };
  await google.editSpreadsheet({ kind: 'set_cell', ...totalCell, value: 'ask Sam' });
  await google.editSpreadsheet({ kind: 'delete_row', tab: 'Receipts', rowIndex: 6 });
  await page.clock.setSystemTime('2027-01-14T09:00:00Z');
  await phone.control('reopenApp');
  await visitState('unreadable-row', '1 row could not be read');
  await phone.press('Dismiss');
  await visitState('background-stopped', /Battery saving/);
  await phone.openTab('History');
  await phone.press(/^Northside Fuel.*Row missing/);
  await visitState('row-missing', 'Add it again');
  await phone.press('Back');

  await page.route('**/sheets/append', (route) => route.abort());
  await saveManualReceipt(context, 'Night Market');
  await visitState('server-unreachable', 'Can’t reach Sliprow right now');
  await google.addFault({ kind: 'quota', operation: 'write', count: 100 });
  await page.unroute('**/sheets/append');
  await phone.restart();
  await visitState('quota', 'Syncing is taking a short break');
}

export async function tourSyncFailures(context: TourContext): Promise<void> {
  const { phone, google, visitState, visitMainState } = context;
  await setUpWithSamples(context);

  await phone.control('updateState', { isAirplaneMode: true });
  await saveManualReceipt(context, 'Night Market');
  await visitState('history-offline', 'You’re offline');
  await phone.openTab('Capture');
  await visitState('capture-offline', 'You’re offline');
  await phone.openTab('Sync');
  await visitMainState('sync-offline', /Waiting for a connection/);

  await google.editSpreadsheet({ kind: 'protect', tab: 'Receipts' });
  await phone.control('updateState', { isAirplaneMode: false });
  await visitState('sync-failed', '1 item could not be sent');
  await phone.openTab('History');
  await phone.press(/^Night Market.*Failed/);
  await visitState('detail-failed', 'This didn’t reach your spreadsheet');

  await google.editSpreadsheet({ kind: 'delete_tab', tab: 'Receipts' });
  await phone.restart();
  await visitState('rows-missing', 'Rows are missing from your spreadsheet');
  await phone.press('No thanks');

  await google.revokeAccess();
  await saveManualReceipt(context, 'City Parking');
  await visitState('sign-in-expired', 'Your sign-in has expired');
  await google.deleteSpreadsheet();
  await phone.signIn('Sign in again');
  await visitState('access-lost', 'Can’t open your spreadsheet');
  await phone.openTab('Settings');
  await visitState('settings-access-lost', 'Relink spreadsheet');
  await phone.press(/^Sign out/);
  await visitState('sign-out-unsynced-dialog', 'Sign out anyway');
  await closeOverlay(phone);
  await phone.press(/^Relink spreadsheet/);
  await visitState('relink', 'I have access again');
}
