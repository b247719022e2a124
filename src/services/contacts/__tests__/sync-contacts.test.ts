import * as fc from 'fast-check';

import { flushOutbox } from '@/services/outbox';
import { refuse } from '@/testing/fake-server';
import { createTestApp, restartTestApp } from '@/testing/test-app';

import { markContactRowsStale, setContactsEnabled, syncContacts } from '..';

const DAY_MS = 24 * 60 * 60_000;
const ANA = { id: '31', name: 'Ana Silva', phones: ['+14155550101', '+14155550102'], emails: [] };
const BEN = { id: '32', name: 'Ben Ito', phones: ['+14155550103'], emails: ['ben@example.com'] };

async function createPhone(server?) {
  const testApp = await createTestApp({ server });
  await setContactsEnabled(testApp.account, true);
  return testApp;
}

async function sync({ account }, contacts) {
  account.device.contacts.listContacts = async () => contacts;
  await syncContacts(account);
  await flushOutbox(account);
}

let phone;

const getRows = () => phone.server.spreadsheet.tabs.Contacts.map((row) => row.values);
const getRemovedNames = () =>
  getRows()
    .filter((row) => row.updatedAt === 'removed')
    .map((row) => row.name);
const countWrites = () =>
  phone.server.requests.filter(({ route }) => /append|update/.test(route)).length;
const mockAccess = () => jest.spyOn(phone.account.device.permissions, 'getStatus');

beforeEach(async () => {
  phone = await createPhone();
  await sync(phone, [ANA, BEN]);
});

afterEach(() => jest.restoreAllMocks());

it('appends new contacts', () => {
  expect(getRows()).toMatchObject([
    { name: 'Ana Silva', phones: ANA.phones },
    { emails: BEN.emails },
  ]);
});

it('updates the row of a changed contact', async () => {
  await sync(phone, [{ ...ANA, phones: ['+14155550199'] }, BEN]);
  expect(getRows()).toMatchObject([{ phones: ['+14155550199'] }, { name: 'Ben Ito' }]);
});

it('sends no request when only the order of numbers changed', async () => {
  phone.server.requests.length = 0;
  await sync(phone, [BEN, { ...ANA, phones: ANA.phones.toReversed() }]);
  expect(phone.server.requests).toEqual([]);
});

it('skips a contact without a name, number or email address', async () => {
  await sync(phone, [ANA, BEN, { id: '33', name: ' ', phones: [''], emails: [] }]);
  expect(getRows()).toHaveLength(2);
});

it('does nothing while it is switched off', async () => {
  await setContactsEnabled(phone.account, false);
  await sync(phone, []);
  expect(getRemovedNames()).toEqual([]);
});

describe('removal', () => {
  it('marks a deleted contact and keeps its row', async () => {
    await sync(phone, [BEN]);
    expect(getRows()).toMatchObject([{ name: 'Ana Silva', updatedAt: 'removed' }, {}]);
  });

  it('clears the mark when the contact returns', async () => {
    await sync(phone, [BEN]);
    await sync(phone, [BEN, { ...ANA, id: '90' }]);
    expect([getRows().length, getRemovedNames()]).toEqual([2, []]);
  });

  it('writes nothing when an id changes from 31 to 58', async () => {
    await sync(phone, [{ ...ANA, id: '58' }, BEN]);
    expect(countWrites()).toBe(1);
  });

  it.each(['limited', 'blocked'])('marks nothing while access is %s', async (status) => {
    mockAccess().mockResolvedValue(status);
    await sync(phone, []);
    expect(getRemovedNames()).toEqual([]);
  });

  it('marks nothing if access is revoked during the read', async () => {
    mockAccess().mockResolvedValueOnce('granted').mockResolvedValue('denied');
    await sync(phone, []);
    expect(getRemovedNames()).toEqual([]);
  });
});

