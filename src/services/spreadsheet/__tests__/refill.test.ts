import { getAccountState } from '@/data/database';
import { flushOutbox } from '@/services/outbox';
import { saveCard } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { checkSpreadsheet, copyRecordsToSpreadsheet } from '..';

async function createAppWithSyncedCard() {
  const testApp = await createTestApp();
  await saveCard(testApp.account, 'c1');
  await flushOutbox(testApp.account);
  return testApp;
}

test('a refill is offered only for recreated tabs that held records of this phone', async () => {
  const { account, server } = await createAppWithSyncedCard();
  server.spreadsheet.recreatedTargets = ['Receipts', 'BusinessCards'];

  await checkSpreadsheet(account);

  expect(getAccountState(account.database).refillTargets).toEqual(['BusinessCards']);
});

test('a refill writes the rows again', async () => {
  const { account, server } = await createAppWithSyncedCard();
  server.spreadsheet.tabs.BusinessCards = [];

  await copyRecordsToSpreadsheet(account, ['BusinessCards']);
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([{ id: 'c1' }]);
});

test('a displaced row that the phone holds is written again', async () => {
  const { account, server } = await createAppWithSyncedCard();
  server.spreadsheet.tabs.BusinessCards = [];
  server.spreadsheet.displacedIds = ['c1'];

  await saveCard(account, 'c2');
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards.map(({ id }) => id)).toEqual(['c2', 'c1']);
});

test('a displaced row that the phone does not hold is counted for a notice', async () => {
  const { account, server } = await createTestApp();
  server.spreadsheet.displacedIds = ['unknown'];

  await saveCard(account, 'c1');
  await flushOutbox(account);

  expect(getAccountState(account.database).displacedRowCount).toBe(1);
});

test('a displaced row that the same request wrote in full is not written again', async () => {
  const { account, server } = await createTestApp();
  // The server repeats its report for a repeated request, so another append would never end.
  server.spreadsheet.displacedIds = ['c1'];

  await saveCard(account, 'c1');
  await flushOutbox(account);

  expect(server.listRequests('POST /sheets/append')).toHaveLength(1);
  expect(getAccountState(account.database).displacedRowCount).toBe(0);
});
