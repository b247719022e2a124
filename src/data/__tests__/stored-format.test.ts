/**
 * The fixture is a phone's storage as version 1 wrote it. Never edit or regenerate it: if a schema
 * change fails these tests, add a conversion to `parseEntry` and a fixture for the new version.
 */
import { flushOutbox } from '@/services/outbox';
import { loadSession } from '@/services/session';
import { FakeServer } from '@/testing/fake-server';
import { createSignedOutApp } from '@/testing/test-app';
import { createTestDevice, createTestPhone } from '@/testing/test-device';

import storedPhone from './fixtures/phone-storage-v1.json';

/** What the phone had synced before it went offline. */
function createServer() {
  const server = new FakeServer();
  server.mediaKeys.add('deleted-card-image');
  server.spreadsheet.tabs.BusinessCards = ['edited-card', 'deleted-card'].map((id) => ({
    id,
    values: {},
    mediaKeys: [],
  }));
  return server;
}

async function openStoredPhone() {
  const phone = {
    ...createTestPhone(),
    storage: new Map(Object.entries(storedPhone.asyncStorage)),
    secureStore: new Map(Object.entries(storedPhone.secureStore)),
    files: new Map(storedPhone.fileNames.map((fileName) => [fileName, 'image'])),
  };
  const server = createServer();
  const app = createSignedOutApp(createTestDevice({}, phone), server);
  await loadSession(app);
  return { account: app.account, server };
}

it('opens the stored session', async () => {
  const { account } = await openStoredPhone();

  expect([account.accountId, account.api.getToken()]).toEqual(['ana', 'token-ana']);
});

it('reads every stored record with all of its fields', async () => {
  const { account } = await openStoredPhone();
  const entries = Object.entries(storedPhone.asyncStorage).filter(([key]) =>
    key.startsWith('sliprow/ana/'),
  );
  const storedRecords = entries.map(([key, value]) => ({
    collection: key.split('/')[2],
    record: JSON.parse(value).record,
  }));

  const loadedRecords = storedRecords.map(({ collection, record }) => ({
    collection,
    record: account.database.get(collection, record.id),
  }));

  expect(loadedRecords).toMatchObject(storedRecords);
});

it('sends the queued appends, update and clear', async () => {
  const { account, server } = await openStoredPhone();

  await flushOutbox(account);

  expect(server.spreadsheet.tabs).toMatchObject({
    Receipts: [{ id: 'new-receipt', values: { total: '18.40' }, mediaKeys: [expect.any(String)] }],
    BusinessCards: [{ id: 'edited-card', values: { title: 'Partner' } }],
    Messages: [{ values: { sender: 'HARBORBANK' } }],
    Contacts: [{ values: { name: 'Ben Ito' } }],
    Transactions: [{ id: 'new-receipt', values: { account: '4410', category: 'Office' } }],
  });
});

it('sends the queued deletion of an image', async () => {
  const { account, server } = await openStoredPhone();

  await flushOutbox(account);

  expect(server.mediaKeys).not.toContain('deleted-card-image');
});
