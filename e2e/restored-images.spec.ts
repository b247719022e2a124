import { expect, test } from './support';
import { takePhoto } from './support/capture';

test.beforeEach(async ({ phone, google, secondPhone }) => {
  await phone.setUp({ cameraSample: 'receipt-cafe.jpg' });
  await google.setExtractionMode('canned');
  await takePhoto(phone);
  await expect(phone.page.getByRole('textbox', { name: 'Total' })).toHaveValue('18.40');
  await phone.press('Save');
  await expect(phone.getButton(/Synced$/)).toBeVisible();

  await secondPhone.setUp();
  await secondPhone.openTab('History');
  await expect(secondPhone.getButton(/Synced$/)).toBeVisible();
});

test('a restored image that cannot load offline loads after reconnecting', async ({
  secondPhone,
}) => {
  await secondPhone.control('updateState', { isAirplaneMode: true });
  await secondPhone.press(/Synced$/);
  await expect(secondPhone.getButton(/^Couldn’t load the image/)).toBeVisible();

  await secondPhone.control('updateState', { isAirplaneMode: false });
  await secondPhone.press('View image');
  await expect(
    secondPhone.page.getByRole('dialog').getByRole('img', { name: 'Image' }),
  ).toBeVisible();
});
