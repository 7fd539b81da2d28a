import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useLocale } from '../../locales/LocaleProvider';
import { useSession } from '../../session/SessionProvider';
import { useAppSelector } from '../../store/hooks';
import { selectPinStatus } from '../../store/lock';
import type { IconKey } from './Keypad';
import { useBiometricMethod } from './useBiometricMethod';

interface BiometricUnlock {
  /** Opens the prompt again. It is absent if biometrics are off or unavailable. */
  biometricKey?: IconKey;
  /** The sensor or the keychain gave an error. A cancelled prompt is not a failure. */
  hasFailed: boolean;
}

/** Opens the system's prompt when the lock first shows, if the user has switched biometrics on. */
export function useBiometricUnlock(): BiometricUnlock {
  const { getText } = useLocale();
  const { lock } = useSession();
  const method = useBiometricMethod();
  const isForeground = useIsForeground();
  const isAvailable = useAppSelector(selectPinStatus).isBiometricsEnabled && method !== null;
  const [hasFailed, setHasFailed] = useState(false);
  const hasPromptedRef = useRef(false);

  function openPrompt(): void {
    const prompt = {
      promptMessage: getText('lock.biometrics.unlockPrompt'),
      cancelLabel: getText('lock.biometrics.usePin'),
    };
    lock.unlockWithBiometrics(prompt).catch(() => setHasFailed(true));
  }

  const openFirstPrompt = useEffectEvent(openPrompt);
  useEffect(() => {
    // Some Android prompts send the app to the background, so one prompt on each return would never end.
    if (!isAvailable || !isForeground || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    openFirstPrompt();
  }, [isAvailable, isForeground]);

  if (!isAvailable) return { hasFailed };
  const label = getText('lock.biometrics.unlockWith', { name: method.name });
  return { hasFailed, biometricKey: { icon: method.icon, label, onPress: openPrompt } };
}
