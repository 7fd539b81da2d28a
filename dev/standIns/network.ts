import type { NetworkMonitor } from '../../src/services/device/network';

export interface FakeNetwork extends NetworkMonitor {
  isConnected: () => boolean;
  setConnected: (isConnected: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
  };
}
