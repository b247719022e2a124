import type { RecordWriter } from '@/data/database';
import type { Capture, OutboxJob } from '@/domain/records';

import { recordMessageResult } from '../messages/record-result';

/** Copies the state of `job` to its record, if that still exists. `row` comes with `synced`. */
export function setRecordStatus(
  writer: RecordWriter,
  job: OutboxJob,
  status: Capture['status'],
  row: number | null = null,
): void {
  const { target, recordId } = job;
  if (target === 'Receipts' || target === 'BusinessCards') {
    const capture = writer.get('captures', recordId);
    if (!capture) return;
    const outcome =
      status === 'synced'
        ? { error: null, sheetRow: row, isRowMissing: false }
        : { error: job.error, isRowMissing: job.error === 'row_not_found' };
    writer.put('captures', { ...capture, ...outcome, status });
  } else if (target === 'Messages' && status !== 'syncing') {
    recordMessageResult(writer, recordId, status);
  } else if (target === 'Contacts' && status === 'synced') {
    const contact = writer.get('contacts', recordId);
    if (contact) writer.put('contacts', { ...contact, sheetRow: row });
  }
}
