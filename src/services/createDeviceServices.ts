import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createHttpTransport } from './api/transport';
import type { AppServices } from './AppServices';
import { deviceBarcodeCamera } from './device/barcodeCamera';
import { deviceCrypto } from './device/crypto';
import { deviceHaptics } from './device/haptics';
import { deviceKeychain } from './device/keychain';
import { deviceNetwork } from './device/network';

export function createDeviceServices(): AppServices {
  return {
    transport: createHttpTransport(),
    storage: AsyncStorage,
    keychain: deviceKeychain,
    network: deviceNetwork,
    crypto: deviceCrypto,
    haptics: deviceHaptics,
    barcodeCamera: deviceBarcodeCamera,
    getDeviceLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  };
}
