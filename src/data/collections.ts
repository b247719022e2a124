import { Map as ImmutableMap } from 'immutable';
import type * as v from 'valibot';

import {
  accountStateSchema,
  bookEntrySchema,
  captureSchema,
  contactSnapshotSchema,
  draftSchema,
  matchIndexSchema,
  mediaDeletionSchema,
  merchantRuleSchema,
  messageLogSchema,
  outboxJobSchema,
  sequenceSchema,
  syncSettingsSchema,
} from '@/domain/records';

/** The stored collections. A name is part of the storage key, so it cannot change. */
export const COLLECTION_SCHEMAS = {
  accountState: accountStateSchema,
  bookEntries: bookEntrySchema,
  captures: captureSchema,
  contacts: contactSnapshotSchema,
  drafts: draftSchema,
  jobs: outboxJobSchema,
  matchIndex: matchIndexSchema,
  mediaDeletions: mediaDeletionSchema,
  merchantRules: merchantRuleSchema,
  messages: messageLogSchema,
  sequences: sequenceSchema,
  syncSettings: syncSettingsSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type RecordOf<Name extends CollectionName> = v.InferOutput<
  (typeof COLLECTION_SCHEMAS)[Name]
>;

/** Persistent maps by id: changing one record does not copy the collection. They are unordered. */
export type Collections = { [Name in CollectionName]: ImmutableMap<string, RecordOf<Name>> };

/** `record` is null for a removal. */
export interface RecordChange {
  collection: CollectionName;
  id: string;
  record: RecordOf<CollectionName> | null;
}

export const EMPTY_COLLECTIONS = Object.fromEntries(
  Object.keys(COLLECTION_SCHEMAS).map((name) => [name, ImmutableMap()]),
) as Collections;

export function isCollectionName(name: string): name is CollectionName {
  return name in COLLECTION_SCHEMAS;
}

export function applyChanges(collections: Collections, changes: RecordChange[]): Collections {
  const result: Record<CollectionName, ImmutableMap<string, unknown>> = { ...collections };
  for (const { collection, id, record } of changes) {
    const records = result[collection];
    result[collection] = record === null ? records.delete(id) : records.set(id, record);
  }
  return result as Collections;
}
