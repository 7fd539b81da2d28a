import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

const OFFLINE_POLL_INTERVAL_MS = 3_000;

export const deviceNetwork: NetworkMonitor = {
  subscribe(listener) {
    let isSubscribed = true;
    let lastState: NetworkState = {};
    let pollTimer: ReturnType<typeof setTimeout> | undefined;

    // isInternetReachable is ignored, since a store can be on the local network.
    function reportState({ type, isConnected = true }: NetworkState): void {
      if (!isSubscribed) return;
      // Android also emits an event for each change of the signal strength.
      if (type !== lastState.type || isConnected !== lastState.isConnected) listener(isConnected);
      lastState = { type, isConnected };

      // Android blocks the network of a background app, and emits no event when it unblocks it.
      clearTimeout(pollTimer);
      if (!isConnected) pollTimer = setTimeout(pollState, OFFLINE_POLL_INTERVAL_MS);
    }

    function pollState(): void {
      getNetworkStateAsync().then(reportState, () => reportState({ isConnected: true }));
    }

    pollState();
    const subscription = addNetworkStateListener(reportState);
    return () => {
      isSubscribed = false;
      clearTimeout(pollTimer);
      subscription.remove();
    };
  },
};
