import { redirectSystemPath } from '../system-links';

it('stays on the current screen for the consent redirect', () => {
  expect(redirectSystemPath({ path: 'sliprow://auth?code=a&state=b', initial: false })).toBeNull();
});

it('opens the first screen if the consent redirect starts the app', () => {
  expect(redirectSystemPath({ path: 'sliprow-dev://auth?code=a', initial: true })).toBe('/');
});

it('opens Capture for an incoming share', () => {
  expect(redirectSystemPath({ path: 'sliprow://expo-sharing', initial: false })).toBe('/');
});

it('leaves any other link to the router', () => {
  expect(redirectSystemPath({ path: 'sliprow://history', initial: false })).toBe(
    'sliprow://history',
  );
});
