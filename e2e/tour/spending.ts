import {
  closeOverlay,
  importSampleAlerts,
  saveSample,
  setUpWithSamples,
  type TourContext,
} from './tour';

async function tourTransaction({ phone, visitState, visitMainState }: TourContext): Promise<void> {
  await phone.press(/^Northside Fuel/);
  await visitMainState('transaction', 'Split into two purchases');
  for (const [field, name] of [
    ['Category', 'category-sheet'],
    ['Type', 'type-sheet'],
    ['Note', 'note-sheet'],
  ] as const) {
    await phone.press(new RegExp(`^${field}`));
    await visitState(name, phone.page.getByRole('dialog'));
    await closeOverlay(phone);
  }
  await phone.press('Back');
}

export async function tourSpending(context: TourContext): Promise<void> {
  const { phone, visitState, visitMainState } = context;
  await setUpWithSamples(context);
  await saveSample(phone, 'receipt-cafe.jpg', 'Juniper Lane Cafe');
  await importSampleAlerts(phone);
  await phone.openTab('Capture');
  await visitMainState('capture-tab', 'Spent in January');

  await phone.press(/^Spent in/);
  await visitMainState('month', 'By category');
  await phone.press(/choose another month$/);
  await visitState('month-sheet', 'Choose a month');
  await closeOverlay(phone);
  await phone.press(/^1 receipt to match/);
  await visitState('suggested-match', 'Is this the same purchase?');
  await phone.press('Back');
  await visitState('categories', phone.getText('Transactions'), { scrollsToMarker: true });
  await visitMainState('transactions', phone.getButton(/^Northside Fuel/), {
    scrollsToMarker: true,
  });
  await tourTransaction(context);

  await phone.page.clock.setSystemTime('2027-02-01T09:00:00Z');
  await phone.restart();
  await visitState('capture-tab-new-month', /latest spending/);
  await phone.press(/^Spent in/);
  await visitState('empty-month', 'Nothing in February');

  await phone.restart('/transactions/unknown');
  await visitState('transaction-missing', 'This transaction is gone');
}
