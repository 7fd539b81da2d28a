import type { AppServices } from '../../src/services/AppServices';
import type { Keychain } from '../../src/services/device/keychain';
import { createFakeBarcodeCamera } from './barcodeCamera';
import { createFakeNetwork } from './network';

const browserKeychain: Keychain = {
  getItem: async (key) => localStorage.getItem(`keychain:${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`keychain:${key}`),
};

/** Replaces the device services that a browser lacks. The console and the tests reach them as `standIns`. */
export function createBrowserStandIns(): Partial<AppServices> {
  const network = createFakeNetwork();
  addEventListener('online', () => network.setConnected(true));
  addEventListener('offline', () => network.setConnected(false));

  const standIns = {
    network,
    keychain: browserKeychain,
    barcodeCamera: createFakeBarcodeCamera(),
  };
  Object.assign(globalThis, { standIns });
  return standIns;
}
