import { useEffect, useRef, useState } from 'react';

import type { BannerProps } from '@/components';
import { selectCaptures } from '@/data/selectors';
import { playHaptic } from '@/design-system';
import { getNamedPeriod } from '@/domain/export-periods';
import type { Capture } from '@/domain/records';
import { useAsyncAction, type AsyncAction } from '@/features/app';
import { useAccount, useAppSelector, useToday } from '@/hooks';
import type { FailureCode } from '@/services/errors';
import { buildExport, type ExportInfo, type ExportRequest } from '@/services/exports';
import { getFailureMessage } from '@/strings/errors';
import { exportStrings as strings } from '@/strings/settings';

export interface ExportState {
  request: ExportRequest;
  periodError: string | undefined;
  banner: BannerProps | null;
  canCreate: boolean;
  progress: number;
  result: ExportInfo | null;
  changeRequest: (change: Partial<ExportRequest>) => void;
  create: AsyncAction;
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
  failure: FailureCode | null,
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
  const [request, setRequest] = useState({
    ...getNamedPeriod('thisMonth', today),
    businessOnly: false,
  });
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<ExportInfo | null>(null);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const create = useAsyncAction(async () => {
    setFailure(null);
    setProgress(0);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const info = await buildExport(account, request, { onProgress: setProgress, signal });
    if (info) playHaptic('success');
    setResult(info);
  }, setFailure);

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
    progress,
    result,
    changeRequest: (change) => setRequest({ ...request, ...change }),
    create,
    share,
    startOver: () => setResult(null),
  };
}
