import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { useIdentity } from '../../hooks/useIdentity';
import { useLocale } from '../../locales/LocaleProvider';
import { useSession } from '../../session/SessionProvider';
import { SignOutButton } from './SignOutButton';

export function ConnectionSection(): ReactElement {
  const { getText } = useLocale();
  const { connection } = useSession();
  const { storeName } = useIdentity();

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
      <SignOutButton isDemo={connection.demo} />
    </>
  );
}
