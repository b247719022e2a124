import * as v from 'valibot';

import { consentPeriodSchema } from './message';

export const syncSettingsSchema = v.object({
  id: v.literal('syncSettings'),
  /** Oldest first. The last one says whether message sync is on, and with which filter. */
  smsConsentPeriods: v.array(consentPeriodSchema),
  /** Epoch milliseconds up to which the inbox has been read. */
  lastSmsTimestamp: v.number(),
  /** The highest inbox row id that has been read. */
  lastSmsRowId: v.number(),
  /** Epoch milliseconds of the newest message that was synced and then removed from the phone. */
  lastExpiredSmsTimestamp: v.number(),
  lastSmsSyncAt: v.nullable(v.string()),
  /** Epoch milliseconds of the last background pass, or of turning message sync on. */
  lastSmsBackgroundRunAt: v.number(),
  /** Messages queued so far, including those still in the outbox. */
  smsQueuedCount: v.number(),
  /** The time span, in epoch milliseconds, whose past bank alerts have been imported. */
  smsImportedRange: v.nullable(v.object({ since: v.number(), until: v.number() })),
  contactsEnabled: v.boolean(),
  lastContactsSyncAt: v.nullable(v.string()),
  /** Epoch milliseconds of the last read of the Contacts tab. Null if that read is stale. */
  lastContactRowsReadAt: v.nullable(v.number()),
  accountBookEnabled: v.boolean(),
});

export type SyncSettings = v.InferOutput<typeof syncSettingsSchema>;

export const DEFAULT_SYNC_SETTINGS: SyncSettings = {
  id: 'syncSettings',
  smsConsentPeriods: [],
  lastSmsTimestamp: 0,
  lastSmsRowId: 0,
  lastExpiredSmsTimestamp: 0,
  lastSmsSyncAt: null,
  lastSmsBackgroundRunAt: 0,
  smsQueuedCount: 0,
  smsImportedRange: null,
  contactsEnabled: false,
  lastContactsSyncAt: null,
  lastContactRowsReadAt: null,
  accountBookEnabled: true,
};
