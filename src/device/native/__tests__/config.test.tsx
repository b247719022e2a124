import Constants from 'expo-constants';

import { loadConfig } from '../config';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function configure(variant, apiUrl) {
  Constants.expoConfig = { version: '1.0.0', scheme: 'sliprow', extra: { variant } };
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
}

it.each([
  ['production', 'https://api.sliprow.test'],
  ['development', 'http://localhost:8000'],
])('the %s variant accepts %s', (variant, apiUrl) => {
  configure(variant, apiUrl);
  expect(loadConfig().apiUrl).toBe(apiUrl);
});

it.each([
  ['production', 'http://api.sliprow.test'],
  ['preview', 'http://api.sliprow.test'],
  ['production', ''],
])('the %s variant refuses %j', (variant, apiUrl) => {
  configure(variant, apiUrl);
  expect(loadConfig).toThrow('requires https://');
});
