import type { AppServices } from '../services/AppServices';
import type { BiometricPrompt } from '../services/device/biometrics';
import type { AppStore } from '../store/createAppStore';
import { setLocked, setPinStatus } from '../store/lock';
import {
  buildPinRecord,
  countRemainingAttempts,
  hashPin,
  type PinRecord,
  readPinRecord,
  writePinRecord,
} from './pinRecord';

/** On a keychain error each function rejects, and the app stays as it was. */
export interface AppLock {
  /** Uses up one attempt. A correct PIN restores them all. */
  verifyPin: (pin: string) => Promise<boolean>;
  unlockWithBiometrics: (prompt: BiometricPrompt) => Promise<void>;
  changePin: (pin: string) => Promise<void>;
  setBiometricsEnabled: (isBiometricsEnabled: boolean) => Promise<void>;
}

export async function openAppLock(
  { keychain, crypto, biometrics }: AppServices,
  store: AppStore,
  onLockout: () => void,
): Promise<AppLock> {
  function publishStatus({ pinLength, failedAttemptCount, isBiometricsEnabled }: PinRecord): void {
    store.dispatch(setPinStatus({ pinLength, failedAttemptCount, isBiometricsEnabled }));
  }

  async function loadRecord(): Promise<PinRecord> {
    const record = await readPinRecord(keychain);
    if (!record) throw new Error('The keychain has no PIN record');
    return record;
  }

  async function saveRecord(record: PinRecord): Promise<void> {
    await writePinRecord(keychain, record);
    publishStatus(record);
  }

  const storedRecord = await readPinRecord(keychain);
  if (storedRecord) publishStatus(storedRecord);

  return {
    async verifyPin(pin) {
      const record = await loadRecord();
      // The attempt is stored as failed before the comparison, so that a kill gives no free guess.
      const failedRecord = { ...record, failedAttemptCount: record.failedAttemptCount + 1 };
      await writePinRecord(keychain, failedRecord);

      if (countRemainingAttempts(record) > 0 && (await hashPin(crypto, pin, record.salt)) === record.hash) {
        await saveRecord({ ...record, failedAttemptCount: 0 });
        return true;
      }
      publishStatus(failedRecord);
      if (countRemainingAttempts(failedRecord) === 0) onLockout();
      return false;
    },

    async unlockWithBiometrics(prompt) {
      if (!(await loadRecord()).isBiometricsEnabled || !(await biometrics.authenticateUser(prompt))) return;
      // The record is read again, since a sign-out may have removed it while the prompt was open.
      await saveRecord({ ...(await loadRecord()), failedAttemptCount: 0 });
      store.dispatch(setLocked(false));
    },

    async changePin(pin) {
      const { isBiometricsEnabled } = await loadRecord();
      await saveRecord(await buildPinRecord(crypto, { pin, isBiometricsEnabled }));
    },

    async setBiometricsEnabled(isBiometricsEnabled) {
      await saveRecord({ ...(await loadRecord()), isBiometricsEnabled });
    },
  };
}
