import * as NativeSecureStore from 'expo-secure-store';

import { secureStore } from '../secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a value that the background task can read on a locked phone', async () => {
  await secureStore.setItem('session', 'token');
  expect(NativeSecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: NativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('does not report a read error as a missing value', async () => {
  NativeSecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(secureStore.getItem('session')).rejects.toThrow();
});
