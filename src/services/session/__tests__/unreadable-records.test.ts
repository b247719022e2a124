import { getAccountState } from '@/data/database';
import { flushOutbox } from '@/services/outbox';
import { refreshIfDue } from '@/services/refresh';
import { saveCard } from '@/testing/capture-fixtures';
import { createTestApp, restartTestApp } from '@/testing/test-app';

import { dismissUnreadableRecordNotice } from '..';

async function createAppWithCorruptCard() {
  const testApp = await createTestApp();
  await saveCard(testApp.account, 'c1');
  await flushOutbox(testApp.account);
  await refreshIfDue(testApp.account);
  testApp.phone.storage.set('sliprow/ana/captures/c1', '{"version":1,"rec');
  return restartTestApp(testApp);
}

test('an unreadable record raises a notice', async () => {
  const { account } = await createAppWithCorruptCard();

  expect(getAccountState(account.database).hasUnreadableRecordNotice).toBe(true);
});

test('a dismissed notice does not return for the same record', async () => {
  const before = await createAppWithCorruptCard();
  await dismissUnreadableRecordNotice(before.account);

  const { account } = await restartTestApp(before);

  expect(getAccountState(account.database).hasUnreadableRecordNotice).toBe(false);
});

test('an unreadable capture is restored from the spreadsheet without the 15-minute wait', async () => {
  const { account } = await createAppWithCorruptCard();

  await refreshIfDue(account);

  expect(account.database.get('captures', 'c1').data.fullName).toBe('Mina Park');
});
