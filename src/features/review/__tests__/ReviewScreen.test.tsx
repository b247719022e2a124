import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { saveReceipt } from '@/testing/capture-fixtures';
import { createDraft, createField, createReceiptExtraction } from '@/testing/draft-fixtures';
import { createAppWrapper } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { ReviewScreen } from '..';

const ROUTES = { index: () => null, history: () => null, 'review/[id]': ReviewScreen };

async function renderReview(draftChanges, prepare = async () => {}) {
  const { app, account } = await createTestApp();
  await prepare(account);
  await account.database.write((writer) => writer.put('drafts', createDraft(draftChanges)));
  await renderRouter(ROUTES, { initialUrl: '/review/draft-1', wrapper: createAppWrapper(app) });
  return account;
}

function renderExtraction(fields) {
  return renderReview({ extraction: createReceiptExtraction(fields) });
}

function press(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

async function waitForSavedData(account) {
  await waitFor(() => expect(account.database.get('captures', 'draft-1')).toBeDefined());
  return account.database.get('captures', 'draft-1').data;
}

afterEach(() => jest.useRealTimers());

test('a confident extraction flags nothing', async () => {
  await renderExtraction({});

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('18.40');
  expect(screen.queryByText('Check this')).toBeNull();
});

test('choosing an alternative replaces the value and clears its flag', async () => {
  await renderExtraction({ total: createField('18.40', 0.5, ['13.40']) });
  expect(screen.getByText('Check this')).toBeOnTheScreen();

  await press('Use 13.40');

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('13.40');
  expect(screen.queryByText('Check this')).toBeNull();
});

test('a date that was not read says so and offers today', async () => {
  await renderExtraction({ date: createField(null, 0) });
  expect(screen.getByText('Not found in the photo')).toBeOnTheScreen();

  await press('Use today');

  expect(screen.queryByText('Not found in the photo')).toBeNull();
});

test('an ambiguous date offers the other order', async () => {
  await renderExtraction({ date: createField('2026-03-04', 0.5, ['2026-04-03']) });

  await press('Use Apr 3, 2026');

  expect(screen.getByRole('button', { name: 'Date, Apr 3, 2026' })).toBeOnTheScreen();
});

test('items that do not add up give a warning and still save', async () => {
  const items = createField([{ name: 'Soup', qty: 1, amount: '14.00' }]);
  const account = await renderExtraction({ total: createField('12.00'), items });
  expect(screen.getByText('Items add up to $14.00, not $12.00')).toBeOnTheScreen();

  await press('Save');

  expect((await waitForSavedData(account)).total).toBe('12.00');
});

test('an omitted line that explains the item sum is added in one tap', async () => {
  const tip = { name: 'Tip', qty: 1, amount: '4.40' };
  await renderExtraction({
    items: createField([{ name: 'Soup', qty: 1, amount: '14.00' }], 0.95, [tip]),
  });

  await press('Add Tip $4.40');

  expect(screen.getByText('Items add up to $18.40.')).toBeOnTheScreen();
});

test('an ambiguous amount blocks the save and names the cause', async () => {
  const account = await renderExtraction({});
  await fireEvent.changeText(screen.getByLabelText('Total'), '1.234');

  await press('Save');

  expect(await screen.findByText(/could mark thousands or decimals/)).toBeOnTheScreen();
  expect(account.database.list('captures')).toEqual([]);
});

test('an extracted date in the future shows its error at once', async () => {
  await renderExtraction({ date: createField('2999-01-01') });

  expect(await screen.findByText('This date is in the future.')).toBeOnTheScreen();
});

test('an added item is saved', async () => {
  const account = await renderExtraction({});

  await press('Add item');
  await fireEvent.changeText(screen.getByLabelText('Item 1 name'), 'Lunch');
  await fireEvent.changeText(screen.getByLabelText('Item 1 amount'), '18,4');
  await press('Save');

  expect((await waitForSavedData(account)).items).toEqual([
    { name: 'Lunch', qty: 1, amount: '18.40' },
  ]);
});

test('Save is disabled behind the skeleton', async () => {
  await renderReview({ status: 'extracting', extraction: null });

  expect(screen.getByText('Extracting…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a late extraction fills only the fields that the user left alone', async () => {
  const account = await renderReview({ status: 'extracting', extraction: null });
  await press('Fill in by hand');
  await fireEvent.changeText(screen.getByLabelText('Total'), '20');

  await act(() => account.database.write((writer) => writer.put('drafts', createDraft())));

  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Juniper Lane Cafe');
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('20');
});

test('typed text is stored with the draft', async () => {
  const account = await renderExtraction({});

  await fireEvent.changeText(screen.getByLabelText('Merchant'), 'Night Market');

  await waitFor(() =>
    expect(account.database.get('drafts', 'draft-1').edits).toEqual({ merchant: 'Night Market' }),
  );
});

test('Keep both on the warning lets a repeated purchase save without a question', async () => {
  const account = await renderReview({}, (account) =>
    saveReceipt(account, 'saved', { merchant: 'Juniper Lane Cafe', date: '2026-09-04' }),
  );

  await press('Keep both');
  await press('Save');

  expect((await waitForSavedData(account)).total).toBe('18.40');
});

test('a second phone number is saved in E.164', async () => {
  const edits = { fullName: 'Maya Okafor', phones: ['+442079460018'] };
  const account = await renderReview({ kind: 'card', extraction: null, edits });

  await press('Add phone');
  await fireEvent.changeText(screen.getByLabelText('Phone 2'), '(415) 555-0134');
  await press('Save');

  expect((await waitForSavedData(account)).phones).toEqual(['+442079460018', '+14155550134']);
});
