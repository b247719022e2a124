import { writeFile } from 'node:fs/promises';

import { getSamplePath, test } from '../support';
import { enterManually, getInput, getTile, pickSamples, takePhoto } from '../support/capture';
import { closeOverlay, holdRequests, waitForToastToHide, type TourContext } from './tour';

async function tourReceiptForm(context: TourContext): Promise<void> {
  const { phone, visitState, visitMainState } = context;
  const releaseRequests = await holdRequests(phone.page, '**/extract');
  await takePhoto(phone);
  await visitState('extracting', 'Extracting…');
  releaseRequests();
  await visitMainState('receipt', getInput(phone, 'Total'));

  await phone.press('Show full screen');
  await visitState('image-viewer', phone.page.getByRole('dialog'));
  await closeOverlay(phone);
  await phone.press(/^Currency/);
  await visitState('currency-sheet', 'Euro');
  await closeOverlay(phone);
  await visitMainState('receipt-items', phone.getButton('Add item'), { scrollsToMarker: true });
  await phone.press('Discard');
  await visitState('discard-dialog', 'Discard this receipt?');
  await closeOverlay(phone);
  await phone.press('Save');
}

export async function tourReview(context: TourContext): Promise<void> {
  const { phone, google, visitState, visitMainState } = context;
  await phone.setUp({ hasNotch: true, cameraSample: 'receipt-cafe.jpg' });
  await tourReceiptForm(context);
  await visitState('saved', 'Receipt saved');
  await waitForToastToHide(phone);

  await phone.openTab('Capture');
  await pickSamples(phone, 'Receipt', ['receipt-hardware-1.jpg', 'receipt-hardware-2.jpg']);
  await phone.press(/^One long receipt/);
  await visitState('long-receipt', getInput(phone, 'Total'));
  await phone.press('Add a photo');
  await visitState('add-photo-sheet', 'The receipt, or its next part');
  await closeOverlay(phone);
  await phone.press('Remove this photo');
  await visitState('remove-photo-dialog', 'Remove this photo?');
  await closeOverlay(phone);
  await getInput(phone, 'Total').fill('148.20');
  await visitState('item-sum-warning', /You can still save/, { scrollsToMarker: true });
  await phone.press('Close');
  await visitState('leave-dialog', 'Finish this later?');
  await phone.press('Keep as draft');

  await google.setExtractionMode('canned');
  await pickSamples(phone, 'Business card', ['card-architect.jpg']);
  await phone.press('Use photo');
  await visitMainState('card', 'Check this');
  await phone.press('Close');

  await phone.press(/^Millbrook Hardware/i);
  await phone.press('Save');
  await phone.press(/^Millbrook Hardware.*Synced/i);
  await waitForToastToHide(phone);
  await visitState('long-receipt-saved', phone.getButton('View image 1 of 2'));
}

async function tourDamagedPhoto({ phone, visitState }: TourContext): Promise<void> {
  const filePath = test.info().outputPath('damaged.jpg');
  await writeFile(filePath, 'not an image');
  await getTile(phone, 'Receipt').click();
  await phone.pickFiles(/^Choose from gallery/, [filePath]);
  await visitState('conversion-failed', 'This photo couldn’t be opened');
  await phone.press('Try again');
  await visitState('file-rejected', 'This file can’t be used');
  await phone.press('Close');
}

export async function tourReviewFailures(context: TourContext): Promise<void> {
  const { phone, google, visitState } = context;
  await phone.setUp({ hasNotch: true, cameraSample: 'receipt-cafe.jpg' });

  await google.setExtractionMode('error');
  await takePhoto(phone);
  await visitState('extraction-failed', 'This couldn’t be read');
  await google.setExtractionMode('canned');
  await phone.press('Try again');
  await visitState('low-confidence', 'Check this');
  await phone.press('Save');
  await phone.openTab('Capture');
  await takePhoto(phone);
  await waitForToastToHide(phone);
  await getInput(phone, 'Total').waitFor();
  await visitState('duplicate', /already saved/);
  await phone.press('Save');
  await visitState('duplicate-dialog', 'Discard this one');
  await phone.press('Discard this one');

  await enterManually(phone, 'Business card');
  await phone.press('Save');
  await visitState('manual-card-invalid', 'Enter a name or a company.');
  await phone.press('Close');
  await enterManually(phone, 'Receipt');
  await visitState('manual-receipt', getInput(phone, 'Total'));
  await phone.press('Close');

  await tourDamagedPhoto(context);

  await phone.control('updateState', { isAirplaneMode: true });
  await getTile(phone, 'Receipt').click();
  await phone.pickFiles(/^Choose a file/, [getSamplePath('receipt-workspace.pdf')]);
  await visitState('pdf-offline', 'No preview');
  await google.setExtractionMode('real');
  await phone.control('updateState', { isAirplaneMode: false });
  await visitState('pdf', phone.getButton('Currency, GBP'));
  await phone.control('updateState', { isDiskFull: true });
  await phone.press('Save');
  await visitState('disk-full', /out of space/);
}
