import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

export type BiometricType = 'faceId' | 'touchId' | 'fingerprint' | 'face';

export interface BiometricPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Returns null if the device has no strong biometrics enrolled. */
  getEnrolledType: () => Promise<BiometricType | null>;
  /** Shows the system's prompt. Resolves to false if the user cancels it or is not recognized. */
  authenticateUser: (prompt: BiometricPrompt) => Promise<boolean>;
}

export const deviceBiometrics: Biometrics = {
  async getEnrolledType() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    const hasFingerprint = (await supportedAuthenticationTypesAsync()).includes(
      AuthenticationType.FINGERPRINT,
    );
    if (Platform.OS === 'ios') return hasFingerprint ? 'touchId' : 'faceId';
    return hasFingerprint ? 'fingerprint' : 'face';
  },

  async authenticateUser(prompt) {
    const { success } = await authenticateAsync({
      ...prompt,
      biometricsSecurityLevel: 'strong',
      // The device passcode must not open the app. An empty fallbackLabel hides its button on iOS.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
