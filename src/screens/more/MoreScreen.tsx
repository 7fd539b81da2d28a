import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { useIdentity } from '../../hooks/useIdentity';
import { useLocale } from '../../locales/LocaleProvider';
import { MENU_DESTINATIONS } from '../../navigation/destinations';
import { useSession } from '../../session/SessionProvider';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const { role } = useSession().connection;
  const { displayName, storeName } = useIdentity();

  return (
    <Screen title={getText('navigation.more')} leading={null}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={displayName}
            subtitle={`${getText(`enums.role.${role}`)} · ${storeName}`}
            leading={<Avatar name={displayName} />}
          />
        </RowGroup>
        <RowGroup>
          {MENU_DESTINATIONS.map(({ name, labelKey, icon }) => (
            <ListRow
              key={name}
              title={getText(labelKey)}
              leading={<Icon name={icon} />}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
