import { ApiError, type Schemas } from '@/api';

import type { AccountContext } from './context';
import { getErrorCode } from './errors';
import { onLiveUpdate } from './live-updates';

const POLL_INTERVAL_MS = 2000;
/** The server keeps building through a dropped connection, so a few failed polls are tolerated. */
const MAX_CONSECUTIVE_POLL_FAILURES = 5;

export type ExportRequest = Schemas['CreateExportRequest'];
export type ExportInfo = Schemas['ExportInfo'];

interface ExportOptions {
  /** Receives a fraction from 0 to 1 that never decreases. */
  onProgress: (progress: number) => void;
  /** Stops waiting. The server's export expires by itself. */
  signal: AbortSignal;
}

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
  { onProgress, signal }: ExportOptions,
): Promise<ExportInfo | null> {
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
      if (signal.aborted) return null;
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

/** Resolves with the finished export, or null if `signal` aborted. Rejects with an ApiError. */
export async function buildExport(
  account: AccountContext,
  request: ExportRequest,
  options: ExportOptions,
): Promise<ExportInfo | null> {
  const info = await waitForExport(account, await account.api.createExport(request), options);
  if (info?.status === 'failed') {
    throw new ApiError(info.errorCode ?? 'internal_error', `Export ${info.id} failed`);
  }
  return info;
}
