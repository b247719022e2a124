import * as fc from 'fast-check';

import { signOut } from '@/services/session';
import { signInAs } from '@/testing/test-app';

import { setMessageFilter, stopMessageSync } from '..';
import { CARD_ALERT, createMessagePhone, DAY_MS, HOUR_MS, START_TIME } from './message-phone';

let phone;

beforeEach(async () => {
  phone = await createMessagePhone();
});

afterEach(() => jest.restoreAllMocks());

it('skips a message from before the enable time', async () => {
  phone.receive('Before');
  await phone.enable();
  phone.receive('After');
  await phone.sync();
  expect(phone.getLoggedBodies()).toEqual(['After']);
});

it('skips a message from before the enable time that is dated in the future', async () => {
  phone.receive('Before', { receivedAt: START_TIME + HOUR_MS });
  await phone.enable();
  phone.advanceClock(2 * HOUR_MS);
  await phone.sync();
  expect(phone.getRows()).toEqual([]);
});

it('skips old messages that a backup restores', async () => {
  await phone.enable();
  phone.receive('Restored', { receivedAt: START_TIME - HOUR_MS });
  await phone.sync();
  expect(phone.getRows()).toEqual([]);
});

it('skips a message from a period when sync was off', async () => {
  await phone.enable();
  await stopMessageSync(phone.account);
  phone.receive('While off');
  await phone.enable();
  await phone.sync();
  expect(phone.getRows()).toEqual([]);
});

it('skips a message from a period when the permission was revoked', async () => {
  await phone.enable();
  jest.spyOn(phone.account.device.permissions, 'getStatus').mockResolvedValueOnce('denied');
  phone.receive('While revoked');
  await phone.sync();
  await phone.enable();
  await phone.sync();
  expect(phone.getRows()).toEqual([]);
});

it('skips a message that an earlier filter excluded', async () => {
  await phone.enable('senders', ['BANK']);
  phone.receive('Excluded', { sender: 'Mum' });
  await phone.enable('all');
  await phone.sync();
  expect(phone.getRows()).toEqual([]);
});

it('skips an unread message that the current filter excludes', async () => {
  await phone.enable('all');
  phone.receive('Excluded', { sender: 'Mum' });
  await phone.enable('senders', ['BANK']);
  await phone.sync();
  expect(phone.getRows()).toEqual([]);
});

it('does not store a filtered message', async () => {
  await phone.enable('senders', ['BANK']);
  phone.receive('Private text', { sender: 'Mum' });
  await phone.sync();
  expect(JSON.stringify([...phone.phone.storage])).not.toContain('Private text');
});

describe('across a sign-out', () => {
  async function signInAndSync() {
    phone.account = await signInAs(phone.app, 'ana');
    await phone.sync();
  }

  beforeEach(() => phone.enable());

  it('skips a message from the time when the user was signed out', async () => {
    await signOut(phone.app);
    phone.receive('While signed out');
    await signInAndSync();
    expect(phone.getRows()).toEqual([]);
  });

  it('logs a message that was unread at sign-out', async () => {
    phone.receive('Before');
    await signOut(phone.app);
    await signInAndSync();
    expect(phone.getLoggedBodies()).toEqual(['Before']);
  });

  it('logs again once the user has signed in', async () => {
    await signOut(phone.app);
    await signInAndSync();
    phone.receive('After');
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual(['After']);
  });
});

describe('"Bank alerts only"', () => {
  it('logs an alert and not an advertisement from the same sender', async () => {
    await phone.enable('bankAlerts');
    phone.receive('Earn 5% cashback this weekend!');
    phone.receive(CARD_ALERT);
    await phone.sync();
    expect(phone.getLoggedBodies()).toEqual([CARD_ALERT]);
  });

  it('skips a friend who writes about a payment', async () => {
    await phone.enable('bankAlerts');
    phone.receive('I spent $45.00 at THE RED LION last night', { sender: '+14155550188' });
    await phone.sync();
    expect(phone.getRows()).toEqual([]);
  });
});

describe('for any sequence of events', () => {
  const SENDERS = ['BANK', 'SHOP'];
  const commonEvents = [
    fc.record({ type: fc.constant('receive'), sender: fc.constantFrom(...SENDERS) }),
    fc.record({ type: fc.constant('filter'), senders: fc.subarray(SENDERS, { minLength: 1 }) }),
    fc.record({ type: fc.constantFrom('stop', 'sync') }),
  ];
  const createClockEvent = (durationsMs) =>
    fc.record({ type: fc.constant('clock'), durationMs: fc.constantFrom(...durationsMs) });

  /** Returns the bodies logged, those allowed on arrival, and those that stayed allowed until a pass. */
  async function runEvents(events) {
    const eventPhone = await createMessagePhone();
    let senders = [];
    let unreadMessages = [];
    const allowedBodies = [];
    const expectedBodies = [];
    for (const [index, event] of [...events, { type: 'sync' }].entries()) {
      if (event.type === 'receive') {
        const message = eventPhone.receive(`Message ${index}`, { sender: event.sender });
        if (senders.includes(event.sender)) {
          allowedBodies.push(message.body);
          unreadMessages.push(message);
        }
      } else if (event.type === 'clock') {
        eventPhone.advanceClock(event.durationMs);
      } else if (event.type === 'sync') {
        await eventPhone.sync();
        expectedBodies.push(...unreadMessages.splice(0).map(({ body }) => body));
      } else {
        senders = event.senders ?? [];
        unreadMessages = unreadMessages.filter(({ sender }) => senders.includes(sender));
        await (event.type === 'stop'
          ? stopMessageSync(eventPhone.account)
          : setMessageFilter(eventPhone.account, { mode: 'senders', senders }));
      }
    }
    return { loggedBodies: eventPhone.getLoggedBodies(), allowedBodies, expectedBodies };
  }

  it('logs only messages that were allowed when they arrived, whatever the clock does', async () => {
    const event = fc.oneof(
      ...commonEvents,
      createClockEvent([-3 * DAY_MS, -HOUR_MS, HOUR_MS, 3 * DAY_MS]),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(event, { maxLength: 30, size: 'max' }), async (events) => {
        const { loggedBodies, allowedBodies } = await runEvents(events);
        expect(allowedBodies).toEqual(expect.arrayContaining(loggedBodies));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('logs every message that stayed allowed until a pass', async () => {
    const event = fc.oneof(...commonEvents, createClockEvent([HOUR_MS, 3 * DAY_MS]));
    await fc.assert(
      fc.asyncProperty(fc.array(event, { maxLength: 30, size: 'max' }), async (events) => {
        const { loggedBodies, expectedBodies } = await runEvents(events);
        expect(loggedBodies).toEqual(expect.arrayContaining(expectedBodies));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
