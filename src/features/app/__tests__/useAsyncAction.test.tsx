import { act, renderHook, screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { createAppWrapper } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { useAsyncAction } from '../hooks/useAsyncAction';

async function renderAction(action) {
  const { app, phone } = await createTestApp();
  const { result } = await renderHook(() => useAsyncAction(action), {
    wrapper: createAppWrapper(app),
  });
  return { run: result.current.run, phone };
}

test('a double tap runs the action once', async () => {
  const action = jest.fn(async () => {});
  const { run } = await renderAction(action);
  await act(async () => {
    run();
    run();
  });
  expect(action).toHaveBeenCalledTimes(1);
});

test('a failure is shown in plain words', async () => {
  const { run } = await renderAction(() =>
    Promise.reject(new ApiError('unreachable', 'ECONNRESET')),
  );
  await act(async () => run());
  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

test('a programming error is reported', async () => {
  const error = new TypeError('undefined is not a function');
  const { run, phone } = await renderAction(() => Promise.reject(error));
  await act(async () => run());
  expect(phone.reportedErrors).toEqual([error]);
});
