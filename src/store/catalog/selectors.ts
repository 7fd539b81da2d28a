import { createSelector } from '@reduxjs/toolkit';
import type { CatalogCustomer, CatalogProduct } from '../../domain/catalog';
import { flattenCategoryTree } from '../../domain/categoryTree';
import { buildPricingRules } from '../../domain/pricing';
import { createProductLookup } from '../../domain/productLookup';
import { findRecord } from '../../domain/replica';
import type { Brand, Category, Rate, StoreSettings } from '../../services/api/schema';
import type { RootState } from '../createAppStore';

const EMPTY_LIST: never[] = [];

/** True once a complete catalog is in memory, from storage or from the first sync. */
export function selectIsCatalogReady({ catalog }: RootState): boolean {
  return catalog.syncedAtMs !== null && catalog.reference !== null;
}

/**
 * True between the pages of a sync. One page can touch most chunks, so storing and indexing them
 * waits for the last page.
 */
export function selectHasMorePages({ catalog }: RootState): boolean {
  return catalog.hasMorePages.products || catalog.hasMorePages.customers;
}

export function selectCatalogSyncedAtMs(state: RootState): number | null {
  return state.catalog.syncedAtMs;
}

export function selectSettings(state: RootState): StoreSettings | undefined {
  return state.catalog.reference?.settings;
}

export function selectBrands(state: RootState): Brand[] {
  return state.catalog.reference?.brands ?? EMPTY_LIST;
}

export function selectCategories(state: RootState): Category[] {
  return state.catalog.reference?.categories ?? EMPTY_LIST;
}

export function selectRates(state: RootState): Rate[] {
  return state.catalog.reference?.rates ?? EMPTY_LIST;
}

/** Sorted by name. */
export function selectProducts(state: RootState): CatalogProduct[] {
  return state.catalog.products.sortedRecords;
}

/** Sorted by company. */
export function selectCustomers(state: RootState): CatalogCustomer[] {
  return state.catalog.customers.sortedRecords;
}

export function selectProduct(state: RootState, productId: number): CatalogProduct | undefined {
  return findRecord(state.catalog.products, productId);
}

export function selectCustomer(state: RootState, customerId: number): CatalogCustomer | undefined {
  return findRecord(state.catalog.customers, customerId);
}

export const selectBrandsById = createSelector(
  [selectBrands],
  (brands) => new Map(brands.map((brand) => [brand.id, brand])),
);

export const selectCategoryTree = createSelector([selectCategories], flattenCategoryTree);

export const selectProductLookup = createSelector(
  [(state: RootState) => state.catalog.products],
  createProductLookup,
);

export const selectPricingRules = createSelector(
  [selectCustomer, (state: RootState) => selectSettings(state)?.priceMode, selectCategories],
  (customer, priceMode, categories) =>
    customer && priceMode && buildPricingRules(customer, priceMode, categories),
);

export const selectPublishedProducts = createSelector([selectProducts], (products) =>
  products.filter((product) => product.status === 'publish'),
);
