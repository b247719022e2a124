import { findDuplicate } from '..';

const RECEIPT = { merchant: 'Bäckerei Linde', date: '2026-09-04', total: '7.80', currency: 'EUR' };
const CARD = { phones: ['+442079460018'], emails: ['tomas@example.com'] };

function createCapture(kind, data, changes = {}) {
  return { id: 'saved', kind, data, images: [{ hash: 'abc' }], deleteAt: null, ...changes };
}

function findReason(kind, data, capture) {
  return findDuplicate({ images: [], content: { kind, data } }, [capture])?.reason;
}

describe('findDuplicate', () => {
  const savedReceipt = createCapture('receipt', RECEIPT);
  const savedCard = createCapture('card', CARD);

  it('finds the same image before the form is valid', () => {
    const duplicate = findDuplicate({ images: [{ hash: 'abc' }], content: null }, [savedReceipt]);

    expect(duplicate).toEqual({ capture: savedReceipt, reason: 'image' });
  });

  it('does not match two images that have no hash', () => {
    const restoredReceipt = createCapture('receipt', RECEIPT, { images: [{ hash: null }] });

    expect(
      findDuplicate({ images: [{ hash: null }], content: null }, [restoredReceipt]),
    ).toBeNull();
  });

  it('matches a purchase regardless of case, accents and trailing zeros', () => {
    const data = { ...RECEIPT, merchant: 'BACKEREI  LINDE.', total: '7.8' };

    expect(findReason('receipt', data, savedReceipt)).toBe('purchase');
  });

  it.each([{ merchant: 'Linde' }, { date: '2026-09-05' }, { total: '7.81' }, { currency: 'CHF' }])(
    'does not match a purchase with %o',
    (changes) => {
      expect(findReason('receipt', { ...RECEIPT, ...changes }, savedReceipt)).toBeUndefined();
    },
  );

  it('ignores a deleted capture', () => {
    const deletedReceipt = createCapture('receipt', RECEIPT, { deleteAt: 1 });

    expect(findReason('receipt', RECEIPT, deletedReceipt)).toBeUndefined();
  });

  it('matches a card by email regardless of case', () => {
    expect(findReason('card', { phones: [], emails: ['Tomas@Example.com'] }, savedCard)).toBe(
      'email',
    );
  });

  it('matches a card by the national form of its phone', () => {
    expect(findReason('card', { phones: ['020 7946 0018'], emails: [] }, savedCard)).toBe('phone');
  });
});
