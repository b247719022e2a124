import { expect } from '@playwright/test';

import type { PhoneState } from '../../dev/phone-state';
import type { GoogleLogin, SpreadsheetDump } from './fake-google';
import type { Phone } from './phone';

// prettier-ignore
const TABS = {
  Receipts: [
    ['CaptureId', 'Date', 'Merchant', 'Total', 'Currency', 'Tax', 'Payment', 'Items', 'ImageLink', 'SavedAt'],
    ['0b7d1c52-0000-4000-8000-000000000001', '2026-11-28', 'Bäckerei Linde', 7.8, 'EUR', '', 'cash', '', '', '2026-11-28 09:15:00'],
    ['0b7d1c52-0000-4000-8000-000000000002', '2026-12-14', 'Millbrook Hardware', 143.2, 'USD', 10.6, 'card', '', '', '2026-12-15 18:30:00'],
    ['0b7d1c52-0000-4000-8000-000000000003', '2026-12-15', 'Juniper Lane Cafe', 18.4, 'USD', 1.4, 'card', '', '', '2026-12-15 18:32:00'],
  ],
  BusinessCards: [
    ['CaptureId', 'Name', 'Company', 'Title', 'Phones', 'Emails', 'Address', 'Website', 'ImageLink', 'SavedAt'],
    ['0b7d1c52-0000-4000-8000-000000000004', 'Maya Okafor', 'Northlight Architects', 'Principal', '+14155550134', 'maya@northlight.example', '210 Harbor Street, San Francisco', 'northlight.example', '', '2026-12-15 12:00:00'],
  ],
};

/** On Spreadsheet Setup or Change spreadsheet, links `link` through "Use existing". */
export async function submitSpreadsheetLink(phone: Phone, link: string): Promise<void> {
  await phone.page.getByRole('radio', { name: 'Use existing' }).click();
  await phone.page.getByLabel('Spreadsheet link or ID').fill(link);
  await phone.press('Link spreadsheet');
}

/** From a fresh install to History, on a spreadsheet that has three receipts and a card. */
export async function setUpWithRecords(
  phone: Phone,
  google: GoogleLogin,
  state: Partial<PhoneState> = {},
): Promise<SpreadsheetDump> {
  const spreadsheet = await google.createSpreadsheet({
    title: 'Studio expenses',
    tabs: Object.entries(TABS).map(([tab, rows]) => ({ kind: 'add_tab', tab, rows })),
  });
  await phone.launch(state);
  await phone.signIn();
  await submitSpreadsheetLink(
    phone,
    `https://docs.google.com/spreadsheets/d/${spreadsheet.id}/edit#gid=0`,
  );
  await phone.press('Skip');
  await phone.openTab('History');
  await expect(phone.getText('4 captures')).toBeVisible();
  return spreadsheet;
}
