import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { LockGate } from '../screens/lock/LockGate';
import { LockSetupScreen } from '../screens/lock/LockSetupScreen';
import { LoginScreen } from '../screens/login/LoginScreen';
import { SignOutButton } from '../screens/settings/SignOutButton';
import { useServices } from '../services/ServicesContext';
import { AuthContext } from '../session/AuthContext';
import { createAuthController } from '../session/authController';
import { SessionProvider } from '../session/SessionProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { RecoveryScreen } from './RecoveryScreen';
import { SignedInApp } from './SignedInApp';

interface AuthGateProps {
  onStartDemo: () => Promise<void>;
  onExitDemo: () => void;
}

/** Shows Login, lock setup, or the signed-in app under its lock. */
export function AuthGate({ onStartDemo, onExitDemo }: AuthGateProps): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createAuthController(services));
  const state = useSyncExternalStore(controller.subscribe, controller.getState);

  useEffect(() => {
    void controller.restoreSession().then(SplashScreen.hide);
    return controller.closeSession;
  }, [controller]);

  const { beginSignIn, completeSignIn, signOut } = controller;
  return (
    <AuthContext
      value={{ beginSignIn, completeSignIn, signOut, startDemo: onStartDemo, exitDemo: onExitDemo }}
    >
      {state.status === 'restoreFailed' && (
        <RecoveryScreen onRetry={controller.restoreSession} secondaryAction={<SignOutButton />} />
      )}
      {state.status === 'signedOut' && <LoginScreen lastSignOut={state.lastSignOut} />}
      {state.status === 'lockSetup' && <LockSetupScreen />}
      {state.status === 'signedIn' && (
        <SessionProvider session={state.session}>
          <LockGate>
            <ErrorBoundary secondaryAction={<SignOutButton isDemo={state.session.connection.demo} />}>
              <SignedInApp />
            </ErrorBoundary>
          </LockGate>
        </SessionProvider>
      )}
    </AuthContext>
  );
}
