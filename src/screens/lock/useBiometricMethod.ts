import { useEffect, useState } from 'react';
import type { IconName } from '../../components/Icon';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useLocale } from '../../locales/LocaleProvider';
import type { BiometricType } from '../../services/device/biometrics';
import { useServices } from '../../services/ServicesContext';

export interface BiometricMethod {
  /** "Face ID" or "your fingerprint", for use inside a sentence. */
  name: string;
  icon: IconName;
  /** Shows the system's prompt, to prove that the method works before it is switched on. */
  confirmUser: () => Promise<boolean>;
}

const ICONS: Record<BiometricType, IconName> = {
  faceId: 'face-recognition',
  face: 'face-recognition',
  touchId: 'fingerprint',
  fingerprint: 'fingerprint',
};

/** Returns null while the device has no biometrics to offer. */
export function useBiometricMethod(): BiometricMethod | null {
  const { getText } = useLocale();
  const { biometrics } = useServices();
  const isForeground = useIsForeground();
  const [type, setType] = useState<BiometricType | null>(null);

  useEffect(() => {
    // The enrollment can change in the system settings.
    if (isForeground) biometrics.getEnrolledType().then(setType, () => setType(null));
  }, [biometrics, isForeground]);

  if (type === null) return null;
  const prompt = {
    promptMessage: getText('lock.biometrics.confirmPrompt'),
    cancelLabel: getText('common.cancel'),
  };
  return {
    name: getText(`lock.biometrics.name.${type}`),
    icon: ICONS[type],
    confirmUser: () => biometrics.authenticateUser(prompt).catch(() => false),
  };
}
