import { enableMessageSync, expect, getSyncSwitch, test } from './support';

const DAY_MS = 24 * 60 * 60_000;
const CARD_ALERT = {
  sender: 'HARBORBANK',
  body: 'Your card ending 4410 was charged $18.40 at JUNIPER LANE CAFE.',
};
const PERSONAL_MESSAGE = { sender: '+14155550188', body: 'Running ten minutes late' };

test('Acceptance check 6: SMS sync', async ({ phone, google, page }) => {
  const today = new Date().toISOString().slice(0, 10);
  await page.clock.setSystemTime(`${today}T10:00:00Z`);
  await phone.setUp();
  await enableMessageSync(phone, 'All messages');

  await page.clock.setSystemTime(`${today}T10:05:00Z`);
  await phone.control('deliverMessage', PERSONAL_MESSAGE);
  await phone.control('runBackgroundTask');
  const rows = await google.getRecords('Messages');
  await phone.control('runBackgroundTask');

  expect(rows).toMatchObject([
    {
      Sender: '+14155550188',
      ReceivedAt: expect.stringContaining('10:05'),
      Body: 'Running ten minutes late',
    },
  ]);
  expect(await google.getRecords('Messages')).toEqual(rows);
  await expect(page.getByLabel('Messages logged: 1')).toBeVisible();
});

test('Acceptance check 7: Sender filter', async ({ phone, google }) => {
  await phone.setUp();
  await enableMessageSync(phone, 'Only chosen senders', ['BANK']);

  await phone.control('deliverMessage', { sender: 'PIZZA', body: 'Your order is on its way' });
  await phone.control('runBackgroundTask');
  expect(await google.getRecords('Messages')).toEqual([]);

  await phone.control('deliverMessage', CARD_ALERT);
  await phone.control('runBackgroundTask');
  expect(await google.getRecords('Messages')).toMatchObject([{ Sender: 'HARBORBANK' }]);
});

test('Acceptance check 12: iOS SMS card', async ({ phone }) => {
  await phone.setUp({ platform: 'ios' });
  await phone.openTab('Sync');

  await expect(phone.getText('Not available on this device')).toBeVisible();
  await expect(getSyncSwitch(phone, 'Messages')).toHaveCount(0);
});

test('the system prompt waits for the disclosure and a choice', async ({ phone }) => {
  await phone.setUp();
  await phone.openTab('Sync');
  await getSyncSwitch(phone, 'Messages').click();

  await expect(phone.getText(/Anyone you share the spreadsheet with/)).toBeVisible();
  await expect(phone.getButton('Agree and continue')).toBeDisabled();
  expect((await phone.control('getState')).permissions.sms).toBe('undetermined');
});

test('a blocked permission leads to the system settings', async ({ phone, page }) => {
  await phone.setUp({ promptAnswer: 'blocked' });
  await phone.openTab('Sync');
  await getSyncSwitch(phone, 'Messages').click();
  await page.getByRole('radio', { name: 'Bank alerts only' }).click();
  await phone.press('Agree and continue');

  await expect(getSyncSwitch(phone, 'Messages')).toBeDisabled();
  await phone.press('Allow in system settings');
  expect((await phone.control('getState')).systemRequests).toEqual(['system-settings']);

  await phone.control('setPermission', 'sms', 'granted');
  await expect(getSyncSwitch(phone, 'Messages')).toBeEnabled();
});

test('a recent sender can be chosen from the suggestions', async ({ phone, page }) => {
  await phone.setUp();
  await phone.control('deliverMessage', CARD_ALERT);
  await phone.openTab('Sync');
  await getSyncSwitch(phone, 'Messages').click();
  await page.getByRole('radio', { name: 'Only chosen senders' }).click();
  await phone.press('Agree and continue');
  await phone.press('Add HARBORBANK');
  await phone.press('Save senders');

  await expect(phone.getButton(/Senders\s*HARBORBANK/)).toBeVisible();
});

test('a message that looks like a formula stays text', async ({ phone, google }) => {
  await phone.setUp();
  await enableMessageSync(phone, 'All messages');
  await phone.control('deliverMessage', { sender: 'SHOP', body: '=SUM(A1:A9)' });
  await phone.control('runBackgroundTask');

  expect((await google.getSpreadsheet()).tabs.Messages).toMatchObject({
    formulaCount: 0,
    records: [{ Body: '=SUM(A1:A9)' }],
  });
});

test('a message read offline waits, with the reason, until reconnecting', async ({
  phone,
  google,
}) => {
  await phone.setUp();
  await enableMessageSync(phone, 'All messages');
  await phone.control('updateState', { isAirplaneMode: true });
  await phone.control('deliverMessage', PERSONAL_MESSAGE);
  await phone.control('reopenApp');
  await expect(phone.getText('1 message. Waiting for a connection.')).toBeVisible();

  await phone.control('updateState', { isAirplaneMode: false });
  await expect(phone.getText('Everything is in your spreadsheet')).toBeVisible();
  expect(await google.getRecords('Messages')).toHaveLength(1);
});

test('a failed message is sent by Retry', async ({ phone, google }) => {
  await phone.setUp();
  await enableMessageSync(phone, 'All messages');
  await google.editSpreadsheet({ kind: 'protect', tab: 'Messages' });
  await phone.control('deliverMessage', PERSONAL_MESSAGE);
  await phone.control('reopenApp');
  await expect(phone.getText('1 message could not be sent')).toBeVisible();

  await google.editSpreadsheet({ kind: 'unprotect', tab: 'Messages' });
  await phone.press('Retry');
  await expect.poll(() => google.getRecords('Messages')).toHaveLength(1);
});

test('opening after three days without a background run catches up, with a hint', async ({
  phone,
  google,
  page,
}) => {
  await page.clock.setSystemTime(Date.now() - 3 * DAY_MS);
  await phone.setUp();
  await enableMessageSync(phone, 'All messages');
  await phone.control('deliverMessage', PERSONAL_MESSAGE);

  await page.clock.setSystemTime(Date.now());
  await phone.control('reopenApp');

  await expect(phone.getText(/Battery saving/)).toBeVisible();
  await expect.poll(() => google.getRecords('Messages')).toHaveLength(1);
});

test('past bank alerts are imported on request, without other messages', async ({
  phone,
  google,
}) => {
  await phone.setUp();
  await phone.control('deliverMessage', { ...CARD_ALERT, receivedAt: Date.now() - 5 * DAY_MS });
  await phone.control('deliverMessage', { ...PERSONAL_MESSAGE, receivedAt: Date.now() - DAY_MS });
  await enableMessageSync(phone, 'Bank alerts only');

  await phone.press('Import past bank alerts');
  await phone.press('Import');

  await expect(phone.getText('Found 1 bank alert')).toBeVisible();
  await expect.poll(() => google.getRecords('Messages')).toMatchObject([{ Body: CARD_ALERT.body }]);
});
