import type { Cryptography } from '../services/device/crypto';
import type { Keychain } from '../services/device/keychain';
import type { PinStatus } from '../store/lock';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;

const PIN_KEY = 'pin';

export interface PinRecord extends PinStatus {
  salt: string;
  hash: string;
}

export interface LockSettings {
  pin: string;
  isBiometricsEnabled: boolean;
}

export function hashPin(crypto: Cryptography, pin: string, salt: string): Promise<string> {
  return crypto.hashText(`${salt}:${pin}`);
}

export async function buildPinRecord(
  crypto: Cryptography,
  { pin, isBiometricsEnabled }: LockSettings,
): Promise<PinRecord> {
  const salt = crypto.generateUuid();
  const hash = await hashPin(crypto, pin, salt);
  return { salt, hash, pinLength: pin.length, failedAttemptCount: 0, isBiometricsEnabled };
}

/** Returns null if no PIN is set. Rejects if the keychain cannot be read. */
export async function readPinRecord(keychain: Keychain): Promise<PinRecord | null> {
  return JSON.parse((await keychain.getItem(PIN_KEY)) ?? 'null') as PinRecord | null;
}

export function writePinRecord(keychain: Keychain, record: PinRecord): Promise<void> {
  return keychain.setItem(PIN_KEY, JSON.stringify(record));
}

export function removePinRecord(keychain: Keychain): Promise<void> {
  return keychain.removeItem(PIN_KEY);
}

export function countRemainingAttempts({ failedAttemptCount }: PinStatus): number {
  return Math.max(0, MAX_PIN_ATTEMPTS - failedAttemptCount);
}
