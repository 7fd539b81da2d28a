export type Biometrics = object;

export const deviceBiometrics: Biometrics = {};
