import { saveCard } from '@/testing/capture-fixtures';
import { createTestApp, restartTestApp } from '@/testing/test-app';

import { StorageError } from '../record-storage';

const FIRST_CARD_KEY = 'sliprow/ana/captures/c1';

test('a full disk rejects the save and shows nothing as saved', async () => {
  const { account, phone } = await createTestApp();
  phone.isDiskFull = true;

  await expect(saveCard(account, 'c1')).rejects.toBeInstanceOf(StorageError);

  expect(account.database.list('captures')).toEqual([]);
});

test('a change that throws stores none of its records', async () => {
  const { account, phone } = await createTestApp();
  const keyCount = phone.storage.size;

  const write = account.database.write((writer) => {
    writer.put('mediaDeletions', { id: 'key' });
    throw new Error('interrupted');
  });

  await expect(write).rejects.toThrow('interrupted');
  expect(phone.storage.size).toBe(keyCount);
});

test('concurrent writes each see the result of the one before', async () => {
  const { database } = (await createTestApp()).account;
  const increment = () =>
    database.write((writer) => {
      const lastValue = (writer.get('sequences', 'test')?.lastValue ?? 0) + 1;
      writer.put('sequences', { id: 'test', lastValue });
    });

  await Promise.all([increment(), increment(), increment()]);

  expect(database.get('sequences', 'test').lastValue).toBe(3);
});

describe.each([
  ['truncated JSON', '{"version":1,"record":{"id":'],
  ['a wrong shape', '{"version":1,"record":{"id":"c1"}}'],
  ['a newer schema version', '{"version":999,"record":{}}'],
])('a record with %s', (_name, value) => {
  async function restartWithDamagedRecord() {
    const before = await createTestApp();
    await saveCard(before.account, 'c1');
    await saveCard(before.account, 'c2');
    before.phone.storage.set(FIRST_CARD_KEY, value);
    return restartTestApp(before);
  }

  test('does not take the others with it', async () => {
    const { account } = await restartWithDamagedRecord();

    expect(account.database.list('captures')).toMatchObject([{ id: 'c2' }]);
  });

  test('stays in storage', async () => {
    const { phone } = await restartWithDamagedRecord();

    expect(phone.storage.get(FIRST_CARD_KEY)).toBe(value);
  });
});

test('a removal holds even if its key could not be deleted', async () => {
  const before = await createTestApp();
  await saveCard(before.account, 'c1');
  before.app.device.storage.multiRemove = () => Promise.reject(new Error('killed'));

  await before.account.database.write((writer) => writer.remove('captures', 'c1'));
  const { account } = await restartTestApp(before);

  expect(account.database.list('captures')).toEqual([]);
});

test('a queued capture whose job was not stored gets a new job at start-up', async () => {
  const before = await createTestApp();
  await saveCard(before.account, 'c1');
  before.phone.storage.delete('sliprow/ana/jobs/BusinessCards:c1');

  const { account } = await restartTestApp(before);

  expect(account.database.list('jobs')).toMatchObject([{ recordId: 'c1', op: 'append' }]);
});
