import { compareDraftWithOrder } from '../../domain/draftDifference';
import { replaceOrderFlow } from '../../navigation/actions';
import { applyOrderChange } from '../../queries/orders';
import type { Session } from '../../session/openSession';
import { selectDraft, selectPlacedOrder } from '../../store/drafts/selectors';
import { deleteDraft } from '../../store/drafts/slice';

/** Opens the builder, or the confirmation if the store has already made an order from the draft. */
export function openDraft(session: Session, draftId: string): void {
  const state = session.store.getState();
  const draft = selectDraft(state, draftId);
  const order = selectPlacedOrder(state, draftId);
  if (!draft) return;
  if (!order) {
    replaceOrderFlow([{ name: 'OrderBuilder', params: { draftId } }]);
    return;
  }

  applyOrderChange(session, order);
  replaceOrderFlow([{ name: 'OrderConfirmation', params: { orderId: order.id, draftId } }]);
  // A draft that was edited after the submit stays until staff decide what to do with the difference.
  if (compareDraftWithOrder(draft, order) === null) session.store.dispatch(deleteDraft(draftId));
}
