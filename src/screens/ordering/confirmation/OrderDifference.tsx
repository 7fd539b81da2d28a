import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { DraftOrder } from '../../../domain/draft';
import { type DraftDifference, listExtraQuantities } from '../../../domain/draftDifference';
import { parseOrderTotals } from '../../../domain/totals';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Order } from '../../../services/api/schema';
import { selectDraftCustomer } from '../../../store/drafts/selectors';
import { deleteDraft } from '../../../store/drafts/slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { TotalsCard } from '../../orders/TotalsCard';
import { ChangeList } from '../shared/ChangeList';
import { useStartDraft } from '../start/useStartDraft';

interface OrderDifferenceProps {
  order: Order;
  draft: DraftOrder;
  difference: DraftDifference;
}

/** Shown when a draft was edited after a submit that turned out to have made an order. */
export function OrderDifference({ order, draft, difference }: OrderDifferenceProps): ReactElement {
  const { getText } = useLocale();
  const dispatch = useAppDispatch();
  const startDraft = useStartDraft();
  const customer = useAppSelector((state) => selectDraftCustomer(state, draft.id));
  const extraLines = listExtraQuantities(difference);
  const changes = difference.quantities.map(({ productId, name, orderedQty, draftQty }) => ({
    key: productId,
    name,
    description: getText('submit.quantityDifference', { orderedQty, draftQty }),
  }));

  function keepExtraQuantities(): void {
    if (!customer) return;
    const isStarted = startDraft(customer, { lines: extraLines, note: draft.note, zone: draft.zone });
    if (isStarted) dispatch(deleteDraft(draft.id));
  }

  return (
    <Screen
      title={getText('orders.title', { number: order.id })}
      subtitle={order.customerCompany}
      footer={
        <>
          {extraLines.length > 0 && (
            <Button
              label={getText('submit.draftExtras')}
              isDisabled={!customer}
              onPress={keepExtraQuantities}
            />
          )}
          <Button
            variant="outline"
            label={getText('submit.discardChanges')}
            onPress={() => dispatch(deleteDraft(draft.id))}
          />
        </>
      }
    >
      <ScrollContent>
        <Notice
          tone="info"
          icon="information-outline"
          title={getText('submit.alreadyPlaced')}
          message={getText('submit.alreadyPlacedHint')}
        />
        <TotalsCard totals={parseOrderTotals(order)} />
        <Card>
          <Text role="heading" variant="item">
            {getText('submit.laterChanges')}
          </Text>
          {changes.length > 0 && <ChangeList changes={changes} />}
          {difference.isZoneChanged && draft.zone && (
            <Text>{`${getText('ordering.deliveryZone')}: ${getText(`enums.zone.${draft.zone}`)}`}</Text>
          )}
          {difference.isNoteChanged && <Text selectable>{`${getText('orders.note')}: ${draft.note}`}</Text>}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
