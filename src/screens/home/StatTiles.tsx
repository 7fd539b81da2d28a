import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Fill, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocale } from '../../locales/LocaleProvider';
import { openTab } from '../../navigation/actions';
import type { Dashboard } from '../../services/api/schema';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface StatTileProps {
  label: string;
  icon: IconName;
  /** Undefined until the first reply. */
  count: number | undefined;
  onPress: () => void;
}

function StatTile({ label, icon, count, onPress }: StatTileProps): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { formatNumber } = useLocale();

  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, isTablet && styles.tabletTile]}
    >
      <Row gap={4}>
        <Fill>
          <Text variant="stat" numberOfLines={1} adjustsFontSizeToFit>
            {count === undefined ? '–' : formatNumber(count)}
          </Text>
        </Fill>
        <View style={styles.iconFrame}>
          <Icon name={icon} size={18} color="text" />
        </View>
      </Row>
      <Row gap={0} style={styles.labelRow}>
        <Fill>
          <Text variant="label">{label}</Text>
        </Fill>
        <Icon name="chevron-right" size={16} color="text" />
      </Row>
    </Touchable>
  );
}

interface StatTilesProps {
  dashboard: Dashboard | undefined;
  isFromToday: boolean;
}

export function StatTiles({ dashboard, isFromToday }: StatTilesProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { getText, formatDate } = useLocale();

  return (
    <View style={styles.grid}>
      <StatTile
        label={getText('home.pendingCustomers')}
        icon="account-clock-outline"
        count={dashboard?.pendingCustomers}
        onPress={() => openTab({ screen: 'Customers', params: { status: 'pending' } })}
      />
      <StatTile
        label={
          dashboard && !isFromToday
            ? getText('home.ordersOnDate', { date: formatDate(dashboard.date) })
            : getText('home.ordersToday')
        }
        icon="clipboard-text-outline"
        count={dashboard?.ordersToday}
        onPress={() => openTab({ screen: 'Orders', params: { segment: 'orders', date: dashboard?.date } })}
      />
      <StatTile
        label={getText('home.openTickets')}
        icon="message-text-outline"
        count={dashboard?.openTickets}
        onPress={() => navigation.navigate('Tickets', { status: 'open' })}
      />
      <StatTile
        label={getText('home.abandonedCarts')}
        icon="cart-outline"
        count={dashboard?.abandonedCarts}
        onPress={() => openTab({ screen: 'Orders', params: { segment: 'carts' } })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: 10,
    paddingTop: 6,
    paddingBottom: 10,
    borderRadius: radii.card,
    backgroundColor: colors.statTile,
  },
  labelRow: { alignItems: 'flex-end' },
  tabletTile: { flexBasis: '20%' },
  iconFrame: { padding: 7, borderRadius: radii.pill, backgroundColor: colors.background },
}));
