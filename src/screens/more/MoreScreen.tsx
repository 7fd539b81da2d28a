import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { NotificationBell } from '../../components/NotificationBell';
import { useIdentity } from '../../hooks/useIdentity';
import { useLocale } from '../../locales/LocaleProvider';
import { useDestinationBadge } from '../../navigation/useDestinationBadge';
import { useMenuDestinations } from '../../navigation/useMenuDestinations';
import { useSession } from '../../session/SessionProvider';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const { role } = useSession().connection;
  const { displayName, storeName } = useIdentity();
  const destinations = useMenuDestinations();
  const getBadge = useDestinationBadge();

  return (
    <Screen title={getText('navigation.more')} leading={null} actions={<NotificationBell />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={displayName}
            subtitle={`${getText(`enums.role.${role}`)} · ${storeName}`}
            leading={<Avatar name={displayName} />}
          />
        </RowGroup>
        <RowGroup>
          {destinations.map(({ name, labelKey, icon }) => (
            <ListRow
              key={name}
              title={getText(labelKey)}
              leading={<Icon name={icon} />}
              trailing={<CountBadge count={getBadge(name).count} />}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
