export { confirmMatch, editTransaction, rejectMatch } from './actions';
export { applyMessages } from './alerts';
export { getBookkeeping, type TransactionChanges } from './bookkeeping';
export { applyReceipt, removeReceipt } from './receipts';
export { enqueueAllTransactions, enqueueTransaction } from './rows';
export * from './selectors';
export { applySheetRecords, type SheetRecords } from './sheet-records';
