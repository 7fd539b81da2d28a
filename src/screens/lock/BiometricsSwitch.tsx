import { type ReactElement, useState } from 'react';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { useLocale } from '../../locales/LocaleProvider';
import { useSession } from '../../session/SessionProvider';
import { useAppSelector } from '../../store/hooks';
import { selectPinStatus } from '../../store/lock';
import { CurrentPinForm } from './CurrentPinForm';
import type { BiometricMethod } from './useBiometricMethod';

/** Switching biometrics on adds a way past the lock, so it asks for the PIN. */
export function BiometricsSwitch({ method }: { method: BiometricMethod }): ReactElement {
  const { getText } = useLocale();
  const { lock } = useSession();
  const showError = useErrorToast();
  const { isBiometricsEnabled } = useAppSelector(selectPinStatus);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getText('lock.biometrics.unlockWith', { name: method.name });

  function handleChange(isEnabled: boolean): void {
    if (isEnabled) setIsSheetOpen(true);
    else lock.setBiometricsEnabled(false).catch(showError);
  }

  async function enableBiometrics(): Promise<void> {
    setIsSheetOpen(false);
    if (await method.confirmUser()) await lock.setBiometricsEnabled(true).catch(showError);
  }

  return (
    <>
      <SwitchRow title={title} icon={method.icon} value={isBiometricsEnabled} onChange={handleChange} />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <CurrentPinForm
            title={getText('lock.enterCurrentPin')}
            hint={getText('lock.confirmHint')}
            onVerified={enableBiometrics}
          />
        </Sheet>
      )}
    </>
  );
}
