import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { CatalogCustomer } from '../../domain/catalog';
import { type DraftLine, type DraftOrder, isSameProduct } from '../../domain/draft';
import { priceDraft, priceLine } from '../../domain/draftPricing';
import type { PricingRules } from '../../domain/pricing';
import { findRecord } from '../../domain/replica';
import { findSubmitBlocker } from '../../domain/submitBlocker';
import type { Order, Product } from '../../services/api/schema';
import { selectBrandsById, selectCustomer, selectPricingRules, selectSettings } from '../catalog/selectors';
import type { RootState } from '../createAppStore';

export function selectDraft(state: RootState, draftId: string): DraftOrder | undefined {
  return state.drafts.byId[draftId];
}

/** The most recently edited first. */
export const selectDrafts = createSelector([(state: RootState) => state.drafts.byId], (draftsById) =>
  Object.values(draftsById).sort((left, right) => (left.updatedAt < right.updatedAt ? 1 : -1)),
);

export function selectDraftCount(state: RootState): number {
  return Object.keys(state.drafts.byId).length;
}

export function selectPlacedOrder(state: RootState, draftId: string): Order | undefined {
  return state.drafts.placedOrders[draftId];
}

export function selectIsSubmitting(state: RootState, draftId: string): boolean {
  return state.drafts.submittingIds.includes(draftId);
}

/** Every product row looks its line up after each action. */
const indexLines = weakMapMemoize(
  (lines: DraftLine[]) => new Map(lines.map((line) => [line.productId, line])),
);

export function selectLine(state: RootState, draftId: string, product: Product): DraftLine | undefined {
  const draft = selectDraft(state, draftId);
  const line = draft && indexLines(draft.lines).get(product.id);
  return line && isSameProduct(line, product) ? line : undefined;
}

/** Undefined if the catalog lacks the customer, or if its id now names another. */
export function selectDraftCustomer(state: RootState, draftId: string): CatalogCustomer | undefined {
  const draft = selectDraft(state, draftId);
  const customer = draft && selectCustomer(state, draft.customerId);
  return customer?.createdAt === draft?.customerCreatedAt ? customer : undefined;
}

export function selectDraftPricingRules(state: RootState, draftId: string): PricingRules | undefined {
  const customer = selectDraftCustomer(state, draftId);
  return customer && selectPricingRules(state, customer.id);
}

/** An unchanged line keeps its priced object, so that its row does not render again. */
const priceLineMemoized = weakMapMemoize(priceLine);

/** Undefined if the draft or its customer is missing. */
export const selectPricedDraft = createSelector(
  [
    selectDraft,
    selectDraftCustomer,
    selectDraftPricingRules,
    selectSettings,
    selectBrandsById,
    (state: RootState) => state.catalog.products,
  ],
  (draft, customer, rules, settings, brandsById, products) => {
    if (!draft || !customer || !rules || !settings) return undefined;
    const lines = draft.lines.map((line) =>
      priceLineMemoized(line, findRecord(products, line.productId), rules),
    );
    return priceDraft({ draft, lines, customer, brandsById, proformaDiscount: settings.proformaDiscount });
  },
);

/** The drafts that meet every rule and were never sent. */
export function selectReadyDraftCount(state: RootState): number {
  return selectDrafts(state).filter((draft) => {
    const pricedDraft = selectPricedDraft(state, draft.id);
    return pricedDraft && !draft.isPossiblySubmitted && findSubmitBlocker(pricedDraft) === null;
  }).length;
}
