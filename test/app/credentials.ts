import { DEV_STORE_URL } from '../../dev/storeUrl';
import { createAuthSession } from '../../src/demo/authSessions';
import { writeCredentials } from '../../src/session/credentials';
import { buildPinRecord, writePinRecord } from '../../src/session/pinRecord';
import { buildCredentials } from '../../src/session/requestCredentials';
import { createRevocationList } from '../../src/session/revocations';
import type { TestEnvironment } from './environment';

export const TEST_PIN = '2580';

/** Leaves the phone as an earlier sign-in and lock setup would. */
export async function storeCredentials(
  { store, services }: TestEnvironment,
  accountId = store.data.accounts[0].id,
  lockSettings = { pin: TEST_PIN, isBiometricsEnabled: false },
) {
  const { token, revocationToken } = createAuthSession(store.data, accountId);
  const credentials = await buildCredentials(services, DEV_STORE_URL, token);
  const connectionId = credentials.connection.id;
  await createRevocationList(services).addRevocation({
    connectionId,
    baseUrl: DEV_STORE_URL,
    revocationToken,
  });
  await writeCredentials(services, credentials);
  await writePinRecord(services.keychain, await buildPinRecord(services.crypto, lockSettings));
  return credentials;
}
