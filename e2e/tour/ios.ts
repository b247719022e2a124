import { SAMPLE_CONTACTS } from '../../dev/sample-records';
import { enableContactsSync } from '../support';
import type { TourContext } from './tour';

const BANK_ALERT = 'Your card ending 4410 was charged $62.47 at Greenway Market.';
const ONE_TIME_CODE = '482913 is your code for a payment of $62.47 at Greenway Market.';

/** The states that differ on iOS, where an app cannot read text messages. */
export async function tourIos({ phone, visitState, visitMainState }: TourContext): Promise<void> {
  await phone.launch({ platform: 'ios', hasNotch: true, contacts: SAMPLE_CONTACTS });
  await visitState('welcome', 'Continue with Google');
  await phone.signIn();
  await phone.press('Create spreadsheet');
  await visitState('permissions', 'Unavailable');
  await phone.press('Skip');
  await phone.openTab('Sync');
  await visitState('sync', 'Not available on this device');

  await phone.control('updateState', { promptAnswer: 'limited' });
  await enableContactsSync(phone);
  await visitState('contacts-limited', /Only some contacts/);

  const messageInput = phone.page.getByRole('textbox', { name: 'Message' });
  await phone.press(/^Paste a bank message/);
  await visitState('paste-empty', messageInput);
  await phone.control('updateState', { clipboard: ONE_TIME_CODE });
  await phone.press('Paste from clipboard');
  await visitState('paste-refused', /No finished payment found/);
  await messageInput.fill(BANK_ALERT);
  await visitMainState('paste-preview', 'Will be added as');
  await phone.press('Close');
  await visitState('paste-leave-dialog', 'Discard this message?');
}
