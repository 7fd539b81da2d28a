import { fetchHealth } from '../services/api/auth';
import type { ApiClient } from '../services/api/client';
import { hasErrorCode } from '../services/api/errors';
import type { NetworkMonitor } from '../services/device/network';
import { setDeviceConnected, setStoreReachable } from '../store/connectivity';
import type { AppStore } from '../store/createAppStore';
import { coalesceRuns } from '../utils/coalesceRuns';

const PROBE_INTERVAL_MS = 3_000;

/**
 * Keeps the connectivity state current. A phone can report a network that carries nothing, so the
 * result of each request counts too. Returns a function that stops the monitor.
 */
export function monitorConnectivity(store: AppStore, client: ApiClient, network: NetworkMonitor): () => void {
  const unsubscribe = network.subscribe((isConnected) => store.dispatch(setDeviceConnected(isConnected)));

  client.interceptors.response.use(
    (response) => {
      store.dispatch(setStoreReachable(true));
      return response;
    },
    (error: unknown) => {
      store.dispatch(setStoreReachable(!hasErrorCode(error, 'no_connection')));
      return Promise.reject(error);
    },
  );

  const probeStore = coalesceRuns(async () => {
    const { isDeviceConnected, isStoreReachable } = store.getState().connectivity;
    // The interceptor above records the result.
    if (isDeviceConnected && !isStoreReachable) await fetchHealth(client).catch(() => undefined);
  });
  const probeTimer = setInterval(probeStore, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(probeTimer);
  };
}
