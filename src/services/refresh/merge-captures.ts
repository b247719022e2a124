import { isEqual } from 'es-toolkit';

import type { SheetRow } from '@/api';
import type { RecordWriter } from '@/data/database';
import { getJobId, type Capture, type CaptureImage, type CaptureKind } from '@/domain/records';

import { getCaptureTarget, type CaptureTarget } from '../captures/capture-row';
import type { TabContent } from './read-rows';

function createRemoteImage(mediaKey: string): CaptureImage {
  return { fileName: null, mediaKey, mimeType: 'image/jpeg', hash: null };
}

function mergeRow(kind: CaptureKind, row: SheetRow<CaptureTarget>, stored?: Capture): Capture {
  const { savedAt, ...data } = row.values;
  const createdAt = stored?.createdAt ?? new Date(savedAt).toISOString();
  // The phone's own files stay, whatever the user did to the ImageLink cell.
  const hasLocalFiles = stored?.images.some(({ fileName }) => fileName !== null);
  return {
    id: row.id,
    kind,
    data,
    images: stored && hasLocalFiles ? stored.images : row.mediaKeys.map(createRemoteImage),
    status: 'synced',
    error: null,
    sheetRow: row.row,
    isRowMissing: false,
    deleteAt: stored?.deleteAt ?? null,
    createdAt,
    updatedAt: stored?.updatedAt ?? createdAt,
  } as Capture;
}

/**
 * Gives each capture with no pending job its row's values, adds the rows that the phone lacks, and
 * marks captures whose row is gone. Returns the captures that are new or whose values changed.
 */
export function mergeCaptureRows(
  writer: RecordWriter,
  kind: CaptureKind,
  { records, unreadableIds }: TabContent<CaptureTarget>,
): Capture[] {
  const target = getCaptureTarget({ kind });
  const foundIds = new Set(unreadableIds);
  const changedCaptures: Capture[] = [];

  for (const row of records) {
    // If the user copied a row, writes go to the first one, so that one is read too.
    if (foundIds.has(row.id)) continue;
    foundIds.add(row.id);
    const stored = writer.get('captures', row.id);
    if (writer.get('jobs', getJobId(target, row.id)) || (stored && stored.kind !== kind)) continue;
    const capture = mergeRow(kind, row, stored);
    if (!isEqual(capture, stored)) writer.put('captures', capture);
    if (!isEqual(capture.data, stored?.data)) changedCaptures.push(capture);
  }

  for (const capture of writer.list('captures')) {
    if (capture.kind !== kind || capture.status !== 'synced') continue;
    const isRowMissing = !foundIds.has(capture.id);
    if (isRowMissing !== capture.isRowMissing) writer.put('captures', { ...capture, isRowMissing });
  }
  return changedCaptures;
}
