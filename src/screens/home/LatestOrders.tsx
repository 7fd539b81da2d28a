import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { OrderCard } from '../../components/OrderCard';
import { useLocale } from '../../locales/LocaleProvider';
import { openTab } from '../../navigation/actions';
import type { OrderSummary } from '../../services/api/schema';

const MAX_ORDER_COUNT = 5;

export function LatestOrders({ orders }: { orders: OrderSummary[] }): ReactElement {
  const { getText } = useLocale();
  return (
    <Column gap={4}>
      <SectionHeader title={getText('home.latestOrders')}>
        <Button
          variant="text"
          label={getText('home.seeAll')}
          accessibilityLabel={getText('home.seeAllOrders')}
          onPress={() => openTab({ screen: 'Orders', params: { segment: 'orders' } })}
        />
      </SectionHeader>
      <Column>
        {orders.slice(0, MAX_ORDER_COUNT).map((order) => (
          <OrderCard key={order.id} order={order} showsDay />
        ))}
      </Column>
    </Column>
  );
}
