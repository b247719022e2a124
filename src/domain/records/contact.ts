import * as v from 'valibot';

export const contactSnapshotSchema = v.object({
  /** The ContactId in the spreadsheet. */
  id: v.string(),
  name: v.string(),
  phones: v.array(v.string()),
  emails: v.array(v.string()),
  hash: v.string(),
  sheetRow: v.nullable(v.number()),
});

export type ContactSnapshot = v.InferOutput<typeof contactSnapshotSchema>;
