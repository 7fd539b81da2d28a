import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createHttpTransport } from './api/transport';
import type { AppServices } from './AppServices';
import { deviceBarcodeCamera } from './device/barcodeCamera';
import { deviceBiometrics } from './device/biometrics';
import { deviceCrypto } from './device/crypto';
import { deviceFiles } from './device/files';
import { deviceHaptics } from './device/haptics';
import { deviceKeychain } from './device/keychain';
import { deviceNetwork } from './device/network';
import { devicePdfSharing } from './device/pdfSharing';
import { devicePhotos } from './device/photos';
import { deviceScreenPrivacy } from './device/screenPrivacy';
import { devicePush } from './push/devicePush';

export function createDeviceServices(): AppServices {
  return {
    transport: createHttpTransport(),
    storage: AsyncStorage,
    keychain: deviceKeychain,
    network: deviceNetwork,
    crypto: deviceCrypto,
    haptics: deviceHaptics,
    barcodeCamera: deviceBarcodeCamera,
    biometrics: deviceBiometrics,
    screenPrivacy: deviceScreenPrivacy,
    photos: devicePhotos,
    files: deviceFiles,
    pdfSharing: devicePdfSharing,
    push: devicePush,
    getDeviceLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  };
}
