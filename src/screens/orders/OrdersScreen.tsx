import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/NotificationBell';
import type { Option } from '../../components/Option';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../locales/LocaleProvider';
import type { OrdersSegment, TabScreenProps } from '../../navigation/types';
import { useCartsQuery } from '../../queries/carts';
import { selectDraftCount } from '../../store/drafts/selectors';
import { useAppSelector } from '../../store/hooks';
import { PAGE_PADDING } from '../../theme/metrics';
import { CartList } from '../carts/CartList';
import { DraftList } from '../drafts/DraftList';
import { OrderList } from './OrderList';

function appendCount(label: string, count: number, hasMore = false): string {
  if (count === 0) return label;
  return `${label} ${count}${hasMore ? '+' : ''}`;
}

export function OrdersScreen({ route, navigation: tabNavigation }: TabScreenProps<'Orders'>): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const draftCount = useAppSelector(selectDraftCount);
  const { items: carts = [], hasNextPage: hasMoreCarts } = useCartsQuery();
  const { segment = 'orders', date } = route.params ?? {};
  const segments: Option<OrdersSegment>[] = [
    { value: 'orders', label: getText('navigation.orders') },
    { value: 'drafts', label: appendCount(getText('drafts.title'), draftCount) },
    { value: 'carts', label: appendCount(getText('carts.title'), carts.length, hasMoreCarts) },
  ];

  return (
    <Screen
      title={getText('navigation.orders')}
      leading={null}
      actions={
        <>
          <Button
            isCompact
            icon="plus"
            label={getText('orders.newOrderShort')}
            accessibilityLabel={getText('orders.newOrder')}
            onPress={() => navigation.navigate('CustomerPicker')}
          />
          <NotificationBell />
        </>
      }
    >
      <SegmentedControl
        options={segments}
        value={segment}
        onChange={(value) => tabNavigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'orders' && (
        <OrderList key={date} date={date} onClearDate={() => tabNavigation.setParams({ date: undefined })} />
      )}
      {segment === 'drafts' && <DraftList />}
      {segment === 'carts' && <CartList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { marginHorizontal: PAGE_PADDING, marginBottom: 4 } });
