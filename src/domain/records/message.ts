import * as v from 'valibot';

export const MESSAGE_FILTER_MODES = ['bankAlerts', 'senders', 'all'] as const;

export const messageLogSchema = v.object({
  /** SHA-256 of the sender, the timestamp and the masked body. */
  id: v.string(),
  sender: v.string(),
  body: v.string(),
  /** Epoch milliseconds. */
  receivedAt: v.number(),
  status: v.picklist(['queued', 'synced', 'failed']),
});

const messageFilterSchema = v.object({
  mode: v.picklist(MESSAGE_FILTER_MODES),
  /** Used by the `senders` mode only. */
  senders: v.array(v.string()),
});

/** What the user agreed to upload, from `startedAt` until the next period starts. */
export const consentPeriodSchema = v.object({
  /** Epoch milliseconds. */
  startedAt: v.number(),
  /** Null while message sync is off. */
  filter: v.nullable(messageFilterSchema),
  /** The highest row id in the inbox when the period started. */
  lastRowId: v.number(),
  /** Timestamps of messages that were already in the inbox then, though dated later. */
  futureTimestamps: v.array(v.number()),
});

export type MessageLog = v.InferOutput<typeof messageLogSchema>;
export type MessageFilter = v.InferOutput<typeof messageFilterSchema>;
export type ConsentPeriod = v.InferOutput<typeof consentPeriodSchema>;
