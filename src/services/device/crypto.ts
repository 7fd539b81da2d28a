import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export interface Cryptography {
  generateUuid: () => string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText: (text: string) => Promise<string>;
}

export const deviceCrypto: Cryptography = {
  generateUuid: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
