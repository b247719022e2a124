import { sum } from 'es-toolkit';
import * as fc from 'fast-check';

import { getSourceIds, sumSpending } from '@/domain/account-book';
import { addDays } from '@/domain/dates';
import {
  getSpending,
  listTransactions,
  receiveAlert,
  syncTransactionRows,
} from '@/testing/account-book-fixtures';
import { saveReceipt } from '@/testing/capture-fixtures';
import { createTestApp, type TestApp } from '@/testing/test-app';

import {
  confirmMatch,
  rejectMatch,
  removeReceipt,
  selectSuggestions,
  selectTransactionsByMonth,
} from '..';
import { flushOutbox } from '../../outbox';
import { refreshFromSpreadsheet } from '../../refresh';

const RUN_OPTIONS = { seed: 7, numRuns: 60 };

interface Source {
  kind: 'receipt' | 'alert';
  id: string;
  date: string;
  amount: string;
  second: number;
}

// Few amounts on few days across a month's end, so that most entries compete for a match.
const purchaseArbitrary = fc.record({
  day: fc.integer({ min: 0, max: 9 }),
  amount: fc.constantFrom('4.50', '18.40'),
  hasReceipt: fc.boolean(),
  deliveryCount: fc.integer({ min: 0, max: 2 }),
  alertDelay: fc.integer({ min: 0, max: 3 }),
});
type Purchase = typeof purchaseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listSources(purchases: Purchase[]): Source[] {
  return purchases.flatMap(({ day, amount, hasReceipt, deliveryCount, alertDelay }, index) => {
    const common = { id: `purchase${index}`, amount, date: addDays('2027-01-27', day) };
    const date = addDays(common.date, alertDelay);
    return [
      ...(hasReceipt ? [{ ...common, kind: 'receipt' as const, second: 0 }] : []),
      ...Array.from({ length: deliveryCount }, (_, second) => ({
        ...common,
        kind: 'alert' as const,
        date,
        second,
      })),
    ];
  });
}

function createScenarioArbitrary(purchases: fc.Arbitrary<Purchase>) {
  return fc.array(purchases, { minLength: 1, maxLength: 7 }).chain((list) => {
    const sources = listSources(list);
    const order = fc.shuffledSubarray(sources, { minLength: sources.length });
    return fc.record({ purchases: fc.constant(list), firstOrder: order, secondOrder: order });
  });
}

const scenarioArbitrary = createScenarioArbitrary(purchaseArbitrary);

async function bookSources(sources: Source[]): Promise<TestApp> {
  const testApp = await createTestApp();
  for (const { kind, id, date, amount, second } of sources) {
    if (kind === 'receipt') await saveReceipt(testApp.account, id, { date, total: amount });
    else
      await receiveAlert(
        testApp.account,
        `$${amount} spent at KITE. Ref ${id}`,
        `${date}T12:00:0${second}`,
      );
    await flushOutbox(testApp.account);
  }
  return testApp;
}

function getMonthTotals({ account }: TestApp) {
  const book = selectTransactionsByMonth(account.store.getState());
  return ['2027-01', '2027-02'].map((month) => sumSpending(book.getMonth(month), 'USD'));
}

async function sumExpenseRows(testApp: TestApp) {
  const rows = await syncTransactionRows(testApp);
  return sum(rows.filter(({ type }) => type === 'expense').map(({ amount }) => Number(amount)));
}

it('gives the same monthly totals in any order of arrival', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ firstOrder, secondOrder }) => {
      expect(getMonthTotals(await bookSources(firstOrder))).toEqual(
        getMonthTotals(await bookSources(secondOrder)),
      );
    }),
    RUN_OPTIONS,
  ));

it('puts every receipt and message in exactly one transaction', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ firstOrder }) => {
      const { account } = await bookSources(firstOrder);
      const sourceIds = listTransactions(account).flatMap(getSourceIds);

      expect(sourceIds).toHaveLength(firstOrder.length);
      expect(new Set(sourceIds).size).toBe(firstOrder.length);
    }),
    RUN_OPTIONS,
  ));

it('counts each purchase once when its alert arrives on the same day', () => {
  const sameDayArbitrary = purchaseArbitrary.map((purchase) => ({
    ...purchase,
    alertDelay: 0,
    deliveryCount: Math.max(1, purchase.deliveryCount),
  }));
  return fc.assert(
    fc.asyncProperty(
      createScenarioArbitrary(sameDayArbitrary),
      async ({ purchases, firstOrder }) => {
        const { account } = await bookSources(firstOrder);

        expect(getSpending(account)).toBeCloseTo(
          sum(purchases.map(({ amount }) => Number(amount))),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

it('keeps the spreadsheet equal to the app through confirming, splitting and deleting', () =>
  fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      fc.array(fc.constantFrom('confirm', 'reject', 'split', 'delete'), { maxLength: 5 }),
      async ({ firstOrder }, actions) => {
        const testApp = await bookSources(firstOrder);
        const { account } = testApp;
        for (const action of actions) {
          const [suggestion] = selectSuggestions(account.store.getState(), '2027-01');
          const { receipt, alert } =
            listTransactions(account).find((item) => item.receipt && item.alert) ?? {};
          if (suggestion && action === 'confirm')
            await confirmMatch(account, suggestion.receipt.id, suggestion.alert.id);
          if (suggestion && action === 'reject')
            await rejectMatch(account, suggestion.receipt.id, suggestion.alert.id);
          if (receipt && alert && action === 'split')
            await rejectMatch(account, receipt.id, alert.id);
          if (receipt && action === 'delete')
            await account.database.write((writer) => removeReceipt(writer, receipt.id));

          expect(await sumExpenseRows(testApp)).toBeCloseTo(getSpending(account));
        }
      },
    ),
    RUN_OPTIONS,
  ));

it('restores the same totals on a new phone without writing', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ firstOrder }) => {
      const firstPhone = await bookSources(firstOrder);
      const newPhone = await createTestApp({ server: firstPhone.server });
      await refreshFromSpreadsheet(newPhone.account);

      expect(getMonthTotals(newPhone)).toEqual(getMonthTotals(firstPhone));
      expect(newPhone.account.database.list('jobs')).toEqual([]);
    }),
    RUN_OPTIONS,
  ));

it('changes nothing when a phone reads back its own rows', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ firstOrder }) => {
      const { account } = await bookSources(firstOrder);
      const entries = account.database.getCollection('bookEntries');
      await refreshFromSpreadsheet(account);

      expect(account.database.getCollection('bookEntries').toJS()).toEqual(entries.toJS());
    }),
    RUN_OPTIONS,
  ));
