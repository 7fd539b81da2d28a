import { type ReactElement, useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { useAuth } from '../../session/AuthContext';
import { SignInFrame } from '../login/SignInFrame';
import { BiometricsOffer } from './BiometricsOffer';
import { NewPinForm } from './NewPinForm';
import { type BiometricMethod, useBiometricMethod } from './useBiometricMethod';
import { useLockTimeout } from './useLockTimeout';

export function LockSetupScreen(): ReactElement {
  const { getText } = useLocale();
  const { completeSignIn, signOut } = useAuth();
  const method = useBiometricMethod();
  const [offer, setOffer] = useState<{ pin: string; method: BiometricMethod } | null>(null);
  // Whoever finds the device later must not be the one who chooses the PIN.
  useLockTimeout(() => void signOut('setupTimeout'));

  async function submitPin(pin: string): Promise<void> {
    if (method) setOffer({ pin, method });
    else await completeSignIn({ pin, isBiometricsEnabled: false });
  }

  if (offer) {
    return (
      <BiometricsOffer
        method={offer.method}
        onSubmit={(isBiometricsEnabled) => completeSignIn({ pin: offer.pin, isBiometricsEnabled })}
      />
    );
  }
  return (
    <SignInFrame onBack={() => signOut('requested')}>
      <NewPinForm title={getText('lock.choosePin')} onSubmit={submitPin} />
    </SignInFrame>
  );
}
