import { matchContacts, type HashedContact } from '@/domain/contacts';
import { REMOVED_MARKER, type ContactSnapshot } from '@/domain/records';

import type { AccountContext } from '../context';
import type { ContactRow, ContactsTab } from './read-contacts';

interface ContactChange {
  contact: ContactSnapshot;
  previous?: ContactSnapshot;
}

/** Null if `row` is this phone's snapshot and is up to date. */
function planContact(
  { device }: AccountContext,
  phoneContact: HashedContact,
  row: ContactRow | undefined,
): ContactChange | null {
  const updatedAt = new Date().toISOString();
  if (!row) {
    return {
      contact: { ...phoneContact, id: device.crypto.createUuid(), updatedAt, sheetRow: null },
    };
  }
  const previous = { ...row, phoneContactId: phoneContact.phoneContactId };
  if (row.hash !== phoneContact.hash || row.updatedAt === REMOVED_MARKER) {
    return { contact: { ...previous, ...phoneContact, updatedAt }, previous };
  }
  return row.phoneContactId === phoneContact.phoneContactId
    ? null
    : { contact: previous, previous };
}

/** Only this phone's own rows: the others can belong to another phone. */
function planRemoval(row: ContactRow): ContactChange | null {
  if (row.phoneContactId === null || row.updatedAt === REMOVED_MARKER) return null;
  return { contact: { ...row, updatedAt: REMOVED_MARKER }, previous: row };
}

/** `tab` is null if this pass did not read it. Removals need `isComplete`, a read with full access. */
export function planChanges(
  account: AccountContext,
  phoneContacts: HashedContact[],
  { tab, isComplete }: { tab: ContactsTab | null; isComplete: boolean },
): ContactChange[] {
  const rows = [...account.database.list('contacts'), ...(tab?.adoptableRows ?? [])];
  const { rowsByContact, unmatchedRows } = matchContacts(phoneContacts, rows);
  const contactChanges = phoneContacts.map((contact) => {
    const row = rowsByContact.get(contact);
    // A phone that shares the row has marked it, although this one still holds the person.
    const isMarked = row && tab?.markedIds.has(row.id);
    return planContact(account, contact, isMarked ? { ...row, updatedAt: REMOVED_MARKER } : row);
  });
  const removals = isComplete ? unmatchedRows.map(planRemoval) : [];
  return [...contactChanges, ...removals].filter((change) => change !== null);
}
