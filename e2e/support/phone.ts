import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';

import type { PhoneControls } from '../../dev/phone-controls';
import type { PhoneState } from '../../dev/phone-state';
import { APP_URL } from './stack';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

/** The bundler's sockets. Left open, a saved file would reload the app in the middle of a test. */
const HOT_RELOAD_URL = /\/(hot|message)(\?|$)/;

export function getSamplePath(name: string): string {
  return path.join(__dirname, '../../dev/samples', name);
}

/** The app in one browser context, and the simulated phone around it. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly email: string,
  ) {}

  /** Starts the app. `state` is what the phone holds beforehand, such as its platform. */
  async launch(state: Partial<PhoneState> = {}): Promise<void> {
    await this.page.routeWebSocket(HOT_RELOAD_URL, () => undefined);
    await this.page.addInitScript((initialState) => {
      localStorage['sliprow.phone'] ??= JSON.stringify(initialState);
    }, state);
    await this.restart();
  }

  /** Kills the app and starts it again at `route`. Its storage and the phone's state survive. */
  async restart(route = '/'): Promise<void> {
    // The router moves the browser's history some time after Back, which would replace this load.
    await this.page.evaluate(() => {
      history.go = () => undefined;
    });
    await this.page.goto(`${APP_URL}${route}`);
    await this.page.waitForFunction(() => window.phoneControls);
  }

  /** Presses `button` and returns fake Google's consent page, with this phone's login filled in. */
  async openConsentPage(button = 'Continue with Google'): Promise<Page> {
    const [consentPage] = await Promise.all([this.page.waitForEvent('popup'), this.press(button)]);
    await consentPage.getByLabel('Email').fill(this.email);
    return consentPage;
  }

  async signIn(button?: string): Promise<void> {
    const consentPage = await this.openConsentPage(button);
    await consentPage.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
  }

  /** From a fresh install to Home. Creates a spreadsheet unless the account has one. */
  async setUp(state: Partial<PhoneState> = {}): Promise<void> {
    await this.launch(state);
    await this.signIn();
    const createButton = this.getButton('Create spreadsheet');
    await expect(createButton.or(this.getButton('Skip'))).toBeVisible();
    if (await createButton.isVisible()) await createButton.click();
    await this.press('Skip');
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** Screens that are behind the current one stay in the page, hidden or inert. */
  filterOnScreen(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([inert] *)')).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.filterOnScreen(this.page.getByRole('button', { name, exact: true }));
  }

  getText(text: string | RegExp): Locator {
    return this.filterOnScreen(this.page.getByText(text, { exact: true }));
  }

  press(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  /** Resolves once the previous tab is inert, so that a later locator cannot match inside it. */
  async openTab(name: 'Capture' | 'History' | 'Sync' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
    const headings = this.filterOnScreen(this.page.getByRole('heading', { level: 1 }));
    await expect(headings.first()).toHaveText(name);
  }

  /** Presses `button`, which opens the gallery or Files, and picks `filePaths` there. */
  async pickFiles(button: string | RegExp, filePaths: string[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(button),
    ]);
    await chooser.setFiles(filePaths);
  }

  /** Shares a file with the app, as another app would. */
  async shareFile(filePath: string, mimeType: string): Promise<void> {
    await this.page.evaluate(
      async (dataUrl) => window.phoneControls.shareFiles([await (await fetch(dataUrl)).blob()]),
      `data:${mimeType};base64,${await readFile(filePath, 'base64')}`,
    );
  }

  /** Calls a function of dev/phone-controls.ts: `control('updateState', { isAirplaneMode: true })`. */
  control<Name extends keyof PhoneControls>(
    name: Name,
    ...args: Parameters<PhoneControls[Name]>
  ): Promise<Awaited<ReturnType<PhoneControls[Name]>>> {
    return this.page.evaluate(
      (call) => Reflect.apply(window.phoneControls[call.name], undefined, call.args),
      { name: name as keyof PhoneControls, args: args as unknown[] },
    );
  }
}
