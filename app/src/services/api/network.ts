import NetInfo from '@react-native-community/netinfo';

import { serverUrl } from './address';

export function watchNetwork(
  listener: (network: { connected: boolean; unmetered: boolean }) => void
): void {
  // Left alone, NetInfo would ask a Google host.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/health'),
    reachabilityTest: async (response) => response.ok,
  });
  NetInfo.addEventListener(({ isConnected, type }) =>
    listener({
      connected: isConnected !== false,
      unmetered: type === 'wifi' || type === 'ethernet',
    })
  );
}
