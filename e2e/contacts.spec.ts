import { enableContactsSync, expect, test } from './support';

const ANA = { id: '31', name: 'Ana Silva', phones: ['+44 20 7946 0018'], emails: [] };
const BEN = { id: '32', name: 'Ben Ito', phones: ['+1 415 555 0103'], emails: ['ben@example.com'] };

test.beforeEach(async ({ phone, page }) => {
  await phone.setUp({ contacts: [ANA, BEN] });
  await enableContactsSync(phone);
  await expect(page.getByLabel('Contacts synced: 2')).toBeVisible();
});

test('Acceptance check 9: Contact edit', async ({ phone, google }) => {
  const [anaRow, benRow] = await google.getRecords('Contacts');

  await phone.control('saveContact', { ...ANA, phones: ['+44 20 7946 0999'] });
  await phone.press('Sync now');

  await expect
    .poll(() => google.getRecords('Contacts'))
    .toMatchObject([{ ContactId: anaRow.ContactId, Phones: '+44 20 7946 0999' }, benRow]);
});

test('the background task marks a deleted contact as removed', async ({ phone, google }) => {
  await phone.control('deleteContact', ANA.id);
  await phone.control('runBackgroundTask');

  expect(await google.getRecords('Contacts')).toMatchObject([
    { Name: 'Ana Silva', UpdatedAt: 'removed' },
    { Name: 'Ben Ito' },
  ]);
});

test('limited access is explained and marks no contact as removed', async ({ phone, google }) => {
  const rows = await google.getRecords('Contacts');

  await phone.control('setPermission', 'contacts', 'limited');
  await phone.control('runBackgroundTask');

  await expect(phone.getText('Only some contacts are shared with Sliprow')).toBeVisible();
  expect(await google.getRecords('Contacts')).toEqual(rows);
});

test('contacts on a new phone adopt their existing rows', async ({ secondPhone, google }) => {
  const rows = await google.getRecords('Contacts');

  await secondPhone.setUp({
    contacts: [
      { ...BEN, id: '1' },
      { ...ANA, id: '2' },
    ],
  });
  await enableContactsSync(secondPhone);

  await expect(secondPhone.page.getByLabel('Contacts synced: 2')).toBeVisible();
  expect(await google.getRecords('Contacts')).toEqual(rows);
});
