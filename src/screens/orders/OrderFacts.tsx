import type { ReactElement } from 'react';
import { RowGroup } from '../../components/layout/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { useLocale } from '../../locales/LocaleProvider';
import type { Order } from '../../services/api/schema';

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { getText } = useLocale();
  const delivery = [getText(`enums.zone.${order.zone}`), order.address].filter(Boolean).join(' · ');
  return (
    <RowGroup>
      <DetailRow
        icon="storefront-outline"
        label={getText('orders.customer')}
        value={`${order.customerCompany} · ${order.customerName}`}
      />
      <DetailRow icon="truck-outline" label={getText('orders.delivery')} value={delivery} />
      <DetailRow
        icon="bank-outline"
        label={getText('orders.payment')}
        value={getText(`enums.paymentMethod.${order.paymentMethod}`)}
      />
      {order.note !== '' && (
        <DetailRow icon="note-text-outline" label={getText('orders.note')} value={order.note} />
      )}
    </RowGroup>
  );
}
