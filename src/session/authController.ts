import type { LoginResponse, Role } from '../services/api/schema';
import type { AppServices } from '../services/AppServices';
import { selectIsLocked, setLocked } from '../store/lock';
import type { AuthState, LastSignOut, SignOutReason } from './authState';
import { type Credentials, readCredentials, writeConnection, writeCredentials } from './credentials';
import { eraseLocalData } from './eraseLocalData';
import { openSession, type Session } from './openSession';
import {
  buildPinRecord,
  countRemainingAttempts,
  type LockSettings,
  readPinRecord,
  writePinRecord,
} from './pinRecord';
import { buildCredentials } from './requestCredentials';
import { retryWhileOnline } from './retryWhileOnline';
import { createRevocationList } from './revocations';

export interface AuthController {
  getState: () => AuthState;
  subscribe: (listener: () => void) => () => void;
  restoreSession: () => Promise<void>;
  /** Takes the tokens that the store issued, and leads to lock setup. */
  beginSignIn: (baseUrl: string, response: LoginResponse) => Promise<void>;
  /** Stores the credentials with their lock, and opens the session. */
  completeSignIn: (lockSettings: LockSettings) => Promise<void>;
  signOut: (reason: SignOutReason) => Promise<void>;
  /** Stops all work and keeps the credentials, as when the app quits. */
  closeSession: () => void;
}

export function createAuthController(services: AppServices): AuthController {
  const listeners = new Set<() => void>();
  const revocations = createRevocationList(services);
  let state: AuthState = { status: 'restoring' };
  let currentConnectionId: string | undefined;
  let stopRevoking: (() => void) | undefined;
  let lastErasure = Promise.resolve();

  function setState(nextState: AuthState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function startRevoking(): void {
    stopRevoking?.();
    stopRevoking = retryWhileOnline(services.network, () =>
      revocations.revokeEndedSignIns(() => currentConnectionId),
    );
  }

  function enterSignedOutState(lastSignOut?: LastSignOut): Promise<void> {
    currentConnectionId = undefined;
    setState({ status: 'signedOut', lastSignOut });
    lastErasure = eraseLocalData(services);
    startRevoking();
    return lastErasure;
  }

  async function updateRole(role: Role): Promise<void> {
    if (state.status !== 'signedIn' || state.session.connection.role === role) return;
    const connection = { ...state.session.connection, role };
    setState({ status: 'signedIn', session: { ...state.session, connection } });
    await writeConnection(services, connection);
  }

  function createSession(credentials: Credentials): Promise<Session> {
    return openSession(services, credentials, {
      onUnauthorized: () => void signOut('expired'),
      onLockout: () => void signOut('lockout'),
      onRoleFetched: updateRole,
    });
  }

  async function openStoredSession(): Promise<void> {
    const credentials = await readCredentials(services);
    // A reinstall or an interrupted sign-out may have left data to erase and a token to revoke.
    if (!credentials) return enterSignedOutState();

    const { id, demo } = credentials.connection;
    if (!demo) {
      const pinRecord = await readPinRecord(services.keychain);
      if (!pinRecord) return enterSignedOutState();
      if (countRemainingAttempts(pinRecord) === 0) return enterSignedOutState({ reason: 'lockout' });
    }

    const session = await createSession(credentials);
    if (demo) session.store.dispatch(setLocked(false));
    currentConnectionId = id;
    setState({ status: 'signedIn', session });
    startRevoking();
  }

  async function restoreSession(): Promise<void> {
    setState({ status: 'restoring' });
    await openStoredSession().catch(() => setState({ status: 'restoreFailed' }));
  }

  async function beginSignIn(baseUrl: string, { token, revocationToken }: LoginResponse): Promise<void> {
    const credentials = await buildCredentials(services, baseUrl, token);
    currentConnectionId = credentials.connection.id;
    await revocations.addRevocation({ connectionId: currentConnectionId, baseUrl, revocationToken });
    setState({ status: 'lockSetup', credentials });
  }

  async function completeSignIn(lockSettings: LockSettings): Promise<void> {
    if (state.status !== 'lockSetup') return;
    const { credentials } = state;
    await lastErasure;
    await writeCredentials(services, credentials);
    await writePinRecord(services.keychain, await buildPinRecord(services.crypto, lockSettings));
    const session = await createSession(credentials);

    const wasSetupCancelled = currentConnectionId !== credentials.connection.id;
    if (wasSetupCancelled) {
      session.close();
      return enterSignedOutState();
    }
    session.store.dispatch(setLocked(false));
    setState({ status: 'signedIn', session });
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    if (state.status === 'restoreFailed') {
      await enterSignedOutState();
    } else if (state.status === 'lockSetup') {
      const { connection } = state.credentials;
      await enterSignedOutState(reason === 'requested' ? { reason, connection } : { reason });
    } else if (state.status === 'signedIn') {
      const { connection, store, close, saveDrafts } = state.session;
      const hasPassedLock = reason !== 'lockout' && !selectIsLocked(store.getState());
      close();
      await Promise.all([
        saveDrafts(),
        enterSignedOutState(hasPassedLock ? { reason, connection } : { reason }),
      ]);
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreSession,
    beginSignIn,
    completeSignIn,
    signOut,
    closeSession() {
      stopRevoking?.();
      if (state.status === 'signedIn') state.session.close();
    },
  };
}
