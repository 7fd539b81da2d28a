import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { useConfirmation } from '../../components/overlays/ConfirmationProvider';
import { useIdentity } from '../../hooks/useIdentity';
import { useLocale } from '../../locales/LocaleProvider';
import { useAuth } from '../../session/AuthContext';
import { useSession } from '../../session/SessionProvider';

export function ConnectionSection(): ReactElement {
  const { getText } = useLocale();
  const { connection } = useSession();
  const { storeName } = useIdentity();
  const { signOut, exitDemo } = useAuth();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('settings.signOutTitle'),
      message: getText('settings.signOutMessage'),
      confirmLabel: getText('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut('requested');
  }

  return (
    <>
      <SectionHeader title={getText('settings.connectedStore')} />
      <RowGroup>
        <ListRow
          title={storeName}
          subtitle={connection.demo ? getText('settings.demoStore') : connection.baseUrl}
          leading={<Icon name="storefront-outline" />}
        />
        <ListRow
          title={connection.username}
          subtitle={getText(`enums.role.${connection.role}`)}
          leading={<Icon name="account-outline" />}
        />
      </RowGroup>
      <Button
        variant="danger"
        icon="logout"
        label={getText('settings.signOut')}
        onPress={connection.demo ? exitDemo : confirmSignOut}
      />
    </>
  );
}
