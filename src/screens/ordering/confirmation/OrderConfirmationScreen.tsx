import { type ReactElement, useEffect } from 'react';
import { Button } from '../../../components/Button';
import { BackButton } from '../../../components/layout/BackButton';
import { ButtonRow } from '../../../components/layout/ButtonRow';
import { QueryContent } from '../../../components/layout/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StateMessage } from '../../../components/layout/StateMessage';
import { hideToast } from '../../../components/overlays/toast';
import { compareDraftWithOrder } from '../../../domain/draftDifference';
import { parseOrderTotals } from '../../../domain/totals';
import { useLocale } from '../../../locales/LocaleProvider';
import type { StackScreenProps } from '../../../navigation/types';
import { useOrderQuery } from '../../../queries/orders';
import { useServices } from '../../../services/ServicesContext';
import { selectDraft } from '../../../store/drafts/selectors';
import { useAppSelector } from '../../../store/hooks';
import { OrderFacts } from '../../orders/OrderFacts';
import { ShareOrderButton } from '../../orders/sharing/ShareOrderButton';
import { TotalsCard } from '../../orders/TotalsCard';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { OrderDifference } from './OrderDifference';

export function OrderConfirmationScreen({
  route,
  navigation,
}: StackScreenProps<'OrderConfirmation'>): ReactElement {
  const { orderId, draftId } = route.params;
  const { getText } = useLocale();
  const { haptics } = useServices();
  const query = useOrderQuery(orderId);
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  const difference = draft && query.data && compareDraftWithOrder(draft, query.data);

  useEffect(() => {
    // After a lost reply, the error toast of that submit may still be showing.
    hideToast();
    haptics.playFeedback('success');
  }, [haptics]);

  if (draft && query.data && difference)
    return <OrderDifference order={query.data} draft={draft} difference={difference} />;

  return (
    <Screen
      title={getText('orders.title', { number: orderId })}
      leading={<BackButton isClose />}
      footer={
        <>
          <ButtonRow>
            {query.data && <ShareOrderButton order={query.data} />}
            <Button
              variant="outline"
              label={getText('submit.viewOrder')}
              onPress={() => navigation.replace('OrderDetail', { orderId })}
            />
          </ButtonRow>
          <DoubleTapGuard>
            <Button label={getText('common.done')} onPress={navigation.goBack} />
          </DoubleTapGuard>
        </>
      }
    >
      <QueryContent query={query}>
        {(order) => (
          <ScrollContent>
            <StateMessage
              icon="check-bold"
              title={getText('submit.placed')}
              message={getText('submit.placedMessage', { count: order.lines.length })}
            />
            <TotalsCard totals={parseOrderTotals(order)} />
            <OrderFacts order={order} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
