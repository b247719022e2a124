import { readFile, writeFile } from 'node:fs/promises';

import { expect, getSamplePath, test } from './support';
import { enterManually, getInput, getTile, pickSamples, takePhoto } from './support/capture';

/** A JPEG APP1 segment with one tag: EXIF orientation 6, a quarter turn clockwise. */
const ORIENTATION_6_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

function getImageSize(page, name) {
  // While the converted image replaces the original, both are in the page.
  return page
    .getByRole('img', { name, exact: true })
    .last()
    .evaluate(async (image) => {
      await image.decode();
      return { width: image.naturalWidth, height: image.naturalHeight };
    });
}

test('Acceptance check 1: Receipt capture', async ({ phone, google }) => {
  await phone.setUp({ cameraSample: 'receipt-cafe.jpg' });

  await takePhoto(phone);
  await expect(getInput(phone, 'Total')).toHaveValue('18.40');
  await phone.press('Save');

  await expect(phone.getButton(/Juniper Lane Cafe.*Synced/)).toBeVisible();
  expect(await google.getRecords('Receipts')).toMatchObject([{ Total: 18.4, Currency: 'USD' }]);
});

test('Acceptance check 2: Gallery denied', async ({ phone }) => {
  await phone.setUp();
  await phone.control('setPermission', 'photos', 'blocked');

  await getTile(phone, 'Receipt').click();
  await phone.press(/^Choose from gallery\s*Allow in system settings/);
  expect((await phone.control('getState')).systemRequests).toEqual(['system-settings']);

  await phone.press(/^Take photo./);
  await phone.press('Take photo');
  await phone.press('Use photo');
  await expect(getInput(phone, 'Total')).not.toHaveValue('');
});

test('Acceptance check 4: Failed extraction', async ({ phone, google }) => {
  await phone.setUp();
  await google.setExtractionMode('error');

  await pickSamples(phone, 'Business card', ['card-architect.jpg']);
  await phone.press('Use photo');
  await expect(phone.getText('This couldn’t be read')).toBeVisible();
  for (const label of ['Name', 'Company', 'Job title', 'Website', 'Address']) {
    await expect(getInput(phone, label)).toHaveValue('');
  }
  await getInput(phone, 'Name').fill('Maya Okafor');
  await phone.press('Save');

  await expect
    .poll(() => google.getRecords('BusinessCards'))
    .toMatchObject([{ Name: 'Maya Okafor' }]);
});

test('Acceptance check 5: Card validation', async ({ phone, google }) => {
  await phone.setUp();

  await enterManually(phone, 'Business card');
  await phone.press('Save');

  await expect(phone.getText('Enter a name or a company.')).toBeVisible();
  expect(await google.getRecords('BusinessCards')).toEqual([]);
});

test('Acceptance check 8: Offline capture', async ({ phone, google }) => {
  await phone.setUp();
  await phone.control('updateState', { isAirplaneMode: true });
  await takePhoto(phone);
  await getInput(phone, 'Total').fill('12,50');
  await getInput(phone, 'Merchant').fill('Night Market');
  await phone.press('Use today');
  await phone.press('Save');
  await expect(phone.getButton(/Night Market.*Queued/)).toBeVisible();

  await phone.restart();
  await expect(phone.getButton(/Night Market.*Queued/)).toBeVisible();
  expect(await google.getRecords('Receipts')).toEqual([]);
  await phone.control('updateState', { isAirplaneMode: false });

  await expect(phone.getButton(/Night Market.*Synced/)).toBeVisible({ timeout: 60_000 });
  expect(await google.getRecords('Receipts')).toMatchObject([
    { Total: 12.5, ImageLink: expect.stringMatching(/^http/) },
  ]);
});

test('Acceptance check 10: Edit synced receipt', async ({ phone, google }) => {
  await phone.setUp();
  await enterManually(phone, 'Receipt');
  await getInput(phone, 'Total').fill('18.40');
  await getInput(phone, 'Merchant').fill('Corner Cafe');
  await phone.press('Save');

  await phone.press(/Corner Cafe.*Synced/);
  const [{ CaptureId }] = await google.getRecords('Receipts');
  await phone.press(/^Edit/);
  await getInput(phone, 'Total').fill('21.90');
  await phone.press('Save changes');

  await expect
    .poll(() => google.getRecords('Receipts'))
    .toMatchObject([{ CaptureId, Total: 21.9 }]);
});

