import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../types';

export function createNetworkStatus(): NetworkStatus {
  // The default probe polls a Google address. The API client detects an unreachable server itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null until the first native report.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
