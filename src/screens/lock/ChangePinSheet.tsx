import { type ReactElement, useState } from 'react';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import { useLocale } from '../../locales/LocaleProvider';
import { useSession } from '../../session/SessionProvider';
import { CurrentPinForm } from './CurrentPinForm';
import { NewPinForm } from './NewPinForm';

export function ChangePinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { getText } = useLocale();
  const { lock } = useSession();
  const [isVerified, setIsVerified] = useState(false);

  async function savePin(pin: string): Promise<void> {
    await lock.changePin(pin);
    onClose();
    showToast({ title: getText('lock.pinChanged') });
  }

  return (
    <Sheet title={getText('lock.changePin')} onClose={onClose}>
      {isVerified ? (
        <NewPinForm title={getText('lock.chooseNewPin')} onSubmit={savePin} />
      ) : (
        <CurrentPinForm
          title={getText('lock.enterCurrentPin')}
          hint={getText('lock.confirmHint')}
          onVerified={() => setIsVerified(true)}
        />
      )}
    </Sheet>
  );
}
