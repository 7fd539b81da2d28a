import type { Transport } from './api/transport';
import type { BarcodeCamera } from './device/barcodeCamera';
import type { Cryptography } from './device/crypto';
import type { Haptics } from './device/haptics';
import type { Keychain } from './device/keychain';
import type { NetworkMonitor } from './device/network';
import type { KeyValueStorage } from './device/storage';

/** Everything outside the JavaScript process that the app uses. The entry point hands it to `App`. */
export interface AppServices {
  transport: Transport;
  storage: KeyValueStorage;
  keychain: Keychain;
  network: NetworkMonitor;
  crypto: Cryptography;
  haptics: Haptics;
  barcodeCamera: BarcodeCamera;
  /** Returns the device's language codes, the preferred one first. */
  getDeviceLanguages: () => (string | null)[];
}
