import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../device';

// The reachability probe calls a Google server. A failed API call gives the same information.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state (null) counts as online, so that the app tries. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const connectivity: Connectivity = {
  isOnline: async () => isConnected(await NetInfo.refresh()),
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
};
