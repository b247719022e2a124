export * from './link';
export { copyRecordsToSpreadsheet, dismissSpreadsheetNotices } from './refill';
