import { revokeToken } from '../services/api/auth';
import { createApiClient } from '../services/api/client';
import type { AppServices } from '../services/AppServices';
import {
  clearCredentials,
  type Credentials,
  readCredentials,
  type StoreConnection,
  writeCredentials,
} from './credentials';
import { openSession, type Session } from './openSession';

export type SignOutReason = 'requested' | 'expired';

export interface LastSignOut {
  reason: SignOutReason;
  connection: StoreConnection;
}

export type AuthState =
  | { status: 'restoring' }
  /** The keychain or the storage could not be read. The user is still signed in. */
  | { status: 'restoreFailed' }
  | { status: 'signedOut'; lastSignOut?: LastSignOut }
  | { status: 'signedIn'; session: Session };

export interface AuthController {
  getState: () => AuthState;
  subscribe: (listener: () => void) => () => void;
  restoreSession: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: (reason: SignOutReason) => Promise<void>;
  /** Closes the session and keeps the credentials, as when the app quits. */
  closeSession: () => void;
}

export function createAuthController(services: AppServices): AuthController {
  const listeners = new Set<() => void>();
  let state: AuthState = { status: 'restoring' };

  function setState(nextState: AuthState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function closeSession(): void {
    if (state.status === 'signedIn') state.session.close();
  }

  async function startSession(credentials: Credentials): Promise<void> {
    const session = await openSession(services, credentials, () => void signOut('expired'));
    setState({ status: 'signedIn', session });
  }

  async function restoreSession(): Promise<void> {
    setState({ status: 'restoring' });
    try {
      const credentials = await readCredentials(services);
      if (credentials) await startSession(credentials);
      else setState({ status: 'signedOut' });
    } catch {
      setState({ status: 'restoreFailed' });
    }
  }

  async function signIn(credentials: Credentials): Promise<void> {
    await writeCredentials(services, credentials);
    await startSession(credentials);
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    if (state.status !== 'signedIn') return;
    const { connection, token, saveDrafts } = state.session;
    closeSession();
    const client = createApiClient({ baseUrl: connection.baseUrl, transport: services.transport, token });
    revokeToken(client).catch(() => undefined);
    await Promise.allSettled([clearCredentials(services), saveDrafts()]);
    setState({ status: 'signedOut', lastSignOut: { reason, connection } });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreSession,
    signIn,
    signOut,
    closeSession,
  };
}
