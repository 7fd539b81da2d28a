import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { GroupedRow } from '../../components/lists/GroupedRow';
import { LastUpdated } from '../../components/lists/LastUpdated';
import { VirtualList } from '../../components/lists/VirtualList';
import { OrderStatusBadge } from '../../components/OrderCard';
import { parseOrderTotals } from '../../domain/totals';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { useOrderQuery } from '../../queries/orders';
import type { Order } from '../../services/api/schema';
import { selectCustomer } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { useStartDraft } from '../ordering/start/useStartDraft';
import { OrderFacts } from './OrderFacts';
import { OrderLineRow } from './OrderLineRow';
import { OrderStatusCard } from './OrderStatusCard';
import { ShareOrderButton } from './sharing/ShareOrderButton';
import { TotalsCard } from './TotalsCard';

function RepeatOrderButton({ order }: { order: Order }): ReactElement {
  const { getText } = useLocale();
  const startDraft = useStartDraft();
  const customer = useAppSelector((state) => selectCustomer(state, order.customerId));
  return (
    <Button
      label={getText('orders.repeat')}
      isDisabled={!customer}
      onPress={() => customer && startDraft(customer, { lines: order.lines })}
    />
  );
}

function OrderOverview({ order }: { order: Order }): ReactElement {
  const { getText } = useLocale();
  return (
    <Column gap={12} style={styles.overview}>
      <TotalsCard totals={parseOrderTotals(order)} />
      <OrderFacts order={order} />
      <OrderStatusCard order={order} />
      <SectionHeader title={getText('orders.lineCount', { count: order.lines.length })} />
    </Column>
  );
}

export function OrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const { getText, formatDateTime } = useLocale();
  const query = useOrderQuery(orderId);
  const order = query.data;

  return (
    <Screen
      title={getText('orders.title', { number: orderId })}
      subtitle={order && `${order.createdBy.name} · ${formatDateTime(order.createdAt)}`}
      actions={order && <OrderStatusBadge status={order.status} />}
      footer={
        order && (
          <ButtonRow>
            <ShareOrderButton order={order} />
            <RepeatOrderButton order={order} />
          </ButtonRow>
        )
      }
    >
      <QueryContent query={query}>
        {(loadedOrder) => (
          <VirtualList
            data={loadedOrder.lines}
            keyExtractor={(line) => String(line.productId)}
            onRefresh={query.refetch}
            renderItem={({ item, index }) => (
              <GroupedRow index={index} rowCount={loadedOrder.lines.length}>
                <OrderLineRow line={item} />
              </GroupedRow>
            )}
            ListHeaderComponent={<OrderOverview order={loadedOrder} />}
            ListFooterComponent={<LastUpdated timestampMs={query.dataUpdatedAt} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: 8 } });
