import * as v from 'valibot';

export const syncSettingsSchema = v.object({
  id: v.literal('syncSettings'),
  smsEnabled: v.boolean(),
  smsSenderFilter: v.array(v.string()),
  contactsEnabled: v.boolean(),
  accountBookEnabled: v.boolean(),
  lastSmsSyncAt: v.nullable(v.string()),
  lastContactsSyncAt: v.nullable(v.string()),
  /** Epoch milliseconds. */
  lastSmsTimestamp: v.number(),
});

export type SyncSettings = v.InferOutput<typeof syncSettingsSchema>;

export const DEFAULT_SYNC_SETTINGS: SyncSettings = {
  id: 'syncSettings',
  smsEnabled: false,
  smsSenderFilter: [],
  contactsEnabled: false,
  accountBookEnabled: true,
  lastSmsSyncAt: null,
  lastContactsSyncAt: null,
  lastSmsTimestamp: 0,
};
