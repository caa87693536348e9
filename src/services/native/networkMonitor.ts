import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../device';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    // NetInfo also emits for changes of signal strength and network type.
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // null means not yet known, which must not show the offline banner at start-up.
      const isOnline = isConnected !== false && isInternetReachable !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
  },
};
