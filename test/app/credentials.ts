import { DEV_STORE_URL } from '../../dev/storeUrl';
import { writeCredentials } from '../../src/session/credentials';
import { buildCredentials } from '../../src/session/requestCredentials';
import type { TestEnvironment } from './environment';

/** Leaves the phone as an earlier sign-in would. */
export async function storeCredentials(
  { store, services }: TestEnvironment,
  accountId = store.data.accounts[0].id,
) {
  const credentials = await buildCredentials(services, DEV_STORE_URL, store.issueToken(accountId));
  await writeCredentials(services, credentials);
  return credentials;
}
