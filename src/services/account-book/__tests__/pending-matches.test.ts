import {
  CAFE_ALERT,
  getSpending,
  listTransactions,
  receiveAlert,
} from '@/testing/account-book-fixtures';
import { saveReceipt } from '@/testing/capture-fixtures';
import { createTestApp, type TestApp } from '@/testing/test-app';

import { confirmMatch, editTransaction, rejectMatch, selectSuggestions } from '..';
import { flushOutbox } from '../../outbox';
import { refreshFromSpreadsheet } from '../../refresh';

const OTHER_ALERT = 'You spent $18.40 at KITE BOOKS with card ending 4410';

async function syncPhones(...phones: TestApp[]) {
  for (const { account } of [...phones, ...phones]) {
    await flushOutbox(account);
    await refreshFromSpreadsheet(account);
    await flushOutbox(account);
  }
}

function listSuggestedPairs({ account }: TestApp) {
  const suggestions = selectSuggestions(account.store.getState(), '2027-01');
  return suggestions.map(({ receipt, alert }) => [receipt.id, alert.id]);
}

function getReceiptTransaction({ account }: TestApp) {
  return listTransactions(account).find(({ id }) => id === 'receipt');
}

function getReceiptRow({ server }: TestApp) {
  return server.spreadsheet.tabs.Transactions.find(({ id }) => id === 'receipt').values;
}

/** The first phone has a receipt and two alerts of its amount. The second has read nothing. */
async function createPhones() {
  const first = await createTestApp();
  const otherId = await receiveAlert(first.account, OTHER_ALERT, '2027-01-05T09:00');
  const cafeId = await receiveAlert(first.account);
  await saveReceipt(first.account, 'receipt');
  await flushOutbox(first.account);
  return { first, second: await createTestApp({ server: first.server }), otherId, cafeId };
}

async function createSyncedPhones() {
  const phones = await createPhones();
  await syncPhones(phones.first, phones.second);
  return phones;
}

describe('another phone', () => {
  it('shows the receipt as awaiting a choice', async () => {
    const { second } = await createSyncedPhones();

    expect(getReceiptTransaction(second)).toMatchObject({ type: 'expense', isAwaitingMatch: true });
  });

  it('shows the same suggestion', async () => {
    const { second, cafeId } = await createSyncedPhones();

    expect(listSuggestedPairs(second)).toEqual([['receipt', cafeId]]);
  });

  it('writes nothing', async () => {
    const { second } = await createPhones();

    await refreshFromSpreadsheet(second.account);

    expect(second.account.database.list('jobs')).toEqual([]);
  });

  it('does not match one of two receipts with their only alert', async () => {
    const first = await createTestApp();
    await saveReceipt(first.account, 'receipt');
    await saveReceipt(first.account, 'second-receipt');
    const alertId = await receiveAlert(first.account);
    const second = await createTestApp({ server: first.server });

    await syncPhones(first, second);

    expect(listSuggestedPairs(second)).toEqual([['receipt', alertId]]);
  });

  it('does not match the receipt with the one candidate that it received itself', async () => {
    const first = await createTestApp();
    const second = await createTestApp({ server: first.server });
    const cafeId = await receiveAlert(second.account);
    await receiveAlert(first.account, OTHER_ALERT, '2027-01-05T09:00');
    await syncPhones(second, first);
    await saveReceipt(first.account, 'receipt');

    await syncPhones(first, second);

    expect(listSuggestedPairs(second)).toEqual([['receipt', cafeId]]);
  });

  it('follows a suggestion that changes', async () => {
    const { first, second } = await createPhones();
    await saveReceipt(second.account, 'second-receipt', { date: '2027-01-07' });
    await syncPhones(second, first);
    await receiveAlert(first.account, CAFE_ALERT, '2027-01-07T12:00');

    await syncPhones(first, second);

    expect(listSuggestedPairs(second)).toEqual(listSuggestedPairs(first));
  });

  it('does not answer a suggestion with one of its own', async () => {
    const { first, otherId } = await createPhones();
    getReceiptRow(first).sourceIds = ['receipt', `pending:expense:${otherId}`];

    await refreshFromSpreadsheet(first.account);

    expect(first.account.database.list('jobs')).toEqual([]);
  });

  it('does not take a match that a nearer alert reopens for a split', async () => {
    const first = await createTestApp();
    const second = await createTestApp({ server: first.server });
    await saveReceipt(first.account, 'receipt');
    const earlierId = await receiveAlert(first.account, CAFE_ALERT, '2027-01-04T12:00');
    await syncPhones(first, second);
    await rejectMatch(first.account, 'receipt', await receiveAlert(first.account));

    await syncPhones(first, second);

    expect(listSuggestedPairs(second)).toEqual([['receipt', earlierId]]);
  });

  it('keeps the type of a refund that awaits a choice', async () => {
    const first = await createTestApp();
    await saveReceipt(first.account, 'receipt');
    await saveReceipt(first.account, 'second-receipt');
    await editTransaction(first.account, 'receipt', { type: 'refund' });
    await editTransaction(first.account, 'second-receipt', { type: 'refund' });
    await receiveAlert(first.account, 'Refund of $18.40 from CORNER CAFE to card ending 4410');
    const second = await createTestApp({ server: first.server });

    await syncPhones(first, second);

    expect(getReceiptTransaction(second)).toMatchObject({ type: 'refund', isAwaitingMatch: true });
  });

  it('counts the receipt if the row of the suggested alert was deleted', async () => {
    const { second, cafeId } = await createPhones();
    second.server.spreadsheet.clearRows({ target: 'Transactions', ids: [cafeId] });

    await syncPhones(second);

    expect(getSpending(second.account)).toBe(36.8);
  });
});

