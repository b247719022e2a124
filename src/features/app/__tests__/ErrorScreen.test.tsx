import { screen } from '@testing-library/react-native';

import { renderWithApp } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { ErrorScreen } from '../screens/ErrorScreen';

test('a crash is reported, and its text is not shown', async () => {
  const { app, phone } = await createTestApp();
  const error = new TypeError('total is undefined');
  await renderWithApp(<ErrorScreen error={error} retry={jest.fn()} />, app);
  expect(phone.reportedErrors).toEqual([error]);
  expect(screen.queryByText(/undefined/)).toBeNull();
});
