import { createHash } from 'node:crypto';

import { type AlertMessage, sumSpending, type Transaction } from '@/domain/account-book';
import { applyMessages, selectTransactionsByMonth } from '@/services/account-book';
import type { AccountContext } from '@/services/context';
import { flushOutbox } from '@/services/outbox';

import type { TestApp } from './test-app';

/** The alert for the purchase in RECEIPT_DATA. */
export const CAFE_ALERT = 'You spent $18.40 at CORNER CAFE with card ending 4410';

/** `time` is a local ISO datetime. */
export function createAlertMessage(body: string, time = '2027-01-05T12:00'): AlertMessage {
  const id = createHash('sha256').update(`${time} ${body}`).digest('hex').slice(0, 16);
  return { id, sender: 'BANK', body, receivedAt: new Date(time).getTime() };
}

/** Books an alert and returns its id. */
export async function receiveAlert(
  account: AccountContext,
  body = CAFE_ALERT,
  time?: string,
): Promise<string> {
  const message = createAlertMessage(body, time);
  await account.database.write((writer) => applyMessages(writer, [message], 'US'));
  return message.id;
}

export function listTransactions({ store }: AccountContext): Transaction[] {
  const book = selectTransactionsByMonth(store.getState());
  return book.months.flatMap((month) => book.getMonth(month));
}

export function getSpending(account: AccountContext, currency = 'USD'): number {
  return Number(sumSpending(listTransactions(account), currency));
}

/** Sends what is queued and returns the values of the Transactions tab's rows. */
export async function syncTransactionRows({
  account,
  server,
}: TestApp): Promise<Record<string, unknown>[]> {
  await flushOutbox(account);
  return server.spreadsheet.tabs.Transactions.map(({ values }) => values);
}
