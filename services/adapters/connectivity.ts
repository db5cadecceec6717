import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's default probe calls a Google address. A sync request is its own test of reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, and then a request is worth trying.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
