import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Logo } from '../../components/Logo';
import { useIdentity } from '../../hooks/useIdentity';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocale } from '../../locales/LocaleProvider';
import { refreshSession } from '../../session/refreshSession';
import { useSession } from '../../session/SessionProvider';
import { RecentDrafts } from '../drafts/RecentDrafts';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { getText, language } = useLocale();
  const session = useSession();
  const isTablet = useIsTablet();
  const { firstName, storeName } = useIdentity();
  const today = dayjs().locale(language).format(getText('home.dateFormat'));

  return (
    <Screen
      title={getText('home.greeting', { name: firstName })}
      subtitle={`${storeName} · ${today}`}
      leading={isTablet ? null : <Logo size={40} />}
    >
      <ScrollContent onRefresh={() => refreshSession(session)}>
        <Button
          icon="plus"
          label={getText('orders.newOrder')}
          onPress={() => navigation.navigate('CustomerPicker')}
        />
        <RecentDrafts />
      </ScrollContent>
    </Screen>
  );
}
