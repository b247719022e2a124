import type { Suggestion } from '@/domain/account-book';
import type { TransactionType } from '@/domain/records';

import { formatCount } from './common';

export const spendingStrings = {
  title: 'Spending',
  spentIn: (month: string) => `Spent in ${month}`,
  openSpending: 'Opens your spending',
  otherCurrencies: (amounts: string[]) => `Plus ${amounts.join(' and ')}`,
  income: (amount: string) => `${amount} came in`,
  comparison: {
    more: (amount: string, period: string) => `${amount} more than ${period}`,
    less: (amount: string, period: string) => `${amount} less than ${period}`,
    same: (period: string) => `The same as ${period}`,
    partialPeriod: (month: string) => `by this day in ${month}`,
    wholePeriod: (month: string) => `in ${month}`,
  },
  invitation: {
    title: 'Start with a receipt',
    message: 'Take a photo, check the total, and it becomes a row in your spreadsheet.',
  },
  month: {
    previous: 'Previous month',
    next: 'Next month',
    choose: 'Choose a month',
    current: (month: string) => `${month}, choose another month`,
  },
  trend: 'Month by month',
  thousands: 'k',
  millions: 'M',
  categories: {
    title: 'By category',
    showAll: (count: number) => `Show all ${count}`,
    showFewer: 'Show fewer',
  },
  list: {
    title: 'Transactions',
    all: 'All',
    noReceipt: 'No receipt',
    business: 'Business',
    withCount: (label: string, count: number) => `${label} · ${count.toLocaleString()}`,
    clearCategory: (category: string) => `Stop filtering by ${category}`,
    hasReceipt: 'Receipt',
    awaitingMatch: 'To match',
    allHaveReceipts: 'Every charge has its receipt.',
    noMatches: 'Nothing this month fits that filter.',
  },
  empty: {
    title: 'No spending yet',
    message: 'Receipts and bank alerts meet here, and each purchase is counted once.',
    action: 'Add a receipt',
  },
  emptyMonth: {
    title: (month: string) => `Nothing in ${month}`,
    message: 'Receipts and bank alerts from this month will show here.',
  },
  types: {
    expense: 'Expense',
    refund: 'Refund',
    income: 'Income',
    transfer: 'Transfer',
    excluded: 'Excluded',
  } satisfies Record<TransactionType, string>,
  typeEffects: {
    expense: 'Counts as spending',
    refund: 'Reduces spending',
    income: 'Money in, not spending',
    transfer: 'Card bills, cash and your own accounts',
    excluded: 'Left out of every total',
  } satisfies Record<TransactionType, string>,
  /** Stand in for a merchant that the alert did not name. */
  untitled: {
    expense: 'Payment',
    refund: 'Refund',
    income: 'Money in',
    transfer: 'Transfer',
    excluded: 'Payment',
  } satisfies Record<TransactionType, string>,
  account: (digits: string) => `•• ${digits}`,
  fields: {
    group: 'Account book',
    merchant: 'Merchant',
    category: 'Category',
    categoryHint: 'Sliprow remembers your choice for this merchant.',
    type: 'Type',
    business: 'Business expense',
    note: 'Note',
    add: 'Add',
  },
  suggestion: {
    summary: (count: number) => `${formatCount(count, 'receipt')} to match`,
    summaryMessage: (count: number) =>
      count === 1
        ? 'It may be the same purchase as a bank alert.'
        : 'They may be the same purchases as bank alerts.',
    review: 'Review',
    title: 'Is this the same purchase?',
    reasons: {
      equalAmount: 'The amount is the same, but another charge could fit too.',
      tip: 'The bank charged a little more, as it would with a tip.',
      foreignCurrency: 'The bank charged you in another currency.',
    } satisfies Record<Suggestion['reason'], string>,
    receiptLeftOut: 'Until you choose, only the bank’s charge counts.',
    bothCounted: 'Until you choose, both count.',
    confirm: 'Same purchase',
    reject: 'Keep separate',
    confirmed: 'Matched and counted once',
    rejected: 'Kept as two purchases',
  },
  transaction: {
    title: 'Transaction',
    details: 'Details',
    sources: 'Comes from',
    receipt: 'Receipt',
    alert: 'Bank alert',
    sheet: 'A row typed into your spreadsheet',
    matched: 'Receipt and alert matched',
    repeats: (count: number) => `Reported ${count} times, counted once`,
    split: 'Split into two purchases',
    splitDone: 'Split into two transactions',
    missing: {
      title: 'This transaction is gone',
      message: 'Its receipt may have been deleted.',
    },
  },
  paste: {
    title: 'Paste a bank message',
    label: 'Message',
    placeholder: 'A text or notification from your bank',
    hint: 'It is saved to your spreadsheet, with codes and card numbers hidden.',
    fromClipboard: 'Paste from clipboard',
    emptyClipboard: 'Copy a message from your bank first.',
    date: 'Received on',
    preview: 'Will be added as',
    save: 'Add transaction',
    problems: {
      empty: 'Paste a message from your bank.',
      tooLong: 'That is too long for a bank message. Paste one at a time.',
      notTransaction:
        'No finished payment found. Codes, reminders and declined payments are not added.',
      noCurrency: 'Add the currency next to the amount, such as USD.',
    },
    added: 'Transaction added',
    duplicate: 'That transaction is already here',
    discard: {
      title: 'Discard this message?',
      message: 'It has not been added yet.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
  },
};
