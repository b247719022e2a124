import { AppState } from 'react-native';

import { appState } from '../app-state';

const remove = jest.fn();
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

it.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
])('on a change to %s calls its listener with %j', (status, expectedCalls) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  addEventListener.mock.lastCall[1](status);
  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('removes its subscription on unsubscribe', () => {
  appState.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
