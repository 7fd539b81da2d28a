import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { ErrorMessage } from '../../components/layout/StateMessage';
import { ListRow } from '../../components/lists/ListRow';
import { ListSkeleton } from '../../components/lists/ListSkeleton';
import { OrderStatusBadge } from '../../components/OrderCard';
import { Text } from '../../components/Text';
import { parseDecimal } from '../../domain/money';
import { useLocale } from '../../locales/LocaleProvider';
import { useOrdersQuery } from '../../queries/orders';
import type { OrderSummary } from '../../services/api/schema';

const INITIAL_ORDER_COUNT = 5;
const ORDER_COUNT_STEP = 15;

function OrderRow({ order }: { order: OrderSummary }): ReactElement {
  const navigation = useNavigation();
  const { getText, formatDay, formatMoney } = useLocale();
  return (
    <ListRow
      title={getText('orders.title', { number: order.id })}
      subtitle={`${formatDay(order.createdAt)} · ${getText('orders.lineCount', { count: order.lineCount })}`}
      trailing={
        <Column gap={2} style={styles.amount}>
          <Text weight="bold" isNumeric>
            {formatMoney(parseDecimal(order.total))}
          </Text>
          <OrderStatusBadge status={order.status} />
        </Column>
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}

function OrderRows({ customerId }: { customerId: number }): ReactElement {
  const { getText } = useLocale();
  const query = useOrdersQuery({ customer_id: customerId });
  const [visibleCount, setVisibleCount] = useState(INITIAL_ORDER_COUNT);
  const { items: orders, error, refetch } = query;
  if (!orders) return error ? <ErrorMessage error={error} onRetry={refetch} /> : <ListSkeleton />;
  if (orders.length === 0) return <Text color="mutedText">{getText('customers.noOrders')}</Text>;

  const showMoreOrders = (): void => {
    const nextCount = visibleCount + ORDER_COUNT_STEP;
    setVisibleCount(nextCount);
    if (nextCount > orders.length) query.loadNextPage();
  };
  return (
    <RowGroup>
      {orders.slice(0, visibleCount).map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
      {(visibleCount < orders.length || query.hasNextPage) && (
        <Button
          variant="text"
          label={getText('common.showMore')}
          isLoading={query.isLoadingNextPage}
          onPress={showMoreOrders}
        />
      )}
    </RowGroup>
  );
}

export function RecentOrders({ customerId }: { customerId: number }): ReactElement {
  const { getText } = useLocale();
  return (
    <Column>
      <SectionHeader title={getText('customers.recentOrders')} />
      <OrderRows customerId={customerId} />
    </Column>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end' } });
