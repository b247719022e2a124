import { useEffect, useState } from 'react';

import type { BannerProps } from '@/components';
import { exportDismissed, type ExportInfo, type ExportRequest } from '@/data/export-slice';
import { selectCaptures } from '@/data/selectors';
import { playHaptic } from '@/design-system';
import { getNamedPeriod } from '@/domain/export-periods';
import type { Capture } from '@/domain/records';
import { useAsyncAction, type AsyncAction } from '@/features/app';
import { useAccount, useAppSelector, useToday } from '@/hooks';
import { runExport } from '@/services/exports';
import { getFailureMessage } from '@/strings/errors';
import { exportStrings as strings } from '@/strings/settings';

export interface ExportState {
  request: ExportRequest;
  periodError: string | undefined;
  banner: BannerProps | null;
  canCreate: boolean;
  /** From 0 to 1. Null unless an export is running. */
  progress: number | null;
  result: ExportInfo | null;
  changeRequest: (change: Partial<ExportRequest>) => void;
  create: () => void;
  share: AsyncAction;
  startOver: () => void;
}

function countUnsyncedReceipts(captures: Capture[], { from, to }: ExportRequest): number {
  return captures.filter(
    ({ kind, data, status, isRowMissing }) =>
      kind === 'receipt' &&
      (status !== 'synced' || isRowMissing) &&
      data.date >= from &&
      data.date <= to,
  ).length;
}

function getBanner(
  isOnline: boolean,
  failure: string | null,
  unsyncedCount: number,
): BannerProps | null {
  if (!isOnline) return { tone: 'neutral', icon: 'cloud-off', ...strings.offline };
  if (failure) return { tone: 'error', title: strings.failed, message: getFailureMessage(failure) };
  if (unsyncedCount === 0) return null;
  const { getTitle, message } = strings.unsynced;
  return { tone: 'warning', title: getTitle(unsyncedCount), message };
}

export function useExport(): ExportState {
  const account = useAccount();
  const today = useToday();
  const captures = useAppSelector(selectCaptures);
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const job = useAppSelector((state) => state.exportJob);
  const [request, setRequest] = useState(
    job?.request ?? { ...getNamedPeriod('thisMonth', today), businessOnly: false },
  );
  const [openedAt] = useState(() => Date.now());
  const result = job?.status === 'ready' && job.expiresAt > openedAt ? job.info : null;
  const failure = job?.status === 'failed' ? job.code : null;

  // The user has seen the outcome, so the next visit starts with the form.
  useEffect(() => () => void account.store.dispatch(exportDismissed()), [account]);

  useEffect(() => {
    if (result) playHaptic('success');
    if (failure) playHaptic('error');
  }, [result, failure]);

  const share = useAsyncAction(async () => {
    if (!result?.downloadUrl) return;
    const file = { name: result.fileName, mimeType: 'application/zip', url: result.downloadUrl };
    await account.device.sharing.shareDownload(file);
  });

  const isPeriodValid = request.from <= request.to;
  return {
    request,
    periodError: isPeriodValid ? undefined : strings.periodReversed,
    banner: getBanner(isOnline, failure, countUnsyncedReceipts(captures, request)),
    canCreate: isOnline && isPeriodValid,
    progress: job?.status === 'running' ? job.progress : null,
    result,
    changeRequest: (change) => setRequest({ ...request, ...change }),
    create: () => void runExport(account, request),
    share,
    startOver: () => account.store.dispatch(exportDismissed()),
  };
}
