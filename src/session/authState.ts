import type { Credentials, StoreConnection } from './credentials';
import type { Session } from './openSession';

export type SignOutReason = 'requested' | 'expired' | 'lockout' | 'setupTimeout';

export interface LastSignOut {
  reason: SignOutReason;
  /** Fills in Login. It is absent if whoever holds the device has not passed the lock. */
  connection?: StoreConnection;
}

export type AuthState =
  | { status: 'restoring' }
  /** The keychain or the storage could not be read. The user is still signed in. */
  | { status: 'restoreFailed' }
  | { status: 'signedOut'; lastSignOut?: LastSignOut }
  /** The credentials stay in memory until a PIN is chosen, so a kill here leads back to Login. */
  | { status: 'lockSetup'; credentials: Credentials }
  | { status: 'signedIn'; session: Session };
