import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { parseDecimal } from '../domain/money';
import { useLocale } from '../locales/LocaleProvider';
import type { OrderStatus, OrderSummary } from '../services/api/schema';
import type { Tone } from '../theme/colors';
import { Fill, Row } from './layout/Stack';
import { StripedCard } from './layout/StripedCard';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'warning',
  processing: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { getText } = useLocale();
  return <StatusBadge tone={STATUS_TONES[status]} label={getText(`enums.orderStatus.${status}`)} />;
}

interface OrderCardProps {
  order: OrderSummary;
  /** Set where no heading gives the day. */
  showsDay?: boolean;
}

export function OrderCard({ order, showsDay }: OrderCardProps): ReactElement {
  const navigation = useNavigation();
  const { getText, formatMoney, formatTime, formatDay } = useLocale();
  const time = showsDay ? formatDay(order.createdAt) : formatTime(order.createdAt);
  return (
    <Touchable onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <StripedCard tone={STATUS_TONES[order.status]}>
        <Row>
          <Fill>
            <Text variant="item" numberOfLines={1}>
              {order.customerCompany}
            </Text>
          </Fill>
          <Text variant="item" weight="bold" isNumeric>
            {formatMoney(parseDecimal(order.total))}
          </Text>
        </Row>
        <Row>
          <Fill>
            <Text
              variant="caption"
              color="secondaryText"
            >{`#${order.id} · ${time} · ${getText(`enums.zone.${order.zone}`)}`}</Text>
          </Fill>
          <OrderStatusBadge status={order.status} />
        </Row>
      </StripedCard>
    </Touchable>
  );
}
