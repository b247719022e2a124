import { expect, getSamplePath, test } from './support';
import { enterManually, getInput, getTile, pickSamples, takePhoto } from './support/capture';

async function pickTwoReceipts(phone) {
  await pickSamples(phone, 'Receipt', ['receipt-cafe.jpg', 'receipt-bakery.jpg']);
  await phone.press(/^Separate receipts/);
}

async function openCameraIn(phone, tile, mode) {
  await getTile(phone, tile).click();
  await phone.press(/^Take photo./);
  await phone.page.getByRole('radio', { name: mode }).click();
}

test.describe('many at once', () => {
  test('picked photos are reviewed as a stack', async ({ phone, google }) => {
    await phone.setUp();
    await pickTwoReceipts(phone);

    await expect(phone.getText('1 of 2')).toBeVisible();
    await phone.press('Save and next');
    await expect(phone.getText('2 of 2')).toBeVisible();
    await phone.press('Save');

    await expect
      .poll(() => google.getRecords('Receipts'))
      .toMatchObject([{ Total: 18.4 }, { Total: 7.8 }]);
  });

  test('a double tap on Save and next does not save the next one unseen', async ({ phone }) => {
    await phone.setUp();
    await pickTwoReceipts(phone);
    await expect(phone.getText('2 ready to save')).toBeVisible();

    await phone.getButton('Save and next').dblclick({ delay: 80 });

    await expect(phone.getButton('Save')).toBeEnabled();
    await expect(phone.getText('2 of 2')).toBeVisible();
  });

  test('Save all leaves the draft that needs attention', async ({ phone, google }) => {
    await phone.setUp();
    await pickSamples(phone, 'Receipt', [
      'receipt-cafe.jpg',
      'receipt-hardware-1.jpg',
      'receipt-bakery.jpg',
    ]);
    await phone.press(/^Separate receipts/);
    await expect(phone.getText('2 ready to save')).toBeVisible();
    expect(await google.getRecords('Receipts')).toEqual([]);

    await phone.press(/^Save all/);

    await expect
      .poll(() => google.getRecords('Receipts'))
      .toMatchObject([{ Total: 18.4 }, { Total: 7.8 }]);
    await expect(phone.getText('3 of 3')).toBeVisible();
  });

  test('a batch picked offline is read after a restart and a reconnect', async ({ phone }) => {
    await phone.setUp();
    await phone.control('updateState', { isAirplaneMode: true });
    await pickTwoReceipts(phone);
    await expect(phone.getText('1 of 2')).toBeVisible();

    await phone.restart();
    await expect(phone.getText('2 waiting to be read')).toBeVisible();
    await phone.control('updateState', { isAirplaneMode: false });

    await expect(phone.getText('2 ready to save')).toBeVisible();
  });

  test('a batch whose extraction failed is retried at once', async ({ phone, google }) => {
    await phone.setUp();
    await google.setExtractionMode('error');
    await pickTwoReceipts(phone);
    await expect(phone.getText('2 couldn’t be read')).toBeVisible();
    await google.setExtractionMode('real');

    await phone.press('Retry all');

    await expect(phone.getText('2 ready to save')).toBeVisible();
  });

  test('the camera stays open for several shots', async ({ phone, google }) => {
    await phone.setUp();
    await google.setExtractionMode('canned');
    await openCameraIn(phone, 'Receipt', 'Several');

    for (const expectedCounter of ['1 photo', '2 photos', '3 photos']) {
      await phone.press('Take photo');
      await expect(phone.getText(expectedCounter)).toBeVisible();
    }
    await phone.press('Done');

    await expect(phone.getText('1 of 3')).toBeVisible();
  });
});

