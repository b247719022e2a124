import type { Page } from '@playwright/test';

import type { Phone } from '../support';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
  hasNotch: boolean;
}

export const LIGHT_VARIANT: Variant = {
  name: 'light',
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  fontScale: 1,
  hasNotch: true,
};

export const COMMON_VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  { ...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark' },
];

export const ALL_VARIANTS: Variant[] = [
  ...COMMON_VARIANTS,
  { ...LIGHT_VARIANT, name: 'small', viewport: { width: 320, height: 568 }, hasNotch: false },
  { ...LIGHT_VARIANT, name: 'large-text', fontScale: 2 },
];

const MAX_SCREENSHOT_COUNT = 8;

/** Changes the running app's display, so that a state is reached once for all its variants. */
export async function applyVariant(phone: Phone, variant: Variant): Promise<void> {
  const { viewport, colorScheme, fontScale, hasNotch } = variant;
  await phone.page.emulateMedia({ colorScheme });
  // react-native-web misses the new scheme if a resize renders before Chromium has announced it.
  await phone.page.evaluate(() =>
    document.body.animate([], { duration: 1 }).finished.then(() => undefined),
  );
  await phone.page.setViewportSize(viewport);
  await phone.control('updateState', { fontScale, hasNotch });
}

/** Repeats the screenshot until two in a row are equal. A screen that keeps moving gives the last. */
export async function takeStableScreenshot(page: Page): Promise<Buffer> {
  // Images load lazily, so one on a hidden screen or below the viewport never completes.
  await page.waitForFunction(() =>
    [...document.images]
      .filter((image) => image.checkVisibility() && image.getBoundingClientRect().top < innerHeight)
      .every((image) => image.complete),
  );
  let previous = await page.screenshot({ animations: 'disabled' });
  for (let count = 1; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const current = await page.screenshot({ animations: 'disabled' });
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}
