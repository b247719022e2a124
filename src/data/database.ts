import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '@/device/device';
import {
  DEFAULT_ACCOUNT_STATE,
  DEFAULT_SYNC_SETTINGS,
  type AccountState,
  type SyncSettings,
} from '@/domain/records';

import {
  applyChanges,
  type CollectionName,
  type Collections,
  type RecordChange,
  type RecordOf,
} from './collections';
import { storeChanges } from './record-storage';
import { recordsChanged } from './records-reducer';
import type { AppStore } from './store';

export interface RecordReader {
  get<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined;
  /** In no particular order. */
  list<Name extends CollectionName>(collection: Name): RecordOf<Name>[];
  getCollection<Name extends CollectionName>(collection: Name): Collections[Name];
}

/** Reads see the changes made so far through the same writer. */
export interface RecordWriter extends RecordReader {
  put<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): void;
  remove(collection: CollectionName, id: string): void;
}

/** One account's records: read from the Redux store, written to storage and then to the store. */
export interface Database extends RecordReader {
  /**
   * Runs the synchronous `change` after all earlier writes and stores its changes together.
   * Rejects with StorageError, leaving the store as it was, if the phone cannot store them.
   */
  write<Result>(change: (writer: RecordWriter) => Result): Promise<Result>;
  waitForWrites(): Promise<void>;
}

/** The account was signed out while work for it was still running. */
export class AccountClosedError extends Error {
  override name = 'AccountClosedError';
}

function createReader(getCollections: () => Collections): RecordReader {
  return {
    get: (collection, id) => getCollections()[collection].get(id),
    list: (collection) => [...getCollections()[collection].values()],
    getCollection: (collection) => getCollections()[collection],
  };
}

/** Once `signal` is aborted every call throws, because the store may hold another account. */
export function createDatabase(
  storage: KeyValueStorage,
  store: AppStore,
  accountId: string,
  signal: AbortSignal,
): Database {
  const writeMutex = new Mutex();

  function getCollections(): Collections {
    if (signal.aborted) throw new AccountClosedError('The database is closed');
    return store.getState().records;
  }

  async function runWrite<Result>(change: (writer: RecordWriter) => Result): Promise<Result> {
    let collections = getCollections();
    const changesByKey = new Map<string, RecordChange>();
    function stageChange(staged: RecordChange): void {
      collections = applyChanges(collections, [staged]);
      changesByKey.set(`${staged.collection}/${staged.id}`, staged);
    }

    const result = change({
      ...createReader(() => collections),
      put: (collection, record) => stageChange({ collection, id: record.id, record }),
      remove: (collection, id) => stageChange({ collection, id, record: null }),
    });

    const changes = [...changesByKey.values()];
    if (changes.length > 0) {
      await storeChanges(storage, accountId, changes);
      if (!signal.aborted) store.dispatch(recordsChanged(changes));
    }
    return result;
  }

  return {
    ...createReader(getCollections),
    write: (change) => writeMutex.runExclusive(() => runWrite(change)),
    waitForWrites: () => writeMutex.waitForUnlock(),
  };
}

export function getSyncSettings(reader: RecordReader): SyncSettings {
  return reader.get('syncSettings', 'syncSettings') ?? DEFAULT_SYNC_SETTINGS;
}

export function updateSyncSettings(writer: RecordWriter, changes: Partial<SyncSettings>): void {
  writer.put('syncSettings', { ...getSyncSettings(writer), ...changes });
}

export function getAccountState(reader: RecordReader): AccountState {
  return reader.get('accountState', 'accountState') ?? DEFAULT_ACCOUNT_STATE;
}

export function updateAccountState(writer: RecordWriter, changes: Partial<AccountState>): void {
  writer.put('accountState', { ...getAccountState(writer), ...changes });
}
