import { type ReactElement, useState } from 'react';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { useLocale } from '../../locales/LocaleProvider';
import { LOCK_TIMEOUT_MINUTES } from '../../session/lockTimeout';
import { MAX_PIN_ATTEMPTS } from '../../session/pinRecord';
import { useSession } from '../../session/SessionProvider';
import { BiometricsSwitch } from '../lock/BiometricsSwitch';
import { ChangePinSheet } from '../lock/ChangePinSheet';
import { useBiometricMethod } from '../lock/useBiometricMethod';

function LockControls(): ReactElement {
  const { getText } = useLocale();
  const method = useBiometricMethod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          title={getText('lock.changePin')}
          leading={<Icon name="dialpad" />}
          onPress={() => setIsSheetOpen(true)}
        />
        {method && <BiometricsSwitch method={method} />}
      </RowGroup>
      <Hint
        text={getText('lock.sectionHint', { minutes: LOCK_TIMEOUT_MINUTES, attempts: MAX_PIN_ATTEMPTS })}
      />
      {isSheetOpen && <ChangePinSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function LockSection(): ReactElement {
  const { getText } = useLocale();
  const { connection } = useSession();

  return (
    <>
      <SectionHeader title={getText('lock.section')} />
      {connection.demo ? (
        <RowGroup>
          <ListRow
            title={getText('lock.demoTitle')}
            subtitle={getText('lock.demoHint')}
            leading={<Icon name="lock-open-variant-outline" />}
          />
        </RowGroup>
      ) : (
        <LockControls />
      )}
    </>
  );
}