test.describe('long and digital receipts', () => {
  test('two photos become one receipt', async ({ phone, google }) => {
    await phone.setUp();
    await pickSamples(phone, 'Receipt', ['receipt-hardware-1.jpg', 'receipt-hardware-2.jpg']);
    await phone.press(/^One long receipt/);

    await phone.press('Save');

    await expect
      .poll(() => google.getRecords('Receipts'))
      .toMatchObject([{ Merchant: expect.stringMatching(/Millbrook Hardware/i), Total: 143.2 }]);
  });

  test('a photo added on Review is read with the first', async ({ phone }) => {
    await phone.setUp({ cameraSample: 'receipt-hardware-1.jpg' });
    await takePhoto(phone);

    await phone.press('Add a photo');
    await phone.pickFiles(/^Choose from gallery/, [getSamplePath('receipt-hardware-2.jpg')]);
    await phone.press('Use photo');

    await expect(getInput(phone, 'Total')).toHaveValue('143.20');
  });

  test('both sides of a card become one card', async ({ phone }) => {
    await phone.setUp({ cameraSample: 'card-roaster-front.jpg' });
    await openCameraIn(phone, 'Business card', 'Both sides');

    await phone.press('Take photo');
    await expect(phone.getText('Now the back')).toBeVisible();
    await phone.control('updateState', { cameraSample: 'card-roaster-back.jpg' });
    await phone.press('Take photo');

    await expect(getInput(phone, 'Name')).toHaveValue('Tomas Reyes');
    await expect(getInput(phone, 'Company')).toHaveValue(/Fernhill Roasters/i);
  });

  test('a PDF from Files is read and shown', async ({ phone, page }) => {
    await phone.setUp();

    await getTile(phone, 'Receipt').click();
    await phone.pickFiles(/^Choose a file/, [getSamplePath('receipt-workspace.pdf')]);

    await expect(getInput(phone, 'Total')).toHaveValue('90.00');
    await expect(page.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
  });

  test('a PDF shared while offline is read on reconnect', async ({ phone }) => {
    await phone.setUp();
    await phone.control('updateState', { isAirplaneMode: true });
    await phone.shareFile(getSamplePath('receipt-workspace.pdf'), 'application/pdf');
    await expect(phone.getText('No preview')).toBeVisible();

    await phone.control('updateState', { isAirplaneMode: false });

    await expect(getInput(phone, 'Total')).toHaveValue('90.00');
  });

  test('a shared image can be read as a card', async ({ phone }) => {
    await phone.setUp();
    await phone.shareFile(getSamplePath('card-architect.jpg'), 'image/jpeg');

    await phone.press('Read as a business card instead');

    await expect(getInput(phone, 'Name')).toHaveValue('Maya Okafor');
  });
});

test.describe('duplicates', () => {
  async function captureSameReceiptTwice(phone) {
    await takePhoto(phone);
    await phone.press('Save');
    await phone.openTab('Capture');
    await takePhoto(phone);
    await phone.press('Save');
  }

  test('the same receipt captured twice can be kept', async ({ phone, page, google }) => {
    await phone.setUp();
    await captureSameReceiptTwice(phone);

    await page.getByRole('dialog').getByRole('button', { name: 'Keep both' }).click();

    await expect.poll(() => google.getRecords('Receipts')).toHaveLength(2);
  });

  test('the same receipt captured twice can be discarded', async ({ phone, google }) => {
    await phone.setUp();
    await captureSameReceiptTwice(phone);

    await phone.press('Discard this one');

    await expect(phone.getButton(/Synced/)).toHaveCount(1);
    expect(await google.getRecords('Receipts')).toHaveLength(1);
  });

  test('a card with a known email is pointed out while offline', async ({ phone }) => {
    await phone.setUp();
    await phone.control('updateState', { isAirplaneMode: true });
    await enterManually(phone, 'Business card');
    await getInput(phone, 'Name').fill('Maya Okafor');
    await getInput(phone, 'Email').fill('maya@example.com');
    await phone.press('Save');
    await phone.openTab('Capture');

    await enterManually(phone, 'Business card');
    await getInput(phone, 'Name').fill('M. Okafor');
    await getInput(phone, 'Email').fill('Maya@Example.com');

    await expect(phone.getText('A saved card has the same email')).toBeVisible();
  });
});

test('picked photos open in Review right after a cold start', async ({ phone }) => {
  await phone.setUp();
  await phone.restart();

  await pickTwoReceipts(phone);

  await expect(phone.getButton('Save and next')).toBeVisible();
});
