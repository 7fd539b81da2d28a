import { type ReactElement, useState } from 'react';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useLocale } from '../../locales/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useAuth } from '../../session/AuthContext';
import { type PendingLogin, verifyLogin } from '../../session/requestCredentials';
import { CodeForm } from './CodeForm';
import { SignInLayout } from './SignInLayout';

interface TwoStepScreenProps {
  pendingLogin: PendingLogin;
  /** Signs in again, which makes the store send a new code. */
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function TwoStepScreen({ pendingLogin, onResend, onBack }: TwoStepScreenProps): ReactElement {
  const { getText } = useLocale();
  const services = useServices();
  const { beginSignIn } = useAuth();
  const [resendCount, setResendCount] = useState(0);
  useAndroidBackButton(onBack);

  async function submitCode(code: string): Promise<void> {
    await beginSignIn(pendingLogin.details.baseUrl, await verifyLogin(services, pendingLogin, code));
  }

  async function resendCode(): Promise<void> {
    await onResend();
    setResendCount(resendCount + 1);
  }

  return (
    <SignInLayout
      title={getText('login.code.title')}
      subtitle={getText('login.code.subtitle')}
      onBack={onBack}
    >
      <CodeForm key={resendCount} isResent={resendCount > 0} onVerify={submitCode} onResend={resendCode} />
    </SignInLayout>
  );
}
