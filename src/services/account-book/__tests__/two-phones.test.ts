import * as fc from 'fast-check';

import { listTransactions, receiveAlert } from '@/testing/account-book-fixtures';
import { saveReceipt } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { editTransaction } from '..';
import { flushOutbox } from '../../outbox';
import { refreshFromSpreadsheet } from '../../refresh';

const AMOUNTS = ['10.00', '200.00', '3000.00'];
const SETTLING_ROUND_COUNT = 3;

const phoneIndexes = fc.constantFrom(0, 1);
const events = fc.oneof(
  fc.record({
    type: fc.constantFrom('receipt', 'alert', 'note'),
    phoneIndex: phoneIndexes,
    amount: fc.constantFrom(...AMOUNTS),
  }),
  fc.record({ type: fc.constantFrom('flush', 'refresh'), phoneIndex: phoneIndexes }),
);

async function applyEvent(account, { type, amount }) {
  if (type === 'flush') await flushOutbox(account);
  if (type === 'refresh') await refreshFromSpreadsheet(account);
  if (type === 'receipt') await saveReceipt(account, `receipt-${amount}`, { total: amount });
  if (type === 'alert') await receiveAlert(account, `You spent $${amount} at CORNER CAFE`);
  if (type === 'note') {
    const transaction = listTransactions(account).find((item) => item.amount === amount);
    if (transaction) await editTransaction(account, transaction.id, { note: 'Lunch' });
  }
}

/** Each amount is one purchase, whose receipt and alert each reach one of the phones at most once. */
async function runEvents(generatedEvents) {
  const { account, server } = await createTestApp();
  const accounts = [account, (await createTestApp({ server })).account];
  const sources = new Set();
  const purchasedAmounts = new Set();
  for (const event of generatedEvents) {
    if (event.type === 'receipt' || event.type === 'alert') {
      if (sources.has(`${event.type} ${event.amount}`)) continue;
      sources.add(`${event.type} ${event.amount}`);
      purchasedAmounts.add(event.amount);
    }
    await applyEvent(accounts[event.phoneIndex], event);
  }
  for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
    for (const phoneAccount of accounts) {
      await flushOutbox(phoneAccount);
      await refreshFromSpreadsheet(phoneAccount);
      await flushOutbox(phoneAccount);
    }
  }
  return { accounts, server, purchasedAmounts: [...purchasedAmounts].sort() };
}

it('counts each purchase once on both phones and in the spreadsheet, however they interleave', async () => {
  const property = fc.asyncProperty(
    fc.array(events, { maxLength: 20, size: 'max' }),
    async (generatedEvents) => {
      const { accounts, server, purchasedAmounts } = await runEvents(generatedEvents);
      const rows = server.spreadsheet.tabs.Transactions.map(({ values }) => values);

      for (const transactions of [...accounts.map(listTransactions), rows]) {
        expect(transactions.map(({ amount }) => amount).sort()).toEqual(purchasedAmounts);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
