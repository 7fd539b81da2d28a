import { createTestEnvironment } from '../../test/app/environment';
import { buildPinRecord } from './pinRecord';

describe('buildPinRecord', () => {
  const { crypto } = createTestEnvironment().services;
  const lockSettings = { pin: '2580', isBiometricsEnabled: false };

  it('holds the SHA-256 digest of the salt and the PIN, and not the PIN', async () => {
    expect(await buildPinRecord({ ...crypto, generateUuid: () => 'salt' }, lockSettings)).toEqual({
      salt: 'salt',
      hash: '46f4b765c99325f7a52bd6a9b4a412e4d44a3d759c222e6d580d222d22244935',
      pinLength: 4,
      failedAttemptCount: 0,
      isBiometricsEnabled: false,
    });
  });

  it('gives one PIN a new hash each time', async () => {
    const firstRecord = await buildPinRecord(crypto, lockSettings);
    const secondRecord = await buildPinRecord(crypto, lockSettings);

    expect(secondRecord.hash).not.toBe(firstRecord.hash);
  });
});
