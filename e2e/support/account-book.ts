import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Delivers `bodies` from a bank and reopens the app, which reads the inbox. */
export async function deliverAlerts(phone: Phone, bodies: string[]): Promise<void> {
  for (const body of bodies) await phone.control('deliverMessage', { sender: 'NORTHBANK', body });
  await phone.control('reopenApp');
}

export async function openSpending(phone: Phone): Promise<void> {
  await phone.openTab('Capture');
  await phone.press(/^Spent in/);
}

/** Adds a message by pasting it, and ends on the Spending screen. */
export async function pasteAlert(phone: Phone, body: string): Promise<void> {
  await phone.openTab('Sync');
  await phone.press(/^Paste a bank message/);
  await phone.page.getByRole('textbox', { name: 'Message' }).fill(body);
  await phone.press('Add transaction');
  await expect(phone.page.getByRole('heading', { name: 'Spending' })).toBeVisible();
}
