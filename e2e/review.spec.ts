import { writeFile } from 'node:fs/promises';

import { API_URL, expect, test } from './support';
import { enterManually, getInput, getTile, takePhoto } from './support/capture';

test('a double tap on Save writes one row', async ({ phone, google }) => {
  await phone.setUp();
  await enterManually(phone, 'Receipt');
  await getInput(phone, 'Total').fill('4');

  await phone.getButton('Save').evaluate((button) => [button.click(), button.click()]);

  await expect(phone.getButton(/Synced/)).toBeVisible();
  expect(await google.getRecords('Receipts')).toHaveLength(1);
});

test('a draft made offline is read on reconnect and keeps the typed total', async ({ phone }) => {
  await phone.setUp({ cameraSample: 'receipt-cafe.jpg' });
  await phone.control('updateState', { isAirplaneMode: true });
  await takePhoto(phone);
  await getInput(phone, 'Total').fill('20');

  await phone.control('updateState', { isAirplaneMode: false });

  await expect(getInput(phone, 'Merchant')).toHaveValue(/Juniper Lane Cafe/i);
  await expect(getInput(phone, 'Total')).toHaveValue('20');
});

test('leaving an edited form asks first, and the draft survives a killed app', async ({
  phone,
}) => {
  await phone.setUp();
  await enterManually(phone, 'Receipt');
  await getInput(phone, 'Merchant').fill('Night Market');

  await phone.press('Close');
  await phone.press('Keep as draft');
  await expect(phone.getButton(/^Night Market/)).toBeVisible();
  await phone.restart();
  await phone.press(/^Night Market/);

  await expect(getInput(phone, 'Merchant')).toHaveValue('Night Market');
});

test('closing an untouched manual entry leaves no draft', async ({ phone }) => {
  await phone.setUp();
  await enterManually(phone, 'Receipt');
  await expect(getInput(phone, 'Total')).toBeVisible();

  await phone.press('Close');

  await expect(getTile(phone, 'Receipt')).toBeVisible();
  await expect(phone.getText(/To review/)).toBeHidden();
});

test('Discard while offline deletes the uploaded image on reconnect', async ({
  phone,
  page,
  google,
}) => {
  await phone.setUp();
  await google.setExtractionMode('canned');
  await takePhoto(phone);
  await expect(getInput(phone, 'Total')).toBeVisible();
  await phone.control('updateState', { isAirplaneMode: true });
  await phone.press('Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(getTile(phone, 'Receipt')).toBeVisible();

  const deletion = page.waitForResponse(
    (response) =>
      response.request().method() === 'DELETE' && response.url().startsWith(`${API_URL}/media/`),
  );
  await phone.control('updateState', { isAirplaneMode: false });

  expect((await deletion).ok()).toBe(true);
});

test('Try again reads a draft whose extraction failed', async ({ phone, google }) => {
  await phone.setUp({ cameraSample: 'receipt-cafe.jpg' });
  await google.setExtractionMode('error');
  await takePhoto(phone);
  await expect(phone.getText('This couldn’t be read')).toBeVisible();
  await google.setExtractionMode('real');

  await phone.press('Try again');

  await expect(getInput(phone, 'Total')).toHaveValue('18.40');
});

test('focusing a field outlines where it was read', async ({ phone, page }) => {
  await phone.setUp({ cameraSample: 'receipt-cafe.jpg' });
  await takePhoto(phone);

  const outline = page.getByTestId('image-highlight');
  await getInput(phone, 'Total').focus();
  const totalOutline = await outline.boundingBox();

  await getInput(phone, 'Merchant').focus();

  await expect
    .poll(async () => (await outline.boundingBox()).width)
    .toBeGreaterThan(totalOutline.width);
});

test('return moves to the next field', async ({ phone }) => {
  await phone.setUp();
  await enterManually(phone, 'Business card');

  await getInput(phone, 'Name').press('Enter');

  await expect(getInput(phone, 'Company')).toBeFocused();
});

test('a currency is found by its name', async ({ phone, page, google }) => {
  await phone.setUp();
  await enterManually(phone, 'Receipt');

  await phone.press('Currency, USD');
  await page.getByRole('searchbox', { name: 'Search currencies' }).fill('kuwait');
  await page.getByRole('radio', { name: /^KWD/ }).click();
  await getInput(phone, 'Total').fill('1.250');
  await phone.press('Save');

  await expect
    .poll(() => google.getRecords('Receipts'))
    .toMatchObject([{ Total: 1.25, Currency: 'KWD' }]);
});

test('a full disk is reported and the form keeps its text', async ({ phone }) => {
  await phone.setUp();
  await enterManually(phone, 'Receipt');
  await getInput(phone, 'Total').fill('4');
  await phone.control('updateState', { isDiskFull: true });

  await phone.press('Save');

  await expect(phone.getText(/out of space/)).toBeVisible();
  await expect(getInput(phone, 'Total')).toHaveValue('4');
});

for (const [content, expectedMessage] of [
  ['', 'That file is empty.'],
  ['plain text', /not a photo or a PDF/],
]) {
  test(`a PDF file holding "${content}" is explained and its draft kept`, async ({
    phone,
  }, testInfo) => {
    await writeFile(testInfo.outputPath('broken.pdf'), content);
    await phone.setUp();

    await getTile(phone, 'Receipt').click();
    await phone.pickFiles(/^Choose a file/, [testInfo.outputPath('broken.pdf')]);

    await expect(phone.getText(expectedMessage)).toBeVisible();
    await phone.press('Close');
    await expect(phone.getButton(/^New receipt.*Not read/)).toBeVisible();
  });
}

test('a photo that cannot be opened offers a retry, which names the cause', async ({
  phone,
}, testInfo) => {
  await writeFile(testInfo.outputPath('broken.jpg'), 'plain text');
  await phone.setUp();
  await getTile(phone, 'Receipt').click();
  await phone.pickFiles(/^Choose from gallery/, [testInfo.outputPath('broken.jpg')]);
  await expect(phone.getText('This photo couldn’t be opened')).toBeVisible();

  await phone.press('Try again');

  await expect(phone.getText(/not a photo or a PDF/)).toBeVisible();
});

test('changes to a saved receipt can be discarded on leaving', async ({ phone }) => {
  await phone.setUp();
  await enterManually(phone, 'Receipt');
  await getInput(phone, 'Total').fill('4');
  await phone.press('Save');
  await phone.press(/Synced/);
  await phone.press(/^Edit/);
  await getInput(phone, 'Total').fill('5');

  await phone.press('Close');
  await phone.press('Discard changes');

  await expect(phone.getText('$4.00').first()).toBeVisible();
  await expect(phone.getButton('Save changes')).toBeHidden();
});
