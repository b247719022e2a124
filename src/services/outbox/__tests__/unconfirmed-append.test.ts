import { copyRecordsToSpreadsheet } from '@/services/spreadsheet';
import { saveCard, saveReceipt } from '@/testing/capture-fixtures';
import { refuse } from '@/testing/fake-server';
import { createTestApp, restartTestApp } from '@/testing/test-app';

import { flushOutbox, skipBackoff } from '..';

/** The card's row is in the sheet, where the user has since changed its company. */
async function createAppWithLostResponse() {
  const testApp = await createTestApp();
  const { account, server } = testApp;
  await saveCard(account, 'c1');
  server.interceptOnce('POST /sheets/append', (_request, handle) => (handle(), refuse('timeout')));
  await flushOutbox(account);
  server.spreadsheet.tabs.BusinessCards[0].values.company = 'Retyped';
  return testApp;
}

async function retryNow(account) {
  await skipBackoff(account);
  await flushOutbox(account);
}

test('a retry keeps a cell that the user edited after the first attempt landed', async () => {
  const { account, server } = await createAppWithLostResponse();

  await retryNow(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([{ values: { company: 'Retyped' } }]);
  expect(account.database.get('captures', 'c1')).toMatchObject({ status: 'synced', sheetRow: 2 });
});

test('a retry writes what the user edited in the app since the first attempt', async () => {
  const { account, server } = await createAppWithLostResponse();

  await saveCard(account, 'c1', { title: 'Partner' });
  await retryNow(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([
    { values: { company: 'Retyped', title: 'Partner' } },
  ]);
});

test('a retry keeps the edited cell when the app was killed during the first attempt', async () => {
  const before = await createTestApp();
  await saveCard(before.account, 'c1');
  before.server.interceptOnce('POST /sheets/append', (_request, handle) => {
    before.account.close();
    return handle();
  });
  await flushOutbox(before.account);
  before.server.spreadsheet.tabs.BusinessCards[0].values.company = 'Retyped';

  const { account, server } = await restartTestApp(before);
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([{ values: { company: 'Retyped' } }]);
});

test("a retry keeps an edited cell of a receipt's transaction", async () => {
  const { account, server } = await createTestApp();
  await saveReceipt(account, 'r1');
  server.interceptor = ({ body }, handle) =>
    body.target === 'Transactions' ? (handle(), refuse('timeout')) : handle();
  await flushOutbox(account);
  server.interceptor = null;
  server.spreadsheet.tabs.Transactions[0].values.note = 'Client lunch';

  await retryNow(account);

  expect(server.spreadsheet.tabs.Transactions[0].values.note).toBe('Client lunch');
});

test('a retry writes the whole row if the first attempt did not land', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');
  server.interceptOnce('POST /sheets/append', () => refuse('timeout'));
  await flushOutbox(account);

  await saveCard(account, 'c1', { title: 'Partner' });
  await retryNow(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([
    { values: { fullName: 'Mina Park', title: 'Partner' } },
  ]);
});

test('a retried copy still overwrites the row that exists', async () => {
  const { account, server } = await createAppWithLostResponse();
  await copyRecordsToSpreadsheet(account);
  server.interceptOnce('POST /sheets/append', () => refuse('timeout'));
  await flushOutbox(account);

  await retryNow(account);

  expect(server.spreadsheet.tabs.BusinessCards[0].values.company).toBe('Park Studio');
});
