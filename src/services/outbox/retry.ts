import type { RecordWriter } from '@/data/database';
import { outboxResumed } from '@/data/sync-slice';
import type { OutboxJob, SheetTarget } from '@/domain/records';

import type { AccountContext } from '../context';
import { enqueueStoredRecord } from '../spreadsheet/refill';
import { setRecordStatus } from './record-status';

/** Gives `job` a new set of attempts. If its row is gone, the whole record is added again. */
export function restartJob(writer: RecordWriter, job: OutboxJob): void {
  if (job.error === 'row_not_found') {
    writer.remove('jobs', job.id);
    enqueueStoredRecord(writer, job.target, job.recordId);
    return;
  }
  const restartedJob = { ...job, attempts: 0, nextAttemptAt: 0, error: null };
  writer.put('jobs', restartedJob);
  setRecordStatus(writer, restartedJob, 'queued');
}

export function retryFailedJobs(account: AccountContext, target?: SheetTarget): Promise<void> {
  return account.database.write((writer) => {
    for (const job of writer.list('jobs')) {
      if (job.nextAttemptAt === null && (!target || job.target === target)) restartJob(writer, job);
    }
  });
}

/** Makes the jobs that wait for a retry due now. */
export function skipBackoff(account: AccountContext): Promise<void> {
  return account.database.write((writer) => {
    for (const job of writer.list('jobs')) {
      if (job.nextAttemptAt) writer.put('jobs', { ...job, nextAttemptAt: 0 });
    }
  });
}

/** Ends a pause whose cause the user may have removed. A quota wait has to run out. */
export function skipPause({ store }: AccountContext): void {
  store.dispatch(outboxResumed(['unreachable', 'storageFull']));
}
