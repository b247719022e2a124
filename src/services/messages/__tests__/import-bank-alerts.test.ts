import { getSyncSettings } from '@/data/database';
import { flushOutbox } from '@/services/outbox';

import { importBankAlerts } from '..';
import { CARD_ALERT, createMessagePhone, DAY_MS, START_TIME } from './message-phone';

let phone;

beforeEach(async () => {
  phone = await createMessagePhone();
});

afterEach(() => jest.restoreAllMocks());

async function importLastMonth() {
  const alertCount = await importBankAlerts(phone.account, Date.now() - 30 * DAY_MS);
  await flushOutbox(phone.account);
  return alertCount;
}

it('imports past alerts and no other message, even if all messages are logged', async () => {
  phone.receive(CARD_ALERT);
  phone.receive('See you at six');
  await phone.enable('all');
  await importLastMonth();
  expect(phone.getLoggedBodies()).toEqual([CARD_ALERT]);
});

it('leaves out alerts from before the chosen period', async () => {
  phone.receive(CARD_ALERT, { receivedAt: START_TIME - 31 * DAY_MS });
  await phone.enable('bankAlerts');
  expect(await importLastMonth()).toBe(0);
});

it('leaves out senders that the filter excludes', async () => {
  phone.receive(CARD_ALERT);
  await phone.enable('senders', ['OTHER']);
  expect(await importLastMonth()).toBe(0);
});

it('keeps one row and one count for an alert that is imported twice', async () => {
  phone.receive(CARD_ALERT, { receivedAt: START_TIME - 5 * DAY_MS });
  await phone.enable('bankAlerts');
  await importLastMonth();
  await importLastMonth();
  expect(phone.getRows()).toHaveLength(1);
  expect(getSyncSettings(phone.account.database).smsQueuedCount).toBe(1);
});

it('does not count an alert that a pass logged last week', async () => {
  await phone.enable('bankAlerts');
  phone.receive(CARD_ALERT);
  phone.advanceClock(7 * DAY_MS);
  await phone.sync();
  await importLastMonth();
  expect(getSyncSettings(phone.account.database).smsQueuedCount).toBe(1);
});
