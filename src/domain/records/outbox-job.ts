import * as v from 'valibot';

export const SHEET_TARGETS = [
  'Receipts',
  'BusinessCards',
  'Messages',
  'Contacts',
  'Transactions',
] as const;

/** The pending write of one record. A record has at most one job; later writes merge into it. */
export const outboxJobSchema = v.object({
  /** See `getJobId`. */
  id: v.string(),
  /** Changes with every merge, so a response can tell whether it covers the job's current payload. */
  revision: v.number(),
  target: v.picklist(SHEET_TARGETS),
  recordId: v.string(),
  op: v.picklist(['append', 'update', 'clear']),
  /** All values for `append`, the changed ones for `update`, none for `clear`. */
  payload: v.record(v.string(), v.unknown()),
  /** An `append` for a record that has had no row before, so it has nothing to overwrite. */
  isNewRow: v.boolean(),
  /**
   * Null until a new row has been sent. From then on the row may exist and hold the user's own
   * edits, so a retry writes only these values, unless the server finds no row.
   */
  changesSinceSent: v.nullable(v.record(v.string(), v.unknown())),
  attempts: v.number(),
  /** Epoch milliseconds. Null once the job has failed and waits for a manual retry. */
  nextAttemptAt: v.nullable(v.number()),
  /** The error code of the last failed attempt. */
  error: v.nullable(v.string()),
  /** Position in the queue. */
  sequence: v.number(),
});

/** An image of a discarded draft or a deleted capture that is still stored on the server. */
export const mediaDeletionSchema = v.object({
  /** The media key. */
  id: v.string(),
});

/** A counter that orders records without depending on the clock. */
export const sequenceSchema = v.object({ id: v.string(), lastValue: v.number() });

export type SheetTarget = (typeof SHEET_TARGETS)[number];
export type OutboxJob = v.InferOutput<typeof outboxJobSchema>;

export function getJobId(target: SheetTarget, recordId: string): string {
  return `${target}:${recordId}`;
}
