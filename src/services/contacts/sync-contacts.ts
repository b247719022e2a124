import { chunk, delay } from 'es-toolkit';

import { getAccountState, getSyncSettings, updateSyncSettings } from '@/data/database';
import { matchContacts, type HashedContact } from '@/domain/contacts';

import type { AccountContext } from '../context';
import { runPass } from '../run-pass';
import { saveContact } from './contact-rows';
import { planChanges } from './plan-changes';
import { readContactsTab, readPhoneContacts } from './read-contacts';

/** One commit fills one outbox batch. An interrupted pass keeps the commits that it made. */
const COMMIT_SIZE = 500;
/** The share of the progress bar that reading and hashing take. */
const READ_PROGRESS_SHARE = 0.5;
/** For the writes of another phone whose live update this one missed. */
const TAB_READ_INTERVAL_MS = 24 * 60 * 60_000;

async function shouldReadTab(
  { database, device }: AccountContext,
  phoneContacts: HashedContact[],
): Promise<boolean> {
  // A contact that is new to this phone may already have a row from another one.
  const { rowsByContact } = matchContacts(phoneContacts, database.list('contacts'));
  if (rowsByContact.size < phoneContacts.length) return true;

  const readAt = getSyncSettings(database).lastContactRowsReadAt;
  const isStale = readAt === null || Math.abs(Date.now() - readAt) >= TAB_READ_INTERVAL_MS;
  return isStale && device.connectivity.isOnline();
}

async function runContactsPass(
  account: AccountContext,
  reportProgress: (progress: number) => void,
): Promise<void> {
  const { database, device } = account;
  const isEnabled = (): boolean => getSyncSettings(database).contactsEnabled;
  if (!isEnabled() || !getAccountState(database).spreadsheet) return;
  const access = await device.permissions.getStatus('contacts');
  if (access !== 'granted' && access !== 'limited') return;

  reportProgress(0);
  const phoneContacts = await readPhoneContacts(account, (progress) =>
    reportProgress(progress * READ_PROGRESS_SHARE),
  );
  // Checked again, because access that shrank during the read makes contacts look deleted.
  const isComplete =
    access === 'granted' && (await device.permissions.getStatus('contacts')) === 'granted';

  const tab = (await shouldReadTab(account, phoneContacts)) ? await readContactsTab(account) : null;

  const commits = chunk(planChanges(account, phoneContacts, { tab, isComplete }), COMMIT_SIZE);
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
      ...(tab && { lastContactRowsReadAt: Date.now() }),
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

/** Makes the next pass read the Contacts tab. It waits for a running pass, whose read is older. */
export function markContactRowsStale(account: AccountContext): Promise<void> {
  return account
    .getMutex('contacts')
    .runExclusive(() =>
      account.database.write((writer) =>
        updateSyncSettings(writer, { lastContactRowsReadAt: null }),
      ),
    );
}
