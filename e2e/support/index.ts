import { randomUUID } from 'node:crypto';

import { test as base } from '@playwright/test';

import { GoogleLogin } from './fake-google';
import { Phone, PHONE_CONTEXT_OPTIONS } from './phone';

export { expect } from '@playwright/test';
export { callFakeGoogle, GoogleLogin } from './fake-google';
export { getSamplePath, Phone } from './phone';
export { API_URL } from './stack';
export { enableContactsSync, enableMessageSync, getSyncSwitch } from './sync';

interface Fixtures {
  /** A test login that no other test uses. */
  google: GoogleLogin;
  /** Not started yet: call `setUp`, or `launch` to stay on Welcome. It drives `page`. */
  phone: Phone;
  /** Another phone of the same login, with its own storage. */
  secondPhone: Phone;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  google: ({}, provide) => provide(new GoogleLogin(`sam.${randomUUID().slice(0, 8)}@example.com`)),
  phone: ({ page, google }, provide) => provide(new Phone(page, google.email)),
  secondPhone: async ({ browser, google }, provide) => {
    const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
    await provide(new Phone(await context.newPage(), google.email));
    await context.close();
  },
});
