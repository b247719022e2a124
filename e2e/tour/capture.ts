import { getTile, pickSamples } from '../support/capture';
import { closeOverlay, holdRequests, type TourContext } from './tour';

export async function tourCamera(context: TourContext): Promise<void> {
  const { phone, visitState, visitMainState } = context;
  const shutter = phone.getButton('Take photo');
  await phone.setUp({ hasNotch: true, cameraSample: 'receipt-cafe.jpg' });

  await getTile(phone, 'Receipt').click();
  await visitMainState('source-sheet', 'Add a receipt');
  await phone.press(/^Take photo./);
  await visitMainState('receipt', shutter);
  await shutter.click();
  await visitMainState('crop', 'Use photo');
  await phone.press('Adjust edges');
  await phone.press('Move in');
  await visitState('crop-adjust-edges', 'Move out');
  await phone.press('Close');

  await phone.control('updateState', { cameraSample: 'card-architect.jpg' });
  await getTile(phone, 'Business card').click();
  await phone.press(/^Take photo./);
  await visitState('card', 'Fit the card in the frame');
  await phone.page.getByRole('radio', { name: 'Several' }).click();
  await shutter.click();
  await visitState('card-several', '1 photo');
  await phone.press('Done');
  await phone.press('Close');

  await getTile(phone, 'Receipt').click();
  await phone.press(/^Take photo./);
  await shutter.waitFor();
  // The stand-in camera fails when its sample does not load.
  await phone.page.route(/receipt-bakery/, (route) => route.abort());
  await phone.control('updateState', { cameraSample: 'receipt-bakery.jpg' });
  await visitState('failed', 'The camera didn’t start');
  await phone.control('setPermission', 'camera', 'blocked');
  await visitState('permission-denied', 'The camera is off for Sliprow');
  await phone.press('Close');
  await phone.control('setPermission', 'photos', 'blocked');
  await getTile(phone, 'Receipt').click();
  await visitState('source-sheet-denied', 'Allow in system settings');
  await closeOverlay(phone);
}

export async function tourBatch(context: TourContext): Promise<void> {
  const { phone, google, visitState, visitMainState } = context;
  await phone.setUp({ hasNotch: true });
  await google.setExtractionMode('error');

  await pickSamples(phone, 'Receipt', [
    'receipt-cafe.jpg',
    'receipt-hardware-1.jpg',
    'receipt-bakery.jpg',
  ]);
  await visitState('grouping-sheet', 'Separate receipts');
  await phone.press(/^Separate receipts/);
  await visitState('stack-failed', '3 couldn’t be read');

  await google.setExtractionMode('real');
  const releaseRequests = await holdRequests(phone.page, '**/extract');
  await phone.press('Retry all');
  await phone.press('Close');
  await visitState('drafts-reading', 'Read 0 of 3');
  releaseRequests();
  await visitMainState('drafts', '2 ready to save');
  await phone.openTab('History');
  await visitState('drafts-in-history', 'Not saved yet');

  await phone.openTab('Capture');
  await phone.press('Review all');
  await visitMainState('stack', '1 of 3');
  await phone.press(/^Save all/);
  await visitState('stack-remainder', 'Check this');
}
