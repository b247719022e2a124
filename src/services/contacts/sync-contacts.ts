import { chunk, delay } from 'es-toolkit';

import { getAccountState, getSyncSettings, updateSyncSettings } from '@/data/database';
import { matchContacts, type HashedContact } from '@/domain/contacts';
import { REMOVED_MARKER, type ContactSnapshot } from '@/domain/records';

import type { AccountContext } from '../context';
import { runPass } from '../run-pass';
import { saveContact } from './contact-rows';
import { readAdoptableRows, readPhoneContacts, type AdoptableRow } from './read-contacts';

/** One commit fills one outbox batch. An interrupted pass keeps the commits that it made. */
const COMMIT_SIZE = 500;
/** The share of the progress bar that reading and hashing take. */
const READ_PROGRESS_SHARE = 0.5;

type Row = ContactSnapshot | AdoptableRow;

interface ContactChange {
  contact: ContactSnapshot;
  previous?: ContactSnapshot;
}

/** Null if `row` is this phone's snapshot and is up to date. */
function planContact(
  { device }: AccountContext,
  phoneContact: HashedContact,
  row: Row | undefined,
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
function planRemoval(row: Row): ContactChange | null {
  if (row.phoneContactId === null || row.updatedAt === REMOVED_MARKER) return null;
  return { contact: { ...row, updatedAt: REMOVED_MARKER }, previous: row };
}

async function runContactsPass(
  account: AccountContext,
  reportProgress: (progress: number) => void,
): Promise<void> {
  const { database, device } = account;
  const isEnabled = (): boolean => getSyncSettings(database).contactsEnabled;
  const spreadsheetId = getAccountState(database).spreadsheet?.spreadsheetId;
  if (!isEnabled() || !spreadsheetId) return;
  const access = await device.permissions.getStatus('contacts');
  if (access !== 'granted' && access !== 'limited') return;

  reportProgress(0);
  const phoneContacts = await readPhoneContacts(account, (progress) =>
    reportProgress(progress * READ_PROGRESS_SHARE),
  );
  // Checked again, because access that shrank during the read makes contacts look deleted.
  const isComplete =
    access === 'granted' && (await device.permissions.getStatus('contacts')) === 'granted';

  const snapshots = database.list('contacts');
  let matches = matchContacts<Row>(phoneContacts, snapshots);
  const hasAdopted = getSyncSettings(database).contactsAdoptedSpreadsheetId === spreadsheetId;
  if (!hasAdopted && matches.rowsByContact.size < phoneContacts.length) {
    matches = matchContacts<Row>(phoneContacts, [
      ...snapshots,
      ...(await readAdoptableRows(account)),
    ]);
  }

  const changes = [
    ...phoneContacts.map((contact) =>
      planContact(account, contact, matches.rowsByContact.get(contact)),
    ),
    ...(isComplete ? matches.unmatchedRows.map(planRemoval) : []),
  ].filter((change) => change !== null);

  const commits = chunk(changes, COMMIT_SIZE);
  for (const [index, commit] of commits.entries()) {
    if (!isEnabled()) return;
    await database.write((writer) => {
      for (const { contact, previous } of commit) saveContact(writer, contact, previous);
    });
    reportProgress(
      READ_PROGRESS_SHARE + ((1 - READ_PROGRESS_SHARE) * (index + 1)) / commits.length,
    );
    await delay(0);
  }

  await database.write((writer) =>
    updateSyncSettings(writer, {
      lastContactsSyncAt: new Date().toISOString(),
      ...(isComplete && { contactsAdoptedSpreadsheetId: spreadsheetId }),
    }),
  );
}

/** Queues a row for each new, changed or deleted contact. Does nothing while contacts sync is off. */
export function syncContacts(account: AccountContext): Promise<void> {
  return runPass(account, 'contacts', (reportProgress) => runContactsPass(account, reportProgress));
}

export function setContactsEnabled(
  account: AccountContext,
  contactsEnabled: boolean,
): Promise<void> {
  return account.database.write((writer) => updateSyncSettings(writer, { contactsEnabled }));
}
