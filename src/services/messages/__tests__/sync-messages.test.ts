import { getSyncSettings } from '@/data/database';
import { flushOutbox } from '@/services/outbox';
import { restartTestApp } from '@/testing/test-app';

import { logPastedMessage, syncMessages } from '..';
import { CARD_ALERT, createMessagePhone, DAY_MS, HOUR_MS, START_TIME } from './message-phone';

let phone;

beforeEach(async () => {
  phone = await createMessagePhone();
  await phone.enable();
});

afterEach(() => jest.restoreAllMocks());

describe('completeness', () => {
  it('sends a message once, however many passes read it', async () => {
    phone.receive('Hello');
    await phone.sync();
    await phone.sync();
    expect(phone.server.listRequests('POST /sheets/append')).toHaveLength(1);
  });

  it('counts a message once when a background and a foreground pass start together', async () => {
    phone.receive('Hello');
    await Promise.all(
      [true, false].map((isBackground) => syncMessages(phone.account, { isBackground })),
    );
    expect(getSyncSettings(phone.account.database).smsQueuedCount).toBe(1);
  });

  it('logs a message with the same timestamp as one that an earlier pass read', async () => {
    const { receivedAt } = phone.receive('First');
    await phone.sync();
    phone.receive('Second', { receivedAt });
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual(['First', 'Second']);
  });

  it('logs a message dated today after one dated 2031', async () => {
    phone.receive('Future', { receivedAt: Date.parse('2031-01-01') });
    await phone.sync();
    phone.receive('Today');
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual(['Future', 'Today']);
  });

  it('logs a message that Android hid for three hours', async () => {
    const hiddenMessage = phone.receive('Hidden', { isHidden: true });
    phone.receive('Visible');
    phone.advanceClock(3 * HOUR_MS);
    await phone.sync();
    hiddenMessage.isHidden = false;
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual(['Visible', 'Hidden']);
  });

  it('logs a message that reuses the row id of a deleted one', async () => {
    phone.receive('Deleted');
    await phone.sync();
    phone.inbox.pop();
    phone.receive('Next');
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual(['Deleted', 'Next']);
  });

  it('logs a message after the clock is set back to before the enable time', async () => {
    phone.advanceClock(-30 * DAY_MS);
    phone.receive('Hello');
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual(['Hello']);
  });

  it('does not count a message again after the clock is set back', async () => {
    phone.receive('Hello');
    await phone.sync();
    phone.advanceClock(3 * DAY_MS);
    await phone.sync();
    phone.advanceClock(-3 * DAY_MS);
    await phone.sync();
    expect(getSyncSettings(phone.account.database).smsQueuedCount).toBe(1);
  });

  it('catches up after three days without a pass', async () => {
    phone.receive('Monday');
    phone.advanceClock(3 * DAY_MS);
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual(['Monday']);
  });

  it('logs an alert that was delivered twice, 4 s apart, as two rows', async () => {
    const { receivedAt } = phone.receive('Rs 640 debited, ref 77120');
    phone.receive('Rs 640 debited, ref 77120', { receivedAt: receivedAt + 4000 });
    await phone.sync();
    expect(phone.getRows()).toHaveLength(2);
  });

  it('reads a message again after the disk was too full to queue it', async () => {
    phone.receive('Hello');
    phone.advanceClock(2 * DAY_MS);
    phone.phone.isDiskFull = true;
    await expect(phone.sync()).rejects.toThrow();
    phone.phone.isDiskFull = false;
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual(['Hello']);
  });

  it('keeps 8,000 queued messages of 300 bytes across a restart', async () => {
    for (let index = 0; index < 8000; index += 1)
      phone.receive(`Message ${index} `.padEnd(300, 'x'));
    await syncMessages(phone.account, { isBackground: true });
    const { account } = await restartTestApp(phone);
    await flushOutbox(account);
    expect(phone.getRows()).toHaveLength(8000);
  });
});

describe('masking', () => {
  const codeMessage = '482913 is your code for a payment of $54.00 at KITE';

  it('neither stores nor sends a one-time code', async () => {
    phone.receive(codeMessage);
    await phone.sync();
    expect(phone.getRows()).toHaveLength(1);
    expect(JSON.stringify([phone.server.requests, [...phone.phone.storage]])).not.toContain(
      '482913',
    );
  });

  it('does not hash a one-time code', async () => {
    const hashText = jest.spyOn(phone.account.device.crypto, 'hashText');
    phone.receive(codeMessage);
    await phone.sync();
    expect(hashText.mock.calls).toEqual([[expect.not.stringContaining('482913'), 'hex']]);
  });

  it('masks a pasted message', async () => {
    await logPastedMessage(phone.account, {
      sender: '',
      body: codeMessage,
      receivedAt: START_TIME,
    });
    await flushOutbox(phone.account);
    expect(phone.getLoggedBodies()).toEqual([expect.not.stringContaining('482913')]);
  });
});

describe('storage', () => {
  it('removes a synced message from the phone after a day', async () => {
    phone.receive('Hello');
    await phone.sync();
    phone.advanceClock(2 * DAY_MS);
    await phone.sync();
    expect(phone.account.database.list('messages')).toEqual([]);
  });

  it('keeps an unsent message however old it is', async () => {
    phone.receive('Hello');
    phone.advanceClock(30 * DAY_MS);
    await syncMessages(phone.account, { isBackground: false });
    expect(phone.account.database.list('messages')).toMatchObject([{ status: 'queued' }]);
  });
});

it('hands a bank alert to the account book', async () => {
  phone.receive(CARD_ALERT);
  await phone.sync();
  expect(phone.server.spreadsheet.tabs.Transactions).toMatchObject([
    { values: { amount: '18.40' } },
  ]);
});
