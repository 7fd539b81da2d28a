import type { Biometrics, BiometricType } from '../../src/services/device/biometrics';

export interface FakeBiometrics extends Biometrics {
  enrolledType: BiometricType | null;
  /** The result of each prompt. */
  isUserRecognized: boolean;
  promptCount: number;
}

/** A device without biometrics, until `enrolledType` is set. */
export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    enrolledType: null,
    isUserRecognized: true,
    promptCount: 0,
    getEnrolledType: async () => biometrics.enrolledType,
    async authenticateUser() {
      biometrics.promptCount += 1;
      return biometrics.isUserRecognized;
    },
  };
  return biometrics;
}
