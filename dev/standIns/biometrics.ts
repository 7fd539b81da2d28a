import type { Biometrics } from '../../src/services/device/biometrics';

export function createFakeBiometrics(): Biometrics {
  return {};
}
