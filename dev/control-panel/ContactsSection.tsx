import { useState, type ReactElement } from 'react';

import type { PhoneContact } from '@/device/device';

import { Section, TextInput, usePhoneState, type SectionProps } from './fields';

const SAMPLE_CONTACTS: PhoneContact[] = [
  { id: '1', name: 'Ana Silva', phones: ['+1 415 555 0101'], emails: ['ana@example.com'] },
  { id: '2', name: 'Ben Ito', phones: ['+44 20 7946 0018', '+1 415 555 0102'], emails: [] },
  { id: '3', name: 'Zoë Lindqvist', phones: [], emails: ['zoe@example.com'] },
];

function createContact(): PhoneContact {
  return { id: crypto.randomUUID(), name: '', phones: [], emails: [] };
}

export function ContactsSection({ getControls }: SectionProps): ReactElement {
  const { contacts } = usePhoneState();
  const [contact, setContact] = useState(createContact);

  function saveContact(): void {
    getControls().saveContact(contact);
    setContact(createContact());
  }

  return (
    <Section title="Contacts">
      <TextInput
        label="Name"
        value={contact.name}
        onChange={(name) => setContact({ ...contact, name })}
      />
      <TextInput
        label="Phones"
        value={contact.phones.join(',')}
        onChange={(text) => setContact({ ...contact, phones: text.split(',') })}
      />
      <TextInput
        label="Emails"
        value={contact.emails.join(',')}
        onChange={(text) => setContact({ ...contact, emails: text.split(',') })}
      />
      <button disabled={!contact.name} onClick={saveContact}>
        Save the contact
      </button>
      {contacts.length === 0 && (
        <button onClick={() => SAMPLE_CONTACTS.forEach(getControls().saveContact)}>
          Add sample contacts
        </button>
      )}
      <ul>
        {contacts.map((savedContact) => (
          <li key={savedContact.id}>
            <span>{savedContact.name}</span>
            <button onClick={() => setContact(savedContact)}>Edit</button>
            <button onClick={() => getControls().deleteContact(savedContact.id)}>Delete</button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
