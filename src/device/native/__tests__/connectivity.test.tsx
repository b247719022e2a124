import NetInfo from '@react-native-community/netinfo';

import { connectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns off the reachability probe', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('maps %j to isOnline %s', async (state, expectedIsOnline) => {
  NetInfo.refresh.mockResolvedValue(state);
  expect(await connectivity.isOnline()).toBe(expectedIsOnline);
});

it('reports a lost connection to its listener', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ type: 'none', isConnected: false });
  expect(listener.mock.calls).toEqual([[false]]);
});

it('removes its listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);
  connectivity.subscribe(jest.fn())();
  expect(removeListener).toHaveBeenCalledTimes(1);
});
