import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../locales/LocaleProvider';
import type { Order } from '../../services/api/schema';

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const delivery = [getText(`enums.zone.${order.zone}`), order.address].filter(Boolean).join(' · ');
  return (
    <RowGroup>
      <Touchable onPress={() => navigation.navigate('CustomerDetail', { customerId: order.customerId })}>
        <DetailRow
          icon="storefront-outline"
          label={getText('orders.customer')}
          value={`${order.customerCompany} · ${order.customerName}`}
          trailing={<Icon name="chevron-right" />}
        />
      </Touchable>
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