describe.each(['first', 'second'] as const)('a choice on the %s phone', (name) => {
  it('to match settles it on both', async () => {
    const phones = await createSyncedPhones();
    const { first, second, cafeId } = phones;

    await confirmMatch(phones[name].account, 'receipt', cafeId);
    await syncPhones(first, second);

    expect([first, second].map(({ account }) => listTransactions(account).length)).toEqual([2, 2]);
    expect([first, second].map(({ account }) => getSpending(account))).toEqual([36.8, 36.8]);
  });

  it('to keep the pair separate brings up the next candidate on both', async () => {
    const phones = await createSyncedPhones();
    const { first, second, cafeId, otherId } = phones;

    await rejectMatch(phones[name].account, 'receipt', cafeId);
    await syncPhones(first, second);

    expect(listSuggestedPairs(first)).toEqual([['receipt', otherId]]);
    expect(listSuggestedPairs(second)).toEqual([['receipt', otherId]]);
  });

  it('to keep every candidate separate counts the receipt on both', async () => {
    const phones = await createSyncedPhones();
    const { first, second, cafeId, otherId } = phones;

    await rejectMatch(phones[name].account, 'receipt', cafeId);
    await rejectMatch(phones[name].account, 'receipt', otherId);
    await syncPhones(first, second);

    expect([first, second].map(({ account }) => getSpending(account))).toEqual([55.2, 55.2]);
  });

  it('to exclude the receipt excludes it on both', async () => {
    const phones = await createSyncedPhones();
    const { first, second } = phones;

    await editTransaction(phones[name].account, 'receipt', { type: 'excluded' });
    await syncPhones(first, second);

    expect(getReceiptTransaction(first).type).toBe('excluded');
    expect(getReceiptTransaction(second).type).toBe('excluded');
  });
});

it('keeps a receipt excluded on a new phone although two alerts have its amount', async () => {
  const { first, second } = await createPhones();
  await editTransaction(first.account, 'receipt', { type: 'excluded' });

  await syncPhones(first, second);

  expect(getReceiptTransaction(second)).toMatchObject({ type: 'excluded', isAwaitingMatch: false });
});

it('excludes a settled receipt whose Type is retyped in the spreadsheet', async () => {
  const { first, cafeId, otherId } = await createPhones();
  await rejectMatch(first.account, 'receipt', cafeId);
  await rejectMatch(first.account, 'receipt', otherId);
  await flushOutbox(first.account);
  getReceiptRow(first).type = 'excluded';

  await syncPhones(first);

  expect(getReceiptTransaction(first).type).toBe('excluded');
});

describe('a row in spreadsheet format 1', () => {
  async function createPhonesWithUnmarkedRow() {
    const phones = await createPhones();
    getReceiptRow(phones.first).sourceIds = ['receipt'];
    return phones;
  }

  it('reads as excluded on a phone that has no suggestion for it', async () => {
    const { second } = await createPhonesWithUnmarkedRow();

    await syncPhones(second);

    expect(getReceiptTransaction(second).type).toBe('excluded');
  });

  it('is marked by the phone that awaits the choice', async () => {
    const { first, cafeId } = await createPhonesWithUnmarkedRow();

    await syncPhones(first);

    expect(getReceiptRow(first)).toMatchObject({
      type: 'excluded',
      sourceIds: ['receipt', `pending:expense:${cafeId}`],
    });
  });

  it('stops showing as excluded once it is marked', async () => {
    const { first, second } = await createPhonesWithUnmarkedRow();

    await syncPhones(second, first);

    expect(getReceiptTransaction(second)).toMatchObject({ type: 'expense', isAwaitingMatch: true });
  });
});
