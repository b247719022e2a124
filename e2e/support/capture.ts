import type { Locator } from '@playwright/test';

import { getSamplePath, type Phone } from './phone';

type Tile = 'Receipt' | 'Business card';

export function getTile(phone: Phone, tile: Tile): Locator {
  return phone.getButton(tile === 'Receipt' ? /^Receipt, Total/ : /^Business card, Name/);
}

export function getInput(phone: Phone, label: string): Locator {
  return phone.filterOnScreen(phone.page.getByRole('textbox', { name: label, exact: true }));
}

/** From the Capture tab to Review, through the camera and Crop. */
export async function takePhoto(phone: Phone, tile: Tile = 'Receipt'): Promise<void> {
  await getTile(phone, tile).click();
  await phone.press(/^Take photo./);
  await phone.press('Take photo');
  await phone.press('Use photo');
}

/** Picks files of dev/samples in the gallery. One file leads to Crop. */
export async function pickSamples(phone: Phone, tile: Tile, names: string[]): Promise<void> {
  await getTile(phone, tile).click();
  await phone.pickFiles(/^Choose from gallery/, names.map(getSamplePath));
}

export async function enterManually(phone: Phone, tile: Tile): Promise<void> {
  await getTile(phone, tile).click();
  await phone.press(/^Enter manually/);
}
