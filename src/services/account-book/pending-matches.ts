import { difference } from 'es-toolkit';

import { getSyncSettings, type RecordWriter } from '@/data/database';
import {
  areBothImported,
  areCompatible,
  type EntryPair,
  hasEqualMoney,
  isMatchMarker,
  isMerged,
  type MatchState,
  parseMatchMarkers,
} from '@/domain/account-book';
import { getJobId } from '@/domain/records';

import { enqueueCells } from '../outbox/enqueue';
import { type BookEditor, createBookEditor } from './editor';
import { linkPair, rejectPair, unlinkEntry } from './links';
import { getTransactionRow, type SheetRow } from './rows';

export interface ParsedRow extends SheetRow {
  matchState: MatchState;
}

/** Moves the markers from `sourceIds` to `matchState`, and gives a pending receipt its own type. */
export function parseRow({ id, values }: SheetRow): ParsedRow {
  const matchState = parseMatchMarkers(values.sourceIds);
  const sourceIds = values.sourceIds.filter((sourceId) => !isMatchMarker(sourceId));
  const { pending } = matchState;
  const type = pending && values.type === 'excluded' ? pending.type : values.type;
  return { id, values: { ...values, sourceIds, type }, matchState };
}

/**
 * Migrates spreadsheet format 1, in which a pending receipt's row has no marker. The queued job
 * also keeps this read from taking the row's `excluded` as the user's choice.
 */
export function markPendingRows(writer: RecordWriter, rows: readonly SheetRow[]): void {
  if (!getSyncSettings(writer).accountBookEnabled) return;
  for (const { id, values } of rows) {
    const isUnmarked =
      values.type === 'excluded' && difference(values.sourceIds, [id]).length === 0;
    if (!isUnmarked || writer.get('jobs', getJobId('Transactions', id))) continue;
    const sourceIds = getTransactionRow(writer.getCollection('bookEntries'), id)?.sourceIds ?? [];
    if (parseMatchMarkers(sourceIds).pending)
      enqueueCells(writer, 'Transactions', id, { sourceIds });
  }
}

/**
 * Replaces any other suggestion for the two, unless this phone cannot pair them. Its own editor
 * keeps them from being matched again: two phones could otherwise answer each other without end.
 */
function adoptSuggestion(writer: RecordWriter, pair: EntryPair): void {
  const { receipt, alert } = pair;
  if (receipt.link?.partnerId === alert.id || isMerged(alert)) return;
  if (!areCompatible(pair) || !hasEqualMoney(pair)) return;
  linkPair(createBookEditor(writer), receipt.id, alert.id, 'ambiguous');
}

/** Follows another phone's suggestion and rejections. Call it once every row has its entry. */
export function adoptMatchState(editor: BookEditor, { id, matchState }: ParsedRow): void {
  const { writer } = editor;
  const entry = writer.get('bookEntries', id);
  if (entry?.origin !== 'receipt' || isMerged(entry)) return;
  for (const alertId of matchState.rejectedIds) rejectPair(editor, id, alertId);

  const receipt = writer.get('bookEntries', id) ?? entry;
  const suggestedAlert =
    matchState.pending && writer.get('bookEntries', matchState.pending.alertId);
  const linkedAlert = receipt.link && writer.get('bookEntries', receipt.link.partnerId);
  if (suggestedAlert) adoptSuggestion(writer, { receipt, alert: suggestedAlert });
  // Only a marker links two imported entries, so the link ends with it.
  else if (linkedAlert && areBothImported({ receipt, alert: linkedAlert })) unlinkEntry(editor, id);
}
