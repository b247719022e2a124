import * as v from 'valibot';

/** The text in the UpdatedAt column of a contact that was deleted from the phone. */
export const REMOVED_MARKER = 'removed';

/** A row of the Contacts tab that belongs to this phone. */
export const contactSnapshotSchema = v.object({
  /** The ContactId in the spreadsheet. Random, because phone ids collide and change. */
  id: v.string(),
  /** The id in this phone's address book when the contact was last seen. */
  phoneContactId: v.string(),
  name: v.string(),
  phones: v.array(v.string()),
  emails: v.array(v.string()),
  /** SHA-256 of `getContactFingerprint`. */
  hash: v.string(),
  /** An ISO datetime, or REMOVED_MARKER. */
  updatedAt: v.string(),
  sheetRow: v.nullable(v.number()),
});

export type ContactSnapshot = v.InferOutput<typeof contactSnapshotSchema>;
