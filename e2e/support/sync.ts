import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

export function getSyncSwitch(
  phone: Phone,
  name: 'Messages' | 'Contacts' | 'Account book',
): Locator {
  return phone.page.getByRole('switch', { name, exact: true });
}

/** Turns on message sync from the Sync tab. `senders` goes with "Only chosen senders". */
export async function enableMessageSync(
  phone: Phone,
  choice: 'Bank alerts only' | 'Only chosen senders' | 'All messages',
  senders: string[] = [],
): Promise<void> {
  await phone.openTab('Sync');
  await getSyncSwitch(phone, 'Messages').click();
  await phone.page.getByRole('radio', { name: choice }).click();
  await phone.press('Agree and continue');
  for (const sender of senders) {
    await phone.page.getByRole('textbox', { name: 'Sender name or number' }).fill(sender);
    await phone.press('Add');
  }
  if (senders.length > 0) await phone.press('Save senders');
  await expect(getSyncSwitch(phone, 'Messages')).toBeChecked();
}

export async function enableContactsSync(phone: Phone): Promise<void> {
  await phone.openTab('Sync');
  await getSyncSwitch(phone, 'Contacts').click();
  await phone.press('Agree and continue');
  await expect(getSyncSwitch(phone, 'Contacts')).toBeChecked();
}
