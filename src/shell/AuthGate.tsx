import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { LoginScreen } from '../screens/login/LoginScreen';
import { useServices } from '../services/ServicesContext';
import { AuthContext } from '../session/AuthContext';
import { createAuthController } from '../session/authController';
import { SessionProvider } from '../session/SessionProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { SignedInApp } from './SignedInApp';

interface AuthGateProps {
  onStartDemo: () => Promise<void>;
  onExitDemo: () => void;
}

/** Shows Login or the signed-in app. */
export function AuthGate({ onStartDemo, onExitDemo }: AuthGateProps): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createAuthController(services));
  const state = useSyncExternalStore(controller.subscribe, controller.getState);

  useEffect(() => {
    void controller.restoreSession().then(SplashScreen.hide);
    return controller.closeSession;
  }, [controller]);

  const { signIn, signOut } = controller;
  return (
    <AuthContext value={{ signIn, signOut, startDemo: onStartDemo, exitDemo: onExitDemo }}>
      {state.status === 'restoreFailed' && <RecoveryScreen onRetry={controller.restoreSession} />}
      {state.status === 'signedOut' && <LoginScreen lastSignOut={state.lastSignOut} />}
      {state.status === 'signedIn' && (
        <SessionProvider session={state.session}>
          <SignedInApp />
        </SessionProvider>
      )}
    </AuthContext>
  );
}
