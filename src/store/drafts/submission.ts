import type { PricedDraft } from '../../domain/draftPricing';
import { serializeDecimal } from '../../domain/money';
import type { ApiClient } from '../../services/api/client';
import { type ApiError, type ApiErrorCode, convertToApiError } from '../../services/api/errors';
import { createOrder, fetchOrder, fetchOrderPage } from '../../services/api/orders';
import type { NewOrder, Order } from '../../services/api/schema';
import type { AppStore } from '../createAppStore';
import { selectDraft, selectDrafts, selectPlacedOrder } from './selectors';
import { endSubmit, markNotSubmitted, recordPlacedOrder, startSubmit } from './slice';

interface SubmissionContext {
  store: AppStore;
  client: ApiClient;
  saveDrafts: () => Promise<void>;
}

/** The store checks these after the idempotency key, so each proves that no attempt has made an order. */
const REFUSALS_AFTER_KEY_CHECK: readonly ApiErrorCode[] = [
  'customer_not_active',
  'zone_not_allowed',
  'product_unavailable',
  'minimum_not_met',
  'cart_already_ordered',
  'price_changed',
  'insufficient_stock',
];

function buildNewOrder({ draft, deliveryZone, totals }: PricedDraft, allowBackorder: boolean): NewOrder {
  return {
    customerId: draft.customerId,
    lines: draft.lines.map(({ productId, qty }) => ({ productId, qty })),
    expectedTotal: serializeDecimal(totals.totalCents),
    zone: deliveryZone,
    note: draft.note,
    allowBackorder,
    cartLastActivity: draft.cartLastActivity ?? undefined,
  };
}

function provesNoOrderExists(error: ApiError, hadUnansweredAttempt: boolean): boolean {
  if (REFUSALS_AFTER_KEY_CHECK.includes(error.code)) return true;
  const isRefusal = error.problem !== undefined && error.problem.status !== 500;
  return isRefusal && !hadUnansweredAttempt;
}

/** Returns the new order, or the earlier one that was made with the same key from other contents. */
async function createOrFetchOrder(
  client: ApiClient,
  idempotencyKey: string,
  newOrder: NewOrder,
): Promise<Order> {
  try {
    return await createOrder(client, idempotencyKey, newOrder);
  } catch (error) {
    const { code, problem } = convertToApiError(error);
    if (code === 'idempotency_key_reused' && problem?.orderId) return fetchOrder(client, problem.orderId);
    throw error;
  }
}

/** Sends the draft at the total in `pricedDraft` and records its order, or rejects with an `ApiError`. */
export async function submitDraft(
  { store, client, saveDrafts }: SubmissionContext,
  pricedDraft: PricedDraft,
  allowBackorder: boolean,
): Promise<void> {
  const draftId = pricedDraft.draft.id;
  const hadUnansweredAttempt = selectDraft(store.getState(), draftId)?.isPossiblySubmitted ?? false;
  store.dispatch(startSubmit(draftId));
  try {
    await saveDrafts();
    const order = await createOrFetchOrder(client, draftId, buildNewOrder(pricedDraft, allowBackorder));
    store.dispatch(recordPlacedOrder({ draftId, order }));
  } catch (error) {
    if (provesNoOrderExists(convertToApiError(error), hadUnansweredAttempt))
      store.dispatch(markNotSubmitted(draftId));
    throw error;
  } finally {
    store.dispatch(endSubmit(draftId));
  }
}

/** Asks the store whether each unanswered submit made an order. It never sends an order itself. */
export async function findPlacedOrders({ store, client }: SubmissionContext): Promise<void> {
  const state = store.getState();
  const unansweredDrafts = selectDrafts(state).filter(
    (draft) => draft.isPossiblySubmitted && !selectPlacedOrder(state, draft.id),
  );

  for (const { id: draftId } of unansweredDrafts) {
    const [summary] = (await fetchOrderPage(client, { idempotency_key: draftId })).items;
    if (summary) store.dispatch(recordPlacedOrder({ draftId, order: await fetchOrder(client, summary.id) }));
  }
}
