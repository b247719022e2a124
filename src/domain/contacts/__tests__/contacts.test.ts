import * as fc from 'fast-check';

import { getContactFingerprint, matchContacts, normalizeContact } from '..';

function createContact(phoneContactId, name, phones = [], emails = []) {
  const details = normalizeContact({ name, phones, emails });
  return { ...details, phoneContactId, hash: getContactFingerprint(details) };
}

function createRow(...args: Parameters<typeof createContact>) {
  return { ...createContact(...args), updatedAt: '2027-01-01T00:00:00.000Z' };
}

function findRows(contacts, rows) {
  const { rowsByContact } = matchContacts(contacts, rows);
  return contacts.map((contact) => rowsByContact.get(contact));
}

describe('getContactFingerprint', () => {
  it('ignores the order of numbers', () => {
    expect(createContact('1', 'Ana', ['1', '2']).hash).toBe(
      createContact('1', 'Ana', ['2', '1']).hash,
    );
  });

  it('ignores formatting and repeats', () => {
    expect(
      createContact('1', ' Ana ', ['(415) 555-0188', '4155550188'], ['A@example.com']).hash,
    ).toBe(createContact('1', 'Ana', ['415 555 0188'], ['a@example.com']).hash);
  });

  it('changes with a digit', () => {
    expect(createContact('1', 'Ana', ['111']).hash).not.toBe(
      createContact('1', 'Ana', ['112']).hash,
    );
  });
});

describe('matchContacts', () => {
  it('follows two people whose ids were swapped', () => {
    const rows = [createRow('1', 'Ana', ['111']), createRow('2', 'Ben', ['222'])];
    const contacts = [createContact('2', 'Ana', ['111']), createContact('1', 'Ben', ['222'])];
    expect(findRows(contacts, rows)).toEqual(rows);
  });

  it('follows a merged contact with a new id and one more number', () => {
    const rows = [createRow('31', 'Ana', ['111'])];
    expect(findRows([createContact('58', 'Ana', ['111', '222'])], rows)).toEqual(rows);
  });

  it('follows a renamed contact by its id', () => {
    const rows = [createRow('31', 'Ana', ['111'])];
    expect(findRows([createContact('31', 'Ana Silva', ['111'])], rows)).toEqual(rows);
  });

  it('keeps apart two people who share a number', () => {
    expect(
      findRows([createContact('2', 'Ben', ['111'])], [createRow('1', 'Ana', ['111'])]),
    ).toEqual([undefined]);
  });

  it('keeps apart two people who share a name', () => {
    expect(
      findRows([createContact('2', 'Ana', ['222'])], [createRow('1', 'Ana', ['111'])]),
    ).toEqual([undefined]);
  });

  it('does not give a removed row to a stranger with its old id', () => {
    const removedRow = { ...createRow('31', 'Ana', ['111']), updatedAt: 'removed' };
    expect(findRows([createContact('31', 'Ben', ['222'])], [removedRow])).toEqual([undefined]);
  });

  it('does not overwrite a deleted contact with a stranger who reuses the id', () => {
    const rows = [createRow('31', 'Ana', ['111'])];
    expect(findRows([createContact('31', 'Ben', ['222'])], rows)).toEqual([undefined]);
  });

  it('follows a renamed contact that has no number or email address', () => {
    const rows = [createRow('31', 'Ana')];
    expect(findRows([createContact('31', 'Ana Silva')], rows)).toEqual(rows);
  });

  it('uses every row exactly once, as a match or as unmatched', async () => {
    const contactArgs = fc.tuple(
      fc.constantFrom('1', '2', '3'),
      fc.constantFrom('Ana', 'Ben'),
      fc.subarray(['111', '222', '333']),
    );
    await fc.assert(
      fc.property(fc.array(contactArgs), fc.array(contactArgs), (contactsArgs, rowsArgs) => {
        const rows = rowsArgs.map((args) => createRow(...args));
        const contacts = contactsArgs.map((args) => createContact(...args));
        const { rowsByContact, unmatchedRows } = matchContacts(contacts, rows);
        const usedRows = [...rowsByContact.values(), ...unmatchedRows];
        expect([usedRows.length, new Set(usedRows).size]).toEqual([rows.length, rows.length]);
      }),
      { seed: 1 },
    );
  });
});
