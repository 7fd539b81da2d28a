import type { ReactElement } from 'react';
import { SelectField } from '../../components/forms/SelectField';
import { Card } from '../../components/layout/Card';
import { useConfirmation } from '../../components/overlays/ConfirmationProvider';
import { ORDER_STATUSES } from '../../domain/enums';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { useOrderStatusMutation } from '../../queries/orders';
import type { Order, OrderStatus } from '../../services/api/schema';

export function OrderStatusCard({ order }: { order: Order }): ReactElement {
  const { getText, describeError } = useLocale();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const mutation = useOrderStatusMutation(order.id);
  const isCancelled = order.status === 'cancelled';

  function confirmCancellation(): Promise<boolean> {
    return requestConfirmation({
      title: getText('orders.cancelTitle', { number: order.id }),
      message: getText('orders.cancelMessage'),
      confirmLabel: getText('orders.cancelOrder'),
      cancelLabel: getText('orders.keepOrder'),
      isDestructive: true,
    });
  }

  async function changeStatus(status: OrderStatus): Promise<void> {
    if (status !== 'cancelled' || (await confirmCancellation())) mutation.mutate(status);
  }

  return (
    <Card>
      <SelectField
        label={getText('orders.status')}
        options={ORDER_STATUSES.map((value) => ({ value, label: getText(`enums.orderStatus.${value}`) }))}
        value={order.status}
        onChange={changeStatus}
        isDisabled={isCancelled || !isOnline || mutation.isPending}
        hint={isCancelled ? getText('orders.cancelledIsFinal') : undefined}
        error={mutation.error ? describeError(mutation.error) : undefined}
      />
    </Card>
  );
}
