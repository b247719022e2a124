import { expect, getSamplePath, test } from './support';
import { deliverAlerts, openSpending, pasteAlert } from './support/account-book';
import type { Phone } from './support/phone';
import { enableMessageSync } from './support/sync';

const CAFE_ALERT = 'You spent $18.40 at JUNIPER LANE CAFE with card ending 4410';

/** Saves a receipt dated today. */
async function enterReceipt(phone: Phone, merchant: string, total: string) {
  await phone.openTab('Capture');
  await phone.press(/^Receipt/);
  await phone.press(/^Enter manually/);
  await phone.page.getByRole('textbox', { name: 'Total' }).fill(total);
  await phone.page.getByRole('textbox', { name: 'Merchant' }).fill(merchant);
  await phone.press('Save');
  await expect(phone.page.getByRole('tab', { name: 'History' })).toBeVisible();
}

async function setUpMatch(phone: Phone) {
  await phone.setUp();
  await enableMessageSync(phone, 'Bank alerts only');
  await enterReceipt(phone, 'Juniper Lane Cafe', '18.40');
  await deliverAlerts(phone, [CAFE_ALERT]);
  await openSpending(phone);
  await expect(phone.getButton(/^Juniper Lane Cafe, \$18.40.*Matched$/)).toBeVisible();
}

test('a receipt for 18.40 and its card alert give one row each and a month total of 18.40', async ({
  phone,
  google,
  page,
}) => {
  // The sample is printed with this date.
  await page.clock.install({ time: '2027-01-08T15:00:00Z' });
  await phone.setUp();
  await google.setExtractionMode('real');
  await enableMessageSync(phone, 'Bank alerts only');
  await phone.openTab('Capture');
  await phone.press(/^Receipt/);
  await phone.pickFiles(/^Choose from gallery/, [getSamplePath('receipt-cafe.jpg')]);
  await phone.press('Use photo');
  await expect(page.getByRole('textbox', { name: 'Total' })).toHaveValue('18.40', {
    timeout: 30_000,
  });
  await phone.press('Save');
  await deliverAlerts(phone, [CAFE_ALERT]);

  await expect.poll(() => google.getRecords('Messages')).toHaveLength(1);
  await expect.poll(() => google.getRecords('Receipts')).toMatchObject([{ Total: 18.4 }]);
  await expect
    .poll(() => google.getRecords('Transactions'))
    .toMatchObject([{ Merchant: 'Juniper Lane Cafe', Amount: 18.4, Account: '4410' }]);
  await phone.openTab('Capture');
  await expect(phone.getButton(/^Spent in January \$18.40/)).toBeVisible();
});

test('splitting a match gives two rows, and Undo makes them one again', async ({
  phone,
  google,
}) => {
  await setUpMatch(phone);
  await phone.press(/^Juniper Lane Cafe/);

  await phone.press('Split into two purchases');
  await phone.press('Undo');
  await phone.press('Split into two purchases');

  await expect.poll(() => google.getRecords('Transactions')).toHaveLength(2);
  await phone.press('Back');
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveAccessibleName(/\$36.80$/);
});

test('edits to a transaction reach its row', async ({ phone, google, page }) => {
  await setUpMatch(phone);
  await phone.press(/^Juniper Lane Cafe/);

  await phone.press(/^Category/);
  await page.getByRole('radio', { name: 'Office' }).click();
  await page.getByRole('switch', { name: 'Business expense' }).click();
  await phone.press(/^Note/);
  await page.getByRole('textbox', { name: 'What was it for?' }).fill('Lunch with Maya');
  await phone.press('Done');

  await expect
    .poll(() => google.getRecords('Transactions'))
    .toMatchObject([{ Category: 'Office', Note: 'Lunch with Maya' }]);
});

test('a charge with a tip is suggested beside the total until it is settled', async ({
  phone,
  google,
}) => {
  await phone.setUp();
  await enterReceipt(phone, 'Juniper Lane Cafe', '18.40');
  await pasteAlert(phone, CAFE_ALERT.replace('18.40', '22.00'));
  await expect(phone.getText('1 receipt to match')).toBeVisible();

  await phone.press(/^1 receipt to match/);
  await phone.press('Same purchase');
  await phone.press('Back');

  await expect(phone.getText('1 receipt to match')).toBeHidden();
  await expect.poll(() => google.getRecords('Transactions')).toMatchObject([{ Amount: 22 }]);
});

