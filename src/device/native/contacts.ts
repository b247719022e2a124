import { Contact, ContactField } from 'expo-contacts';

import type { Contacts } from '../device';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

export const contacts: Contacts = {
  async listContacts() {
    // One query, because paging by offset skips a contact when another is edited in between.
    const details = await Contact.getAllDetails(FIELDS);
    return details.map(({ id, fullName, company, phones, emails }) => ({
      id,
      name: fullName || company || '',
      phones: (phones ?? []).flatMap(({ number }) => number || []),
      emails: (emails ?? []).flatMap(({ address }) => address || []),
    }));
  },
};
