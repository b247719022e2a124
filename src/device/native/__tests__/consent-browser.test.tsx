import { openAuthSessionAsync } from 'expo-web-browser';

import { createConsentBrowser } from '../consent-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZATION_URL = 'https://accounts.google.test/consent';

beforeEach(() => jest.resetAllMocks());

it('returns the decoded parameters of the redirect', async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'sliprow://auth?code=4%2Fab&state=s#',
  });
  expect(await createConsentBrowser('sliprow').open(AUTHORIZATION_URL)).toEqual({
    code: '4/ab',
    state: 's',
  });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, 'sliprow://auth');
});

it.each(['cancel', 'dismiss', 'locked'])('returns null for the result %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await createConsentBrowser('sliprow').open(AUTHORIZATION_URL)).toBeNull();
});

it('opens one session at a time', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  const browser = createConsentBrowser('sliprow');
  await Promise.all([browser.open(AUTHORIZATION_URL), browser.open(AUTHORIZATION_URL)]);
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
});
