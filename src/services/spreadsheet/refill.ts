import { union } from 'es-toolkit';

import { getAccountState, updateAccountState, type RecordWriter } from '@/data/database';
import { SHEET_TARGETS, type SheetTarget } from '@/domain/records';

import { enqueueAllTransactions, enqueueTransaction } from '../account-book';
import { getCaptureTarget, queueCapture } from '../captures/capture-row';
import { enqueueAllContacts, enqueueContact } from '../contacts';
import type { AccountContext } from '../context';

/** Whether the phone holds records that it had written to `target`. It keeps no logged messages. */
function hasWrittenRecords(writer: RecordWriter, target: SheetTarget): boolean {
  switch (target) {
    case 'Messages':
      return false;
    case 'Contacts':
      return writer.getCollection('contacts').some(({ sheetRow }) => sheetRow !== null);
    case 'Transactions':
      return !writer.getCollection('transactions').isEmpty();
    default:
      return writer
        .getCollection('captures')
        .some((capture) => getCaptureTarget(capture) === target && capture.sheetRow !== null);
  }
}

/** Notes the recreated tabs that the phone can fill again, for a banner to offer. */
export function offerRefill(writer: RecordWriter, recreatedTargets: SheetTarget[]): void {
  const targets = recreatedTargets.filter((target) => hasWrittenRecords(writer, target));
  if (targets.length === 0) return;
  const refillTargets = union(getAccountState(writer).refillTargets, targets);
  updateAccountState(writer, { refillTargets });
}

/** Queues the whole row of the record with this id. Returns false if the phone has none. */
export function enqueueStoredRecord(writer: RecordWriter, recordId: string): boolean {
  const capture = writer.get('captures', recordId);
  const transaction = writer.get('transactions', recordId);
  const contact = writer.get('contacts', recordId);
  if (capture) queueCapture(writer, capture);
  if (transaction) enqueueTransaction(writer, transaction);
  if (contact) enqueueContact(writer, contact);
  return Boolean(capture ?? transaction ?? contact);
}

/** Queues every record of `targets`, for a recreated tab or a newly linked spreadsheet. */
export function copyRecordsToSpreadsheet(
  account: AccountContext,
  targets: readonly SheetTarget[] = SHEET_TARGETS,
): Promise<void> {
  return account.database.write((writer) => {
    const captures = writer
      .list('captures')
      .filter((capture) => targets.includes(getCaptureTarget(capture)))
      .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
    for (const capture of captures) queueCapture(writer, capture);
    if (targets.includes('Transactions')) enqueueAllTransactions(writer);
    if (targets.includes('Contacts')) enqueueAllContacts(writer);
    updateAccountState(writer, { refillTargets: [] });
  });
}

export function dismissSpreadsheetNotices(account: AccountContext): Promise<void> {
  return account.database.write((writer) =>
    updateAccountState(writer, { refillTargets: [], displacedRowCount: 0, unreadableRows: [] }),
  );
}
