import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/**
 * Only a missing connection counts as offline. Android also calls a network unreachable when it
 * leads to a backend on the same Wi-Fi and no further.
 */
export function watchNetwork(report: (online: boolean) => void) {
  let heard = false;
  const hear = ({ isConnected }: NetworkState) => {
    heard = true;
    report(isConnected !== false);
  };
  addNetworkStateListener(hear);
  getNetworkStateAsync().then((state) => heard || hear(state), console.warn);
}
