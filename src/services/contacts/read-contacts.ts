import { chunk, delay } from 'es-toolkit';

import {
  getContactFingerprint,
  normalizeContact,
  type ContactDetails,
  type HashedContact,
} from '@/domain/contacts';
import { REMOVED_MARKER, type ContactSnapshot } from '@/domain/records';

import type { AccountContext } from '../context';
import { readAllRows } from '../refresh/read-rows';

const HASH_CHUNK_SIZE = 250;

/** A row that is in the spreadsheet but has no snapshot on this phone. */
type AdoptableRow = Omit<ContactSnapshot, 'phoneContactId'> & { phoneContactId: null };

export type ContactRow = ContactSnapshot | AdoptableRow;

export interface ContactsTab {
  /** The rows that an earlier installation or another phone wrote. */
  adoptableRows: AdoptableRow[];
  /** The ids of the rows that say "removed". */
  markedIds: Set<string>;
}

/** Normalizes and hashes in chunks, and lets the UI render between them. */
async function hashContacts<Contact extends ContactDetails>(
  { device }: AccountContext,
  contacts: Contact[],
  reportProgress?: (progress: number) => void,
): Promise<(Contact & { hash: string })[]> {
  const hashedContacts: (Contact & { hash: string })[] = [];
  for (const contactChunk of chunk(contacts, HASH_CHUNK_SIZE)) {
    if (hashedContacts.length > 0) await delay(0);
    const hashing = contactChunk.map(async (contact) => {
      const details = normalizeContact(contact);
      const hash = await device.crypto.hashText(getContactFingerprint(details), 'hex');
      return { ...contact, ...details, hash };
    });
    hashedContacts.push(...(await Promise.all(hashing)));
    reportProgress?.(hashedContacts.length / contacts.length);
  }
  return hashedContacts;
}

/** The phone's contacts, without those that have no name, number or email address. */
export async function readPhoneContacts(
  account: AccountContext,
  reportProgress: (progress: number) => void,
): Promise<HashedContact[]> {
  const phoneContacts = await account.device.contacts.listContacts();
  const contacts = await hashContacts(
    account,
    phoneContacts.map(({ id, ...details }) => ({ ...details, phoneContactId: id })),
    reportProgress,
  );
  return contacts.filter(({ name, phones, emails }) => name || phones.length || emails.length);
}

export async function readContactsTab(account: AccountContext): Promise<ContactsTab> {
  const { records } = await readAllRows(account, 'Contacts');
  const markedRecords = records.filter(({ values }) => values.updatedAt === REMOVED_MARKER);
  return {
    markedIds: new Set(markedRecords.map(({ id }) => id)),
    adoptableRows: await hashContacts(
      account,
      records
        .filter(({ id }) => !account.database.get('contacts', id))
        .map(({ id, row, values }) => ({ ...values, id, sheetRow: row, phoneContactId: null })),
    ),
  };
}
