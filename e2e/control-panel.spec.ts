import { expect, test } from './support';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window shows the app in a phone that the control panel operates', async ({ page }) => {
  await page.goto('/');
  const app = page.getByTitle('Phone').contentFrame();
  await expect(app.getByText('Keep bank texts and contacts there too')).toBeVisible();

  await page.getByLabel('Platform').selectOption('ios');

  await expect(app.getByText('Keep a copy of your contacts there too')).toBeVisible();
});
