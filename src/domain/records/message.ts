import * as v from 'valibot';

export const messageLogSchema = v.object({
  /** SHA-256 of the sender, the timestamp and the masked body. */
  id: v.string(),
  sender: v.string(),
  body: v.string(),
  /** Epoch milliseconds. */
  receivedAt: v.number(),
  status: v.picklist(['queued', 'synced', 'failed']),
});

export type MessageLog = v.InferOutput<typeof messageLogSchema>;
