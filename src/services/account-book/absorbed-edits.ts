import { isUndefined, omitBy } from 'es-toolkit';

import type { RecordWriter } from '@/data/database';
import { getJobId } from '@/domain/records';

import type { TransactionChanges } from './bookkeeping';
import type { SheetRow, TransactionRow } from './rows';

interface AbsorbedEdit {
  transactionId: string;
  changes: TransactionChanges;
}

function toChanges(values: Partial<TransactionRow>): TransactionChanges {
  const { merchant, category, note, type, business: isBusiness } = values;
  return omitBy({ merchant, category, note, type, isBusiness }, isUndefined);
}

/**
 * Takes out of the outbox the unsent edits of alerts that another phone has since matched. Their
 * rows are gone, so such a job can only fail, and retrying it would add the alert a second time.
 */
export function takeAbsorbedEdits(writer: RecordWriter, rows: readonly SheetRow[]): AbsorbedEdit[] {
  const rowIds = new Set(rows.map(({ id }) => id));
  const edits: AbsorbedEdit[] = [];
  for (const { id, values } of rows) {
    if (writer.get('jobs', getJobId('Transactions', id))) continue;
    for (const sourceId of values.sourceIds) {
      const job = writer.get('jobs', getJobId('Transactions', sourceId));
      if (job?.op !== 'update' || rowIds.has(sourceId)) continue;
      writer.remove('jobs', job.id);
      edits.push({ transactionId: id, changes: toChanges(job.payload) });
    }
  }
  return edits;
}
