import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export const deviceNetwork: NetworkMonitor = {
  subscribe(listener) {
    // isInternetReachable is ignored, since a store can be on the local network.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
