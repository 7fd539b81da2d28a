import type { AppServices } from '../../src/services/AppServices';
import type { Keychain } from '../../src/services/device/keychain';
import { createFakeBarcodeCamera } from './barcodeCamera';
import { createFakeBiometrics } from './biometrics';
import { createBrowserFiles } from './browserFiles';
import { createBrowserPdfSharing } from './browserPdfSharing';
import { createBrowserPhotos } from './browserPhotos';
import { createBrowserPush } from './browserPush';
import { createFakeNetwork } from './network';
import { configurePreviewPage } from './previewPage';
import { createFakeScreenPrivacy } from './screenPrivacy';

const browserKeychain: Keychain = {
  getItem: async (key) => localStorage.getItem(`keychain:${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`keychain:${key}`),
};

/** Replaces the device services that a browser lacks. The console and the tests reach them as `standIns`. */
export function createBrowserStandIns(): Partial<AppServices> {
  configurePreviewPage();
  const network = createFakeNetwork();
  addEventListener('online', () => network.setConnected(true));
  addEventListener('offline', () => network.setConnected(false));

  const standIns = {
    network,
    keychain: browserKeychain,
    barcodeCamera: createFakeBarcodeCamera(),
    biometrics: createFakeBiometrics(),
    screenPrivacy: createFakeScreenPrivacy(),
    photos: createBrowserPhotos(),
    files: createBrowserFiles(),
    pdfSharing: createBrowserPdfSharing(),
    push: createBrowserPush(),
  };
  Object.assign(globalThis, { standIns });
  return standIns;
}
