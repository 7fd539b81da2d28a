import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useLocale } from '../../locales/LocaleProvider';
import { useAppDispatch } from '../../store/hooks';
import { setLocked } from '../../store/lock';
import { SignInFrame } from '../login/SignInFrame';
import { CurrentPinForm } from './CurrentPinForm';
import { useBiometricUnlock } from './useBiometricUnlock';
import { useConfirmedSignOut } from './useConfirmedSignOut';

/** It names neither the store nor the user. */
export function LockScreen(): ReactElement {
  const { getText } = useLocale();
  const dispatch = useAppDispatch();
  const { biometricKey, hasFailed } = useBiometricUnlock();
  const confirmSignOut = useConfirmedSignOut(getText('lock.forgotTitle'), getText('lock.forgotMessage'));
  useAndroidBackButton(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SignInFrame>
      <CurrentPinForm
        title={getText('lock.enterPin')}
        hint={getText(hasFailed ? 'lock.biometrics.failed' : 'lock.lockedHint')}
        extraKey={biometricKey}
        footer={<Button variant="text" label={getText('lock.forgot')} onPress={confirmSignOut} />}
        onVerified={() => dispatch(setLocked(false))}
      />
    </SignInFrame>
  );
}
