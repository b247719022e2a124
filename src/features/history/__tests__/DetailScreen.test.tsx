import { renderRouter, screen } from 'expo-router/testing-library';

import { saveReceipt } from '@/testing/capture-fixtures';
import { createAppWrapper } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { DetailScreen } from '../screens/DetailScreen';

async function renderDetail(changes, captureId = 'receipt-1') {
  const { app, account } = await createTestApp();
  await saveReceipt(account, 'receipt-1');
  await account.database.write((writer) =>
    writer.put('captures', { ...writer.get('captures', 'receipt-1'), ...changes }),
  );
  await renderRouter(
    { 'captures/[id]': DetailScreen },
    { initialUrl: `/captures/${captureId}`, wrapper: createAppWrapper(app) },
  );
}

afterEach(() => jest.useRealTimers());

test('a failed capture says why and offers a retry', async () => {
  await renderDetail({ status: 'failed', error: 'range_protected' });
  expect(screen.getByText(/cells are protected/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a capture without a row has no link to the spreadsheet', async () => {
  await renderDetail({ status: 'queued' });
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open in spreadsheet' })).toBeNull();
});

test('an edit whose row is gone offers to add it again', async () => {
  await renderDetail({ status: 'failed', error: 'row_not_found' });
  expect(screen.getByRole('button', { name: 'Add it again' })).toBeOnTheScreen();
});

test('a synced capture says that an image was left out of its row', async () => {
  const image = { fileName: 'scan.pdf', mediaKey: null, mimeType: 'application/pdf', hash: null };
  await renderDetail({ status: 'synced', images: [image] });
  expect(screen.getByText('An image couldn’t be uploaded')).toBeOnTheScreen();
});

test('an unknown id shows a way back', async () => {
  await renderDetail({}, 'unknown');
  expect(screen.getByRole('button', { name: 'Go to History' })).toBeOnTheScreen();
});
