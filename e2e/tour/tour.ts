import { expect, type Locator, type Page } from '@playwright/test';

import type { PhoneState } from '../../dev/phone-state';
import { createSampleAlerts } from '../../dev/sample-alerts';
import { SAMPLE_TABS, SAMPLE_TIME } from '../../dev/sample-records';
import { enableMessageSync, type GoogleLogin, type Phone } from '../support';
import { pickSamples } from '../support/capture';
import { submitSpreadsheetLink } from '../support/existing-records';

export interface ScreenState {
  /** Unique within its tour. */
  name: string;
  /** A main state is also captured on a small phone and at 200% text size. */
  isMain: boolean;
  /** Scrolls to the part of the screen that the state is about. Call it again after a resize. */
  reveal(): Promise<void>;
}

/** Waits until `marker`, a locator or a text, is visible, then hands the state to the inspector. */
type VisitState = (
  name: string,
  marker: Locator | string | RegExp,
  options?: { scrollsToMarker: boolean },
) => Promise<void>;

export interface TourContext {
  phone: Phone;
  secondPhone: Phone;
  google: GoogleLogin;
  visitState: VisitState;
  visitMainState: VisitState;
}

/** Drives one signed-in session through a series of screen states. */
export type Tour = (context: TourContext) => Promise<void>;

export const TOUR_TIMEOUT_MS = 600_000;

/** Runs `tour` at SAMPLE_TIME on a phone with a notch, and calls `inspectState` in each state. */
export async function runTour(
  tour: Tour,
  fixtures: Pick<TourContext, 'phone' | 'secondPhone' | 'google'>,
  inspectState: (state: ScreenState) => Promise<void>,
): Promise<void> {
  const { phone } = fixtures;
  function createVisitor(isMain: boolean): VisitState {
    return async (name, marker, options) => {
      const isText = typeof marker === 'string' || marker instanceof RegExp;
      const locator = (isText ? phone.getText(marker) : marker).last();
      async function reveal(): Promise<void> {
        if (!options?.scrollsToMarker) return;
        await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      }
      await expect(locator, name).toBeVisible();
      await reveal();
      await inspectState({ name, isMain, reveal });
    };
  }
  await phone.page.clock.setSystemTime(SAMPLE_TIME);
  await tour({
    ...fixtures,
    visitState: createVisitor(false),
    visitMainState: createVisitor(true),
  });
}

/** Keeps requests to `urlPattern` pending, which holds a loading state. Returns their release. */
export async function holdRequests(page: Page, urlPattern: string): Promise<() => void> {
  const { promise: released, resolve: release } = Promise.withResolvers<void>();
  await page.route(urlPattern, (route) => released.then(() => route.fallback()));
  return release;
}

/** Closes the top sheet or dialog as Android's back button does. */
export async function closeOverlay({ page }: Phone): Promise<void> {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function waitForToastToHide({ page }: Phone): Promise<void> {
  await expect(page.getByTestId('toast')).toBeHidden();
}

/** From a fresh install to the Capture tab, on a spreadsheet that holds SAMPLE_TABS. */
export async function setUpWithSamples(
  { phone, google }: Pick<TourContext, 'phone' | 'google'>,
  state: Partial<PhoneState> = {},
): Promise<void> {
  const { id } = await google.createSpreadsheet({
    title: 'Studio expenses',
    tabs: Object.entries(SAMPLE_TABS).map(([tab, rows]) => ({ kind: 'add_tab', tab, rows })),
  });
  await phone.launch({ hasNotch: true, inbox: createSampleAlerts(SAMPLE_TIME), ...state });
  await phone.signIn();
  await submitSpreadsheetLink(phone, id);
  await phone.press('Skip');
  await expect(phone.getButton(/^Northside Fuel/)).toBeVisible();
}

/** Saves one file of dev/samples as it is extracted, and ends on History once it has synced. */
export async function saveSample(phone: Phone, fileName: string, title: string): Promise<void> {
  await phone.openTab('Capture');
  await pickSamples(phone, fileName.startsWith('card') ? 'Business card' : 'Receipt', [fileName]);
  await phone.press('Use photo');
  await phone.press('Save');
  await expect(phone.getButton(new RegExp(`^${title}.*Synced`, 'i'))).toBeVisible();
}

/** Imports the sample inbox's bank alerts, and ends on Sync once they are in the spreadsheet. */
export async function importSampleAlerts(phone: Phone): Promise<void> {
  await enableMessageSync(phone, 'Bank alerts only');
  await phone.press('Import past bank alerts');
  await phone.page.getByRole('radio', { name: 'Last 12 months' }).click();
  await phone.press('Import');
  await expect(phone.getText(/^Found \d+ bank alerts/)).toBeVisible();
  await waitForToastToHide(phone);
  await expect(phone.getText('Everything is in your spreadsheet')).toBeVisible();
}
