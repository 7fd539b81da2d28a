import type { Transport } from './api/transport';
import type { BarcodeCamera } from './device/barcodeCamera';
import type { Biometrics } from './device/biometrics';
import type { Cryptography } from './device/crypto';
import type { Files } from './device/files';
import type { Haptics } from './device/haptics';
import type { Keychain } from './device/keychain';
import type { NetworkMonitor } from './device/network';
import type { PdfSharing } from './device/pdfSharing';
import type { Photos } from './device/photos';
import type { ScreenPrivacy } from './device/screenPrivacy';
import type { KeyValueStorage } from './device/storage';
import type { PushServices } from './push/PushServices';

/** Everything outside the JavaScript process that the app uses. The entry point hands it to `App`. */
export interface AppServices {
  transport: Transport;
  storage: KeyValueStorage;
  keychain: Keychain;
  network: NetworkMonitor;
  crypto: Cryptography;
  haptics: Haptics;
  barcodeCamera: BarcodeCamera;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  photos: Photos;
  files: Files;
  pdfSharing: PdfSharing;
  push: PushServices;
  /** Returns the device's language codes, the preferred one first. */
  getDeviceLanguages: () => (string | null)[];
}
