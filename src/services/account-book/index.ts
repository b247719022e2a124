export { confirmMatch, editTransaction, rejectMatch, setAccountBookEnabled } from './actions';
export { applyMessages, readAlertEntry } from './alerts';
export { getBookkeeping, type TransactionChanges } from './bookkeeping';
export { applyReceipt, removeReceipt } from './receipts';
export { enqueueAllTransactions, enqueueTransaction, getTransactionRow } from './rows';
export * from './selectors';
export { applySheetRecords } from './sheet-records';
