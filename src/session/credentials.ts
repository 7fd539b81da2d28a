import type { Role } from '../services/api/schema';
import type { AppServices } from '../services/AppServices';
import { clearCache } from '../services/cacheStorage';
import { removePinRecord } from './pinRecord';

const CONNECTION_KEY = 'connection';
const TOKEN_KEY = 'token';

export interface StoreConnection {
  /** Unique to one sign-in. */
  id: string;
  baseUrl: string;
  userId: number;
  username: string;
  role: Role;
  demo: boolean;
  connectedAt: string;
}

export interface Credentials {
  connection: StoreConnection;
  token: string;
}

type CredentialServices = Pick<AppServices, 'storage' | 'keychain'>;

/** Returns null if nobody is signed in. Rejects if the keychain cannot be read. */
export async function readCredentials({
  storage,
  keychain,
}: CredentialServices): Promise<Credentials | null> {
  // On iOS the keychain survives a reinstall and the storage does not, so the storage decides.
  const connectionJson = await storage.getItem(CONNECTION_KEY);
  if (connectionJson === null) return null;
  const token = await keychain.getItem(TOKEN_KEY);
  return token === null ? null : { connection: JSON.parse(connectionJson) as StoreConnection, token };
}

/** Removes the credentials, the PIN and every cache. Drafts stay. */
export async function clearCredentials({ storage, keychain }: CredentialServices): Promise<void> {
  await Promise.all([
    storage.removeItem(CONNECTION_KEY),
    keychain.removeItem(TOKEN_KEY),
    removePinRecord(keychain),
    clearCache(storage),
  ]);
}

export function writeConnection({ storage }: CredentialServices, connection: StoreConnection): Promise<void> {
  return storage.setItem(CONNECTION_KEY, JSON.stringify(connection));
}

export async function writeCredentials(
  services: CredentialServices,
  { connection, token }: Credentials,
): Promise<void> {
  // An interrupted sign-out may have left another user's data behind.
  await clearCredentials(services);
  await services.keychain.setItem(TOKEN_KEY, token);
  await writeConnection(services, connection);
}
