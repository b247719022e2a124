import { uniq } from 'es-toolkit';
import * as v from 'valibot';

import type { KeyValueStorage } from '@/device/device';

import { COLLECTION_SCHEMAS, isCollectionName, type RecordChange } from './collections';

/**
 * Stored with every record. When a schema changes, raise it and convert the older versions in
 * `parseEntry`; a version per record keeps an interrupted upgrade readable.
 */
const SCHEMA_VERSION = 1;

/** Marks a removed record, so that one multiSet (a transaction on Android) holds a whole write. */
const TOMBSTONE = '';

const ACCOUNT_ID_PATTERN = /^sliprow\/([^/]+)\//;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(SCHEMA_VERSION), record: v.unknown() }),
);

/** The phone refused a write, usually because its storage is full. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export interface LoadedRecords {
  changes: RecordChange[];
  /** Entries that failed validation. They stay in storage for a later release to read. */
  unreadableCount: number;
}

function getKeyPrefix(accountId: string): string {
  return `sliprow/${accountId}/`;
}

async function listKeys(storage: KeyValueStorage, accountId: string): Promise<string[]> {
  const prefix = getKeyPrefix(accountId);
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The accounts that have records on this phone, signed in or not. */
export async function listStoredAccountIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return uniq(keys.flatMap((key) => ACCOUNT_ID_PATTERN.exec(key)?.[1] ?? []));
}

function parseEntry(key: string, value: string): RecordChange | null {
  const collection = key.split('/')[2] ?? '';
  const envelope = v.safeParse(envelopeSchema, value);
  if (!isCollectionName(collection) || !envelope.success) return null;
  const record = v.safeParse(COLLECTION_SCHEMAS[collection], envelope.output.record);
  return record.success ? { collection, id: record.output.id, record: record.output } : null;
}

export async function loadRecords(
  storage: KeyValueStorage,
  accountId: string,
): Promise<LoadedRecords> {
  const loaded: LoadedRecords = { changes: [], unreadableCount: 0 };
  for (const [key, value] of await storage.multiGet(await listKeys(storage, accountId))) {
    if (value === null || value === TOMBSTONE) continue;
    const change = parseEntry(key, value);
    if (change) loaded.changes.push(change);
    else loaded.unreadableCount += 1;
  }
  return loaded;
}

export async function storeChanges(
  storage: KeyValueStorage,
  accountId: string,
  changes: RecordChange[],
): Promise<void> {
  const entries = changes.map(({ collection, id, record }): [string, string] => [
    `${getKeyPrefix(accountId)}${collection}/${id}`,
    record === null ? TOMBSTONE : JSON.stringify({ version: SCHEMA_VERSION, record }),
  ]);
  try {
    await storage.multiSet(entries);
  } catch (cause) {
    throw new StorageError(`multiSet failed for ${entries.length} entries`, { cause });
  }
  const removedKeys = entries.filter(([, value]) => value === TOMBSTONE).map(([key]) => key);
  // The write is already complete, and a tombstone that stays behind is skipped on load.
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys).catch(() => undefined);
}

export async function eraseRecords(storage: KeyValueStorage, accountId: string): Promise<void> {
  const keys = await listKeys(storage, accountId);
  if (keys.length > 0) await storage.multiRemove(keys);
}
