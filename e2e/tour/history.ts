import { getInput } from '../support/capture';
import {
  closeOverlay,
  saveSample,
  setUpWithSamples,
  waitForToastToHide,
  type TourContext,
} from './tour';

async function tourFilters({ phone, visitState }: TourContext): Promise<void> {
  await phone.press('Month: Any month');
  await visitState('month-sheet', 'December 2026');
  await closeOverlay(phone);
  await phone.press('Status: Any status');
  await visitState('status-sheet', 'Failed');
  await closeOverlay(phone);
  await phone.page.getByRole('searchbox').fill('north');
  await visitState('search', /^\d of 9 captures/);
  await phone.page.getByRole('searchbox').fill('taxi');
  await visitState('no-matches', 'Nothing matches');
  await phone.press('Clear filters');
}

export async function tourHistory(context: TourContext): Promise<void> {
  const { phone, visitState, visitMainState } = context;
  await setUpWithSamples(context);
  await saveSample(phone, 'card-architect.jpg', 'Maya Okafor');
  await saveSample(phone, 'receipt-cafe.jpg', 'Juniper Lane Cafe');
  await waitForToastToHide(phone);
  await visitMainState('list', '9 captures');
  await tourFilters(context);

  await phone.press(/^Maya Okafor/);
  await visitMainState('card-detail', 'Call');
  await phone.press('Back');
  await phone.press(/^Northside Fuel/);
  await visitState('detail-without-image', 'Open in spreadsheet');
  await phone.press('Back');

  await phone.press(/^Juniper Lane Cafe/i);
  await visitMainState('receipt-detail', phone.getButton('View image'));
  await visitState('receipt-detail-end', phone.getText('Saved'), { scrollsToMarker: true });
  await phone.press(/^Edit/);
  await visitState('edit', 'Edit receipt');
  await getInput(phone, 'Merchant').fill('Juniper Lane');
  await phone.press('Close');
  await visitState('edit-leave-dialog', 'Discard your changes?');
  await phone.press('Discard changes');
  await phone.press('Delete');
  await visitState('deleted', 'Undo');

  await phone.restart('/captures/unknown');
  await visitState('detail-missing', 'This capture is gone');
}
