import { Contact } from 'expo-contacts';

import { contacts } from '../contacts';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones', EMAILS: 'emails' },
  Contact: { getAllDetails: jest.fn() },
}));

it('reads all contacts in one query', async () => {
  Contact.getAllDetails.mockResolvedValue([
    {
      id: '31',
      fullName: 'Ana Silva',
      company: 'Fernhill',
      phones: [{ id: '7', label: 'mobile', number: '+1 415 555 0101' }],
      emails: [{ id: '8', label: 'work', address: 'ana@example.com' }],
    },
  ]);
  expect(await contacts.listContacts()).toEqual([
    { id: '31', name: 'Ana Silva', phones: ['+1 415 555 0101'], emails: ['ana@example.com'] },
  ]);
  expect(Contact.getAllDetails.mock.lastCall).toEqual([
    ['fullName', 'company', 'phones', 'emails'],
  ]);
});

it('names a contact after its company if it has no name', async () => {
  Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: null, company: 'Fernhill' }]);
  expect(await contacts.listContacts()).toMatchObject([{ name: 'Fernhill' }]);
});

it('drops entries without a value', async () => {
  Contact.getAllDetails.mockResolvedValue([
    { id: '1', phones: [{ id: '7', number: null }], emails: null },
  ]);
  expect(await contacts.listContacts()).toEqual([{ id: '1', name: '', phones: [], emails: [] }]);
});
