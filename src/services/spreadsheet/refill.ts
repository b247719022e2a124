import { union } from 'es-toolkit';

import { getAccountState, updateAccountState, type RecordWriter } from '@/data/database';
import { getJobId, SHEET_TARGETS, type SheetTarget } from '@/domain/records';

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
      return writer
        .getCollection('bookEntries')
        .some(({ id, hasRow }) => hasRow && !writer.get('jobs', getJobId(target, id)));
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

/** Queues the whole row of a record. Returns false if the phone does not hold it. */
export function enqueueStoredRecord(
  writer: RecordWriter,
  target: SheetTarget,
  recordId: string,
): boolean {
  const capture = writer.get('captures', recordId);
  const contact = writer.get('contacts', recordId);
  if (capture && getCaptureTarget(capture) === target) queueCapture(writer, capture);
  else if (contact && target === 'Contacts') enqueueContact(writer, contact);
  else if (target === 'Transactions' && writer.get('bookEntries', recordId)) {
    enqueueTransaction(writer, recordId);
  } else return false;
  return true;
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
