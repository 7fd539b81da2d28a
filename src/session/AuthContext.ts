import { createRequiredContext } from '../utils/createRequiredContext';
import type { AuthController } from './authController';

interface AuthActions extends Pick<AuthController, 'beginSignIn' | 'completeSignIn' | 'signOut'> {
  startDemo: () => Promise<void>;
  exitDemo: () => void;
}

export const [AuthContext, useAuth] = createRequiredContext<AuthActions>('AuthContext');
