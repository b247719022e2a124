import {
  createDraft,
  createField,
  createReceiptExtraction,
  FORM_CONTEXT,
} from '@/testing/draft-fixtures';

import { assessDraft, getReceiptValues, listFlaggedFields } from '..';

describe('getReceiptValues', () => {
  it('prefers what the user typed to the extraction', () => {
    const values = getReceiptValues(createDraft({ edits: { total: '20' } }), FORM_CONTEXT);

    expect(values).toMatchObject({ merchant: 'Juniper Lane Cafe', total: '20' });
  });

  it('keeps a field that the user cleared empty', () => {
    expect(getReceiptValues(createDraft({ edits: { merchant: '' } }), FORM_CONTEXT).merchant).toBe(
      '',
    );
  });

  it('dates a manual entry today', () => {
    const draft = createDraft({ images: [], extraction: null });

    expect(getReceiptValues(draft, FORM_CONTEXT).date).toBe(FORM_CONTEXT.today);
  });

  it('leaves the date of an unread photo empty', () => {
    expect(getReceiptValues(createDraft({ extraction: null }), FORM_CONTEXT).date).toBe('');
  });
});

describe('listFlaggedFields', () => {
  it.each([
    [0.59, ['total']],
    [0.6, []],
  ])('at confidence %d flags %j', (confidence, expectedFields) => {
    const extraction = createReceiptExtraction({ total: createField('18.40', confidence) });

    expect(listFlaggedFields(extraction, {})).toEqual(expectedFields);
  });

  it('flags a missing date but not a missing tax', () => {
    const extraction = createReceiptExtraction({
      date: createField(null, 0),
      tax: createField(null, 0),
    });

    expect(listFlaggedFields(extraction, {})).toEqual(['date']);
  });

  it('does not flag a field that the user changed', () => {
    const extraction = createReceiptExtraction({ total: createField('18.40', 0.2) });

    expect(listFlaggedFields(extraction, { total: '18.90' })).toEqual([]);
  });
});

describe('assessDraft', () => {
  it('gives the content of a draft with nothing flagged', () => {
    expect(assessDraft(createDraft(), [], FORM_CONTEXT)).toMatchObject({
      state: 'ready',
      content: { data: { total: '18.40' } },
    });
  });

  it.each([
    ['an unsure field', { merchant: createField('Junip', 0.3) }],
    ['a future date', { date: createField('2031-01-01') }],
  ])('flags a draft with %s', (_name, fields) => {
    const draft = createDraft({ extraction: createReceiptExtraction(fields) });

    expect(assessDraft(draft, [], FORM_CONTEXT).state).toBe('flagged');
  });

  it('does not hold back a draft whose items do not add up', () => {
    const items = createField([{ name: 'Tea', qty: 1, amount: '2.00' }]);
    const draft = createDraft({ extraction: createReceiptExtraction({ items }) });

    expect(assessDraft(draft, [], FORM_CONTEXT).state).toBe('ready');
  });

  it('holds back a draft whose image is already saved', () => {
    const draft = createDraft();
    const capture = { kind: 'receipt', images: draft.images, deleteAt: null };

    expect(assessDraft(draft, [capture], FORM_CONTEXT).state).toBe('duplicate');
  });
});
