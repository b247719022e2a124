import { pick } from 'es-toolkit';

import type { RowValues } from '@/api';
import type { RecordWriter } from '@/data/database';
import type { ContactSnapshot } from '@/domain/records';

import { enqueueAppend, enqueueUpdate } from '../outbox/enqueue';

function toRowValues(contact: ContactSnapshot): RowValues['Contacts'] {
  return pick(contact, ['name', 'phones', 'emails', 'updatedAt']);
}

export function enqueueContact(writer: RecordWriter, contact: ContactSnapshot): void {
  enqueueAppend(writer, 'Contacts', contact.id, toRowValues(contact));
}

export function enqueueAllContacts(writer: RecordWriter): void {
  for (const contact of writer.list('contacts')) enqueueContact(writer, contact);
}

/** Stores `contact`, and queues its row if that is new or differs from `previous`. */
export function saveContact(
  writer: RecordWriter,
  contact: ContactSnapshot,
  previous: ContactSnapshot | undefined,
): void {
  writer.put('contacts', contact);
  if (!previous) {
    enqueueContact(writer, contact);
  } else if (contact.hash !== previous.hash || contact.updatedAt !== previous.updatedAt) {
    enqueueUpdate(writer, 'Contacts', contact.id, toRowValues(contact), toRowValues(previous));
  }
}
