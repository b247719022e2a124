import { defineConfig } from '@playwright/test';

import { TOUR_TIMEOUT_MS } from './e2e/tour';
import endToEndConfig from './playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testDir: 'e2e/screenshots',
  timeout: TOUR_TIMEOUT_MS,
  use: {
    ...endToEndConfig.use,
    // Phones do not hint fonts, and hinting changes the spacing of words.
    launchOptions: { ...endToEndConfig.use?.launchOptions, args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'screens', testMatch: 'screens.ts', teardown: 'contact-sheets' },
    { name: 'contact-sheets', testMatch: 'contact-sheets.ts' },
    { name: 'readme', testMatch: 'readme-image.ts', use: { deviceScaleFactor: 2 } },
  ],
});
