import { REMOVED_MARKER } from '@/domain/records';

import { getAddressKeys, type ContactDetails } from './details';

export interface HashedContact extends ContactDetails {
  phoneContactId: string;
  hash: string;
}

/** A row of the spreadsheet. `phoneContactId` is null for a row that this phone has not adopted. */
interface KnownContact extends ContactDetails {
  phoneContactId: string | null;
  hash: string;
  updatedAt: string;
}

type Matchable = HashedContact | KnownContact;

function getIdKeys(contact: Matchable): string[] {
  // The id of a deleted contact can belong to someone else after a restore.
  const isRemoved = 'updatedAt' in contact && contact.updatedAt === REMOVED_MARKER;
  return contact.phoneContactId === null || isRemoved ? [] : [contact.phoneContactId];
}

/** An id alone is not enough: after a restore it can belong to another person. */
function getRenameKeys(contact: Matchable): string[] {
  const addressKeys = getAddressKeys(contact);
  return getIdKeys(contact).flatMap((id) =>
    addressKeys.length === 0 ? [id] : addressKeys.map((key) => `${id} ${key}`),
  );
}

/** Two contacts match under a rule if they share a key. The strongest rule is first. */
const MATCH_RULES: ((contact: Matchable) => string[])[] = [
  (contact) => getIdKeys(contact).map((id) => `${id} ${contact.hash}`),
  (contact) => [contact.hash],
  (contact) => getIdKeys(contact).map((id) => `${id} ${contact.name}`),
  (contact) => getAddressKeys(contact).map((key) => `${key} ${contact.name.toLowerCase()}`),
  getRenameKeys,
];

/** Each list is reversed, so that `pop` returns the rows in their original order. */
function indexRows<Row>(rows: Set<Row>, getKeys: (row: Row) => string[]): Map<string, Row[]> {
  const rowsByKey = new Map<string, Row[]>();
  for (const row of [...rows].reverse()) {
    for (const key of getKeys(row)) {
      const keyRows = rowsByKey.get(key) ?? [];
      keyRows.push(row);
      rowsByKey.set(key, keyRows);
    }
  }
  return rowsByKey;
}

/** Removes from `unmatchedRows` and returns the first of its rows that is in one of `rowLists`. */
function takeRow<Row>(rowLists: Row[][], unmatchedRows: Set<Row>): Row | undefined {
  for (const rows of rowLists) {
    for (let row = rows.pop(); row; row = rows.pop()) {
      if (unmatchedRows.delete(row)) return row;
    }
  }
  return undefined;
}

/** Pairs each contact with at most one row, in linear time. Earlier `rows` win ties. */
export function matchContacts<Row extends KnownContact>(
  contacts: HashedContact[],
  rows: Row[],
): { rowsByContact: Map<HashedContact, Row>; unmatchedRows: Row[] } {
  const rowsByContact = new Map<HashedContact, Row>();
  const unmatchedRows = new Set(rows);
  for (const getKeys of MATCH_RULES) {
    const rowsByKey = indexRows(unmatchedRows, getKeys);
    for (const contact of contacts.filter((candidate) => !rowsByContact.has(candidate))) {
      const rowLists = getKeys(contact).map((key) => rowsByKey.get(key) ?? []);
      const row = takeRow(rowLists, unmatchedRows);
      if (row) rowsByContact.set(contact, row);
    }
  }
  return { rowsByContact, unmatchedRows: [...unmatchedRows] };
}
