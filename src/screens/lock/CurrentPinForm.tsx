import { type ReactElement, useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { countRemainingAttempts } from '../../session/pinRecord';
import { useSession } from '../../session/SessionProvider';
import { useAppSelector } from '../../store/hooks';
import { selectPinStatus } from '../../store/lock';
import { PinPad, type PinPadProps } from './PinPad';

interface CurrentPinFormProps extends Pick<PinPadProps, 'title' | 'hint' | 'extraKey' | 'footer'> {
  onVerified: () => void;
}

/** Verifies the PIN as soon as its last digit is entered. Each wrong one counts toward the sign-out. */
export function CurrentPinForm({ onVerified, ...padProps }: CurrentPinFormProps): ReactElement {
  const { getText } = useLocale();
  const { haptics } = useServices();
  const { lock } = useSession();
  const status = useAppSelector(selectPinStatus);
  const [pin, setPin] = useState('');
  const [hasKeychainError, setHasKeychainError] = useState(false);
  const isVerifying = pin.length === status.pinLength;

  async function handleChange(nextPin: string): Promise<void> {
    if (isVerifying) return;
    setPin(nextPin);
    setHasKeychainError(false);
    if (nextPin.length < status.pinLength) return;
    try {
      if (await lock.verifyPin(nextPin)) return onVerified();
    } catch {
      setHasKeychainError(true);
    }
    haptics.playFeedback('error');
    setPin('');
  }

  function describeFailure(): string | undefined {
    if (hasKeychainError) return getText('lock.checkFailed');
    if (status.failedAttemptCount === 0) return undefined;
    return getText('lock.wrongPin', { count: countRemainingAttempts(status) });
  }

  return (
    <PinPad
      {...padProps}
      error={describeFailure()}
      pin={pin}
      dotCount={status.pinLength}
      onChange={handleChange}
    />
  );
}
