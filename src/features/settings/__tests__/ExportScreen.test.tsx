import { renderRouter, screen } from 'expo-router/testing-library';

import { toIsoDate } from '@/domain/dates';
import { saveReceipt } from '@/testing/capture-fixtures';
import { createAppWrapper } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { ExportScreen } from '../screens/ExportScreen';

afterEach(() => jest.useRealTimers());

test('the warning counts only the unsynced receipts of the period', async () => {
  const { app, account } = await createTestApp();
  await saveReceipt(account, 'this-month', { date: toIsoDate(Date.now()) });
  await saveReceipt(account, 'long-ago', { date: '2020-01-01' });
  await renderRouter({ index: ExportScreen }, { wrapper: createAppWrapper(app) });
  expect(screen.getByText('1 receipt not synced yet')).toBeOnTheScreen();
});
