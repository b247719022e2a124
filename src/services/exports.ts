import { AccountClosedError } from '@/data/database';
import {
  exportChanged,
  type ExportInfo,
  type ExportJob,
  type ExportRequest,
} from '@/data/export-slice';

import type { AccountContext } from './context';
import { getErrorCode, reportUnexpectedError } from './errors';
import { onLiveUpdate } from './live-updates';

/** The server deletes the file after this. */
const EXPORT_LIFETIME_MS = 24 * 60 * 60_000;
const POLL_INTERVAL_MS = 2000;
/** The server keeps building through a dropped connection, so a few failed polls are tolerated. */
const MAX_CONSECUTIVE_POLL_FAILURES = 5;

function isFinished(status: string): boolean {
  return status === 'ready' || status === 'failed';
}

function isConnectionFailure(error: unknown): boolean {
  return ['unreachable', 'timeout'].includes(getErrorCode(error));
}

/** Progress arrives over the socket. Polling gets the result, and covers for a missing socket. */
async function waitForExport(
  account: AccountContext,
  createdExport: ExportInfo,
  onProgress: (progress: number) => void,
): Promise<ExportInfo> {
  let info = createdExport;
  let highestProgress = 0;
  let failureCount = 0;
  let endDelay: (() => void) | undefined;

  function reportProgress(progress: number): void {
    highestProgress = Math.max(highestProgress, progress);
    onProgress(highestProgress);
  }

  const unsubscribe = onLiveUpdate(account, (update) => {
    if (update.type !== 'export_progress' || update.exportId !== createdExport.id) return;
    reportProgress(update.progress);
    if (isFinished(update.status)) endDelay?.();
  });

  try {
    while (!isFinished(info.status)) {
      await new Promise<void>((resolve) => {
        endDelay = resolve;
        setTimeout(resolve, POLL_INTERVAL_MS);
      });
      if (account.signal.aborted) throw new AccountClosedError();
      try {
        info = await account.api.getExport(info.id);
        failureCount = 0;
        reportProgress(info.progress);
      } catch (error) {
        failureCount += 1;
        if (!isConnectionFailure(error) || failureCount >= MAX_CONSECUTIVE_POLL_FAILURES)
          throw error;
      }
    }
    return info;
  } finally {
    unsubscribe();
  }
}

/**
 * Builds an export and publishes its progress and its outcome in the store, so that it goes on
 * without a screen. Does nothing while another one runs.
 */
export async function runExport(account: AccountContext, request: ExportRequest): Promise<void> {
  const { api, device, signal, store } = account;
  if (store.getState().exportJob?.status === 'running') return;

  function publishJob(job: ExportJob): void {
    if (!signal.aborted) store.dispatch(exportChanged(job));
  }

  function publishProgress(progress: number): void {
    publishJob({ request, status: 'running', progress });
  }

  const expiresAt = Date.now() + EXPORT_LIFETIME_MS;
  publishProgress(0);
  try {
    const info = await waitForExport(account, await api.createExport(request), publishProgress);
    publishJob(
      info.status === 'failed'
        ? { request, status: 'failed', code: info.errorCode ?? 'internal_error' }
        : { request, status: 'ready', info, expiresAt },
    );
  } catch (error) {
    reportUnexpectedError(device, error);
    publishJob({ request, status: 'failed', code: getErrorCode(error) });
  }
}
