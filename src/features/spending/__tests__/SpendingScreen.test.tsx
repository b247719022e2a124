import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { receiveAlert } from '@/testing/account-book-fixtures';
import { createAppWrapper } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { SpendingScreen } from '../screens/SpendingScreen';
import { TransactionScreen } from '../screens/TransactionScreen';

const ALERTS = [
  ['You spent $30.00 at GREENWAY MARKET', '2026-03-04T12:00'],
  ['You spent $10.00 at CORNER CAFE', '2026-03-05T12:00'],
  ['You spent €7.80 at BAECKEREI LINDE', '2026-03-06T12:00'],
  ['You spent $55.00 at NORTHSIDE FUEL', '2026-02-10T12:00'],
];

async function renderScreen(alerts = ALERTS, initialUrl = '/spending?date=2026-03-01') {
  const { app, account } = await createTestApp();
  for (const [body, time] of alerts) await receiveAlert(account, body, time);
  await renderRouter(
    { spending: SpendingScreen, 'transactions/[id]': TransactionScreen },
    { initialUrl, wrapper: createAppWrapper(app) },
  );
}

afterEach(() => jest.useRealTimers());

test('an empty account book offers a receipt or a pasted message', async () => {
  await renderScreen([]);
  expect(screen.getByRole('button', { name: 'Add a receipt' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Paste a bank message' })).toBeOnTheScreen();
});

test('the total is compared with the month before', async () => {
  await renderScreen();
  expect(screen.getByText('$15.00 less than in February')).toBeOnTheScreen();
});

test('the charts state their values for screen readers', async () => {
  await renderScreen();
  expect(screen.getByRole('radio', { name: 'March 2026, $40.00' })).toBeChecked();
  expect(screen.getByRole('img', { name: 'Groceries 75%, Eating out 25%' })).toBeOnTheScreen();
});

test('another currency has a total of its own', async () => {
  await renderScreen();
  await fireEvent.press(screen.getByRole('checkbox', { name: '€7.80' }));
  expect(screen.getByRole('radio', { name: 'March 2026, €7.80' })).toBeChecked();
});

test('a category in the legend filters the list', async () => {
  await renderScreen();
  await fireEvent.press(screen.getByRole('checkbox', { name: /^Groceries/ }));
  expect(screen.getByRole('checkbox', { name: 'All · 1' })).toBeChecked();
});

test('a month without transactions says so', async () => {
  await renderScreen(ALERTS, '/spending?date=2026-04-01');
  expect(screen.getByText('Nothing in April')).toBeOnTheScreen();
});

test('a link to a transaction that no longer exists explains itself', async () => {
  await renderScreen(ALERTS, '/transactions/unknown');
  expect(screen.getByText('This transaction is gone')).toBeOnTheScreen();
});
