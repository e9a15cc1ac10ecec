import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../core/devices';

export function createConnectivity(serverUrl: string): Connectivity {
  // NetInfo would probe a Google address. Configuring it drops listeners, so this comes first.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    onChange: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Null means not known yet, which is worth a try.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
