import { isEqual, pick, pickBy } from 'es-toolkit';

import { getSyncSettings, type RecordReader, type RecordWriter } from '@/data/database';
import { DEFAULT_CATEGORY } from '@/domain/account-book';
import { getJobId } from '@/domain/records';

import { getTransactionRow } from '../account-book';
import { getCaptureTarget, getRowValues, type CaptureTarget } from '../captures/capture-row';
import { enqueueCells } from '../outbox/enqueue';
import { enqueueStoredRecord } from '../spreadsheet/refill';
import type { TabContent } from './read-rows';

type RefreshedTarget = CaptureTarget | 'Transactions';

/** The field of the ImageLink column, whose value travels as `mediaKeys`. */
const IMAGE_LINK_FIELD = 'imageLink';

/** Null unless the phone holds the record of that row. */
function getStoredValues(
  reader: RecordReader,
  target: RefreshedTarget,
  id: string,
): Record<string, unknown> | null {
  if (target === 'Transactions') {
    const entries = reader.getCollection('bookEntries');
    return entries.get(id)?.hasRow ? getTransactionRow(entries, id) : null;
  }
  const capture = reader.get('captures', id);
  return capture && getCaptureTarget(capture) === target ? getRowValues(capture) : null;
}

function getStoredMediaKeys(reader: RecordReader, id: string): string[] {
  return reader.get('captures', id)?.images.flatMap(({ mediaKey }) => mediaKey ?? []) ?? [];
}

/** Whether an empty cell reads as `value`. */
function isDefaultValue(value: unknown, field: string): boolean {
  if (field === 'category') return value === DEFAULT_CATEGORY;
  return !value || isEqual(value, []);
}

/** Returns `content` with the phone's values in the cells that were lost with a deleted column. */
export function fillMissingCells<Target extends RefreshedTarget>(
  reader: RecordReader,
  target: Target,
  content: TabContent<Target>,
): TabContent<Target> {
  const fieldsById = new Map(content.incompleteRows.map(({ id, fields }) => [id, fields]));
  const records = content.records.map((row) => {
    const fields = fieldsById.get(row.id);
    if (!fields) return row;
    const storedValues = getStoredValues(reader, target, row.id) ?? {};
    const isLinkMissing = fields.includes(IMAGE_LINK_FIELD);
    return {
      ...row,
      values: { ...row.values, ...pick(storedValues, fields) },
      mediaKeys: isLinkMissing ? getStoredMediaKeys(reader, row.id) : row.mediaKeys,
    };
  });
  return { ...content, records };
}

/**
 * Queues the phone's values for the missing cells. Call it after `content` is merged. A default is
 * not written: it may stem from the missing cell itself, while another phone holds the value.
 */
export function enqueueMissingCells<Target extends RefreshedTarget>(
  writer: RecordWriter,
  target: Target,
  content: TabContent<Target>,
): void {
  if (target === 'Transactions' && !getSyncSettings(writer).accountBookEnabled) return;
  const readableIds = new Set(content.records.map(({ id }) => id));
  for (const { id, fields } of content.incompleteRows) {
    const storedValues = getStoredValues(writer, target, id);
    if (!storedValues || writer.get('jobs', getJobId(target, id))) continue;
    const values = pickBy(pick(storedValues, fields), (value, key) => !isDefaultValue(value, key));
    const isLinkLost =
      fields.includes(IMAGE_LINK_FIELD) && getStoredMediaKeys(writer, id).length > 0;
    // Only a whole row carries the link, and it would overwrite the edits in an unreadable one.
    if (isLinkLost && readableIds.has(id)) enqueueStoredRecord(writer, target, id);
    else if (Object.keys(values).length > 0) enqueueCells(writer, target, id, values);
  }
}