describe('another phone of the account', () => {
  it('gets its own row for a different person with id 31', async () => {
    await sync(await createPhone(phone.server), [
      { id: '31', name: 'Cleo', phones: [], emails: [] },
    ]);
    expect(getRows().map((row) => row.name)).toEqual(['Ana Silva', 'Ben Ito', 'Cleo']);
  });

  it('does not mark the first phone’s rows as removed', async () => {
    await sync(await createPhone(phone.server), [
      { id: '1', name: 'Cleo', phones: [], emails: [] },
    ]);
    expect(getRemovedNames()).toEqual([]);
  });

  it('adopts existing rows without writing', async () => {
    await sync(await createPhone(phone.server), [
      { ...BEN, id: '1' },
      { ...ANA, id: '2' },
    ]);
    expect(countWrites()).toBe(1);
  });

  it('updates an adopted row', async () => {
    const newPhone = await createPhone(phone.server);
    await sync(newPhone, [{ ...ANA, id: '2' }]);
    await sync(newPhone, [{ ...ANA, id: '2', name: 'Ana Costa' }]);
    expect(getRows().map((row) => row.name)).toEqual(['Ana Costa', 'Ben Ito']);
  });

  it('adds no row while it cannot read the existing ones', async () => {
    phone.server.interceptOnce('POST /sheets/read', () => refuse('unreachable'));
    const newPhone = await createPhone(phone.server);
    await expect(sync(newPhone, [ANA])).rejects.toThrow();
    await sync(newPhone, [ANA]);
    expect(getRows()).toHaveLength(2);
  });
});

describe('two phones that hold the same person', () => {
  let otherPhone;

  beforeEach(async () => {
    otherPhone = await createPhone(phone.server);
    await sync(otherPhone, [ANA, BEN]);
  });

  it('clear the mark of the other phone at the next pass after its live update', async () => {
    await sync(otherPhone, [BEN]);
    await markContactRowsStale(phone.account);
    await sync(phone, [ANA, BEN]);
    expect(getRemovedNames()).toEqual([]);
  });

  it('clear the mark within a day without a live update', async () => {
    await sync(phone, [BEN]);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
    await sync(otherPhone, [ANA, BEN]);
    expect(getRemovedNames()).toEqual([]);
  });

  it('do not mark the row again once it is cleared', async () => {
    await sync(otherPhone, [BEN]);
    await markContactRowsStale(phone.account);
    await sync(phone, [ANA, BEN]);
    await markContactRowsStale(otherPhone.account);
    await sync(otherPhone, [BEN]);
    expect(getRemovedNames()).toEqual([]);
  });

  it('keep the mark once both have deleted the person', async () => {
    await sync(otherPhone, [BEN]);
    await markContactRowsStale(phone.account);
    await sync(phone, [BEN]);
    expect(getRemovedNames()).toEqual(['Ana Silva']);
  });

  it('write one row for a person who is added to both later', async () => {
    const cleo = { id: '33', name: 'Cleo', phones: ['+14155550104'], emails: [] };
    await sync(phone, [ANA, BEN, cleo]);
    await sync(otherPhone, [ANA, BEN, cleo]);
    expect(getRows()).toHaveLength(3);
  });
});

it('queues an edit offline, although the daily read is due', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
  phone.phone.isOnline = false;
  phone.server.interceptor = () => refuse('unreachable');
  await sync(phone, [{ ...ANA, name: 'Ana Costa' }, BEN]);
  expect(phone.account.database.list('jobs')).toHaveLength(1);
});

it('resumes a pass that was interrupted after its first commit', async () => {
  const contacts = Array.from({ length: 1200 }, (_, index) => ({
    id: `new-${index}`,
    name: `Person ${index}`,
    phones: [],
    emails: [],
  }));
  const unsubscribe = phone.account.store.subscribe(() => {
    phone.phone.isDiskFull = phone.account.store.getState().records.contacts.size > 2;
  });
  await expect(sync(phone, [ANA, BEN, ...contacts])).rejects.toThrow();
  unsubscribe();
  phone.phone.isDiskFull = false;

  await sync(await restartTestApp(phone), [ANA, BEN, ...contacts]);

  expect(getRows()).toHaveLength(1202);
});

it('leaves exactly the phone’s contacts unmarked after any sequence of address books', async () => {
  const contact = fc.record({
    id: fc.constantFrom('1', '2', '3', '4', '5'),
    name: fc.constantFrom('Ana', 'Ben', 'Cleo'),
    phones: fc.subarray(['111', '222', '333']),
    emails: fc.constant([]),
  });
  const addressBook = fc.uniqueArray(contact, { selector: ({ id }) => id, maxLength: 5 });
  const listDetails = (contacts) => contacts.map(({ name, phones }) => `${name} ${phones}`).sort();

  await fc.assert(
    fc.asyncProperty(
      fc.array(addressBook, { minLength: 1, maxLength: 5 }),
      async (addressBooks) => {
        phone = await createPhone();
        for (const contacts of addressBooks) await sync(phone, contacts);
        const unmarkedRows = getRows().filter((row) => row.updatedAt !== 'removed');
        expect(listDetails(unmarkedRows)).toEqual(listDetails(addressBooks.at(-1)));
      },
    ),
    { seed: 1 },
  );
});
