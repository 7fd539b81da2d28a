import { useIsFocused, useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Column } from '../../components/layout/Stack';
import { LastUpdated } from '../../components/lists/LastUpdated';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { NotificationBell } from '../../components/NotificationBell';
import { useIdentity } from '../../hooks/useIdentity';
import { useIsInteractive } from '../../hooks/useIsInteractive';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useLocale } from '../../locales/LocaleProvider';
import { useDashboardQuery } from '../../queries/dashboard';
import { useOrdersQuery } from '../../queries/orders';
import { refreshSession } from '../../session/refreshSession';
import { useSession } from '../../session/SessionProvider';
import { RecentDrafts } from '../drafts/RecentDrafts';
import { FirstSteps } from './FirstSteps';
import { LatestOrders } from './LatestOrders';
import { PermissionPrompt } from './PermissionPrompt';
import { SalesCard } from './SalesCard';
import { StatTiles } from './StatTiles';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { getText, language } = useLocale();
  const session = useSession();
  const isTablet = useIsTablet();
  const isWideWindow = useIsWideWindow();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isInteractive = useIsInteractive();
  const { firstName, storeName } = useIdentity();
  const {
    data: dashboard,
    dataUpdatedAt,
    isError,
    refetch,
  } = useDashboardQuery({ isPolling: isFocused && isInteractive && isOnline });
  const { items: orders = [] } = useOrdersQuery({});
  const today = dayjs().locale(language).format(getText('home.dateFormat'));
  // Counts that were cached on an earlier day must not pass for today's.
  const isFromToday = !dashboard || dayjs().isSame(dataUpdatedAt, 'day');

  return (
    <Screen
      isFullWidth={isWideWindow}
      title={getText('home.greeting', { name: firstName })}
      subtitle={`${storeName} · ${today}`}
      leading={isTablet ? null : <Logo size={40} />}
      actions={<NotificationBell />}
    >
      <ScrollContent onRefresh={() => refreshSession(session)}>
        {isError && isOnline && (
          <Notice
            tone="warning"
            title={getText('home.refreshFailed')}
            action={<Button variant="text" label={getText('common.retry')} onPress={refetch} />}
          />
        )}
        <FirstSteps />
        <StatTiles dashboard={dashboard} isFromToday={isFromToday} />
        <Button
          icon="plus"
          label={getText('orders.newOrder')}
          onPress={() => navigation.navigate('CustomerPicker')}
        />
        <PermissionPrompt />
        <View style={[styles.sections, isWideWindow && styles.columns]}>
          <Column gap={12} style={isWideWindow && styles.column}>
            <RecentDrafts />
            {dashboard && <SalesCard salesByDay={dashboard.salesByDay} isFromToday={isFromToday} />}
          </Column>
          {orders.length > 0 && (
            <View style={isWideWindow && styles.column}>
              <LatestOrders orders={orders} />
            </View>
          )}
        </View>
        {dashboard && <LastUpdated timestampMs={dataUpdatedAt} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { rowGap: 12, columnGap: 16 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