test('a card from the gallery arrives with an image link that opens', async ({ phone, google }) => {
  await phone.setUp();
  await pickSamples(phone, 'Business card', ['card-architect.jpg']);
  await phone.press('Use photo');

  await phone.press('Save');

  await expect(phone.getButton(/Maya Okafor.*Synced/)).toBeVisible();
  const [row] = await google.getRecords('BusinessCards');
  expect(row.Phones).toContain('+14155550134');
  expect((await fetch(row.ImageLink)).status).toBe(200);
});

test('refusing the camera turns its row into the settings prompt', async ({ phone }) => {
  await phone.setUp({ promptAnswer: 'denied' });

  await getTile(phone, 'Receipt').click();
  await phone.press(/^Take photo./);

  await expect(phone.getButton(/^Take photo\s*Allow in system settings/)).toBeVisible();
});

test('closing Crop leaves no draft', async ({ phone }) => {
  await phone.setUp();
  await pickSamples(phone, 'Receipt', ['receipt-cafe.jpg']);
  await expect(phone.getButton('Use photo')).toBeVisible();

  await phone.press('Close');

  await expect(getTile(phone, 'Receipt')).toBeVisible();
  await expect(phone.getText(/To review/)).toBeHidden();
});

test('a photo can be turned and cropped without dragging', async ({ phone, page }) => {
  await phone.setUp();
  await pickSamples(phone, 'Business card', ['card-architect.jpg']);
  const original = await getImageSize(page, 'Photo to crop');

  await phone.press('Rotate');
  await phone.press('Adjust edges');
  await phone.press('Move in');
  await phone.press('Use photo');

  await expect
    .poll(() => getImageSize(page, 'Photo'))
    .toEqual({
      width: original.height,
      height: original.width - Math.round(original.width * 0.05),
    });
});

test('dragging a corner moves both of its edges', async ({ phone, page }) => {
  await phone.setUp();
  await pickSamples(phone, 'Receipt', ['receipt-cafe.jpg']);
  const handle = page.getByTestId('crop-handle-top-left');
  await handle.hover();
  const start = await handle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(start.x + 82, start.y + 122, { steps: 20 });
  await page.mouse.up();

  const end = await handle.boundingBox();
  expect(end.x - start.x).toBeGreaterThan(50);
  expect(end.y - start.y).toBeGreaterThan(85);
});

test('a photo with EXIF orientation 6 is cropped as it was shown', async ({
  phone,
  page,
}, testInfo) => {
  const jpeg = await readFile(getSamplePath('card-architect.jpg'));
  const filePath = testInfo.outputPath('turned.jpg');
  await writeFile(
    filePath,
    Buffer.concat([jpeg.subarray(0, 2), ORIENTATION_6_SEGMENT, jpeg.subarray(2)]),
  );
  await phone.setUp();
  await getTile(phone, 'Business card').click();
  await phone.pickFiles(/^Choose from gallery/, [filePath]);
  const { width, height } = await getImageSize(page, 'Photo to crop');
  expect(height).toBeGreaterThan(width);

  await phone.press('Adjust edges');
  await phone.press('Move in');
  await phone.press('Use photo');

  await expect
    .poll(() => getImageSize(page, 'Photo'))
    .toEqual({ width, height: height - Math.round(height * 0.05) });
});

test('Retake replaces the photo', async ({ phone }) => {
  await phone.setUp({ cameraSample: 'receipt-cafe.jpg' });
  await getTile(phone, 'Receipt').click();
  await phone.press(/^Take photo./);
  await phone.press('Take photo');
  await expect(phone.getButton('Use photo')).toBeVisible();
  await phone.control('updateState', { cameraSample: 'receipt-bakery.jpg' });

  await phone.press('Retake');
  await phone.press('Take photo');
  await phone.press('Use photo');
  await phone.press('Close');

  await expect(phone.getButton(/Ready$/)).toHaveText([/Bäckerei Linde/]);
});