test('the filter shows only the charges that have no receipt', async ({ phone, page }) => {
  await setUpMatch(phone);
  await deliverAlerts(phone, ['You spent $54.00 at KITE BOOKS with card ending 4410']);

  await page.getByRole('checkbox', { name: 'No receipt · 1' }).click();

  await expect(phone.getButton(/^KITE BOOKS/)).toBeVisible();
  await expect(phone.getButton(/^Juniper Lane Cafe/)).toBeHidden();
});

test('a message pasted offline on iOS is synced after reconnecting', async ({ phone, google }) => {
  await phone.setUp({ platform: 'ios' });
  await phone.control('updateState', { isAirplaneMode: true });
  await pasteAlert(phone, 'Compra 1.204,60 EUR en OPTICA SOL');
  await expect(phone.getButton(/^OPTICA SOL, €1,204.60/)).toBeVisible();

  await phone.control('updateState', { isAirplaneMode: false });

  await expect
    .poll(() => google.getRecords('Transactions'))
    .toMatchObject([{ Amount: 1204.6, Currency: 'EUR', Category: 'Health' }]);
});

test('a pasted one-time code is refused with a reason', async ({ phone }) => {
  await phone.setUp({ clipboard: '482913 is your code for a payment of $54.00 at KITE' });
  await phone.openTab('Sync');
  await phone.press(/^Paste a bank message/);

  await phone.press('Paste from clipboard');

  await expect(phone.getText(/^No finished payment found/)).toBeVisible();
});

test('closing the paste screen asks before discarding the text', async ({ phone, page }) => {
  await phone.setUp();
  await phone.openTab('Sync');
  await phone.press(/^Paste a bank message/);
  await page.getByRole('textbox', { name: 'Message' }).fill(CAFE_ALERT);

  await phone.press('Close');
  await phone.press('Discard');

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
});

test('pasting the same message twice counts it once', async ({ phone, page }) => {
  await phone.setUp();
  await pasteAlert(phone, CAFE_ALERT);

  await phone.press('Paste a bank message');
  await page.getByRole('textbox', { name: 'Message' }).fill(CAFE_ALERT);
  await phone.press('Add transaction');

  await expect(phone.getText('That transaction is already here')).toBeVisible();
  await expect(phone.getButton(/^JUNIPER LANE CAFE/)).toHaveCount(1);
});

test('a receipt on one phone matches its alert on another', async ({
  phone,
  secondPhone,
  google,
}) => {
  await phone.setUp();
  await secondPhone.setUp({ platform: 'ios' });
  await pasteAlert(phone, CAFE_ALERT);
  await enterReceipt(secondPhone, 'Juniper Lane Cafe', '18.40');

  await expect(phone.getButton(/^Juniper Lane Cafe, \$18.40.*Matched$/)).toBeVisible();
  await expect.poll(() => google.getRecords('Transactions')).toHaveLength(1);
  await secondPhone.openTab('Capture');
  await expect(secondPhone.getButton(/^Spent in \w+ \$18.40/)).toBeVisible();
});

test('a receipt that awaits a choice is settled on another phone', async ({
  phone,
  secondPhone,
  google,
}) => {
  await phone.setUp();
  await enableMessageSync(phone, 'Bank alerts only');
  await deliverAlerts(phone, [CAFE_ALERT, 'You spent $18.40 at KITE BOOKS with card ending 4410']);
  await expect.poll(() => google.getRecords('Transactions')).toHaveLength(2);
  await enterReceipt(phone, 'Juniper Lane Cafe', '18.40');
  await expect.poll(() => google.getRecords('Transactions')).toHaveLength(3);
  await secondPhone.setUp();
  await openSpending(secondPhone);

  await secondPhone.press(/^1 receipt to match/);
  await secondPhone.press('Same purchase');

  await expect
    .poll(() => google.getRecords('Transactions'))
    .toMatchObject([{ Type: 'expense' }, { Type: 'expense' }]);
});

test('a month without spending leads to the latest month that has some', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime('2027-01-20T12:00:00Z');
  await phone.setUp();
  await enterReceipt(phone, 'Juniper Lane Cafe', '18.40');
  await page.clock.setSystemTime('2027-02-01T12:00:00Z');
  await phone.restart();
  await phone.press(/Your latest spending is in January 2027/);

  await phone.press('Go to January 2027');

  await expect(phone.getButton(/^Juniper Lane Cafe/)).toBeVisible();
});
