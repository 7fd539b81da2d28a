import type { UnknownAction } from '@reduxjs/toolkit';
import { fetchBrands } from '../../services/api/brands';
import { fetchCategories } from '../../services/api/categories';
import type { ApiClient } from '../../services/api/client';
import { fetchCustomerPage } from '../../services/api/customers';
import type { Page, PageParams } from '../../services/api/paging';
import { fetchProductPage } from '../../services/api/products';
import { fetchRates } from '../../services/api/rates';
import { fetchSettings } from '../../services/api/settings';
import { coalesceRuns } from '../../utils/coalesceRuns';
import type { AppStore } from '../createAppStore';
import {
  completeSync,
  failSync,
  mergeCustomers,
  mergeProducts,
  type ReplicaName,
  setCheckpoint,
  setHasMorePages,
  setReferenceData,
  startSync,
} from './slice';

/** Small enough for a page to arrive within the request timeout on a slow connection. */
export const SYNC_PAGE_SIZE = 500;
const INITIAL_CHECKPOINT = '1970-01-01T00:00:00.000000Z';

/** Each function resolves once the catalog holds every change that was made before the call. */
export interface CatalogSync {
  syncCatalog: () => Promise<void>;
  /** Settings, brands, categories and rates. */
  syncReferenceData: () => Promise<void>;
  syncProducts: () => Promise<void>;
  syncCustomers: () => Promise<void>;
}

/** No sync starts before `catalogRestored` resolves, since it needs the stored checkpoint. */
export function createCatalogSync(
  store: AppStore,
  client: ApiClient,
  catalogRestored: Promise<void>,
): CatalogSync {
  function createReplicaSync<T extends { updatedAt: string }>(
    name: ReplicaName,
    fetchRecordPage: (client: ApiClient, params: PageParams) => Promise<Page<T>>,
    createMergeAction: (records: T[]) => UnknownAction,
  ): () => Promise<void> {
    // The cursor outlives a failed run, so a dropped connection costs one page and not the whole download.
    let cursor: string | null = null;

    async function fetchChanges(): Promise<void> {
      await catalogRestored;
      const updatedSince = store.getState().catalog[name].checkpoint ?? INITIAL_CHECKPOINT;
      let checkpoint = updatedSince;
      do {
        const page = await fetchRecordPage(client, {
          updated_since: updatedSince,
          limit: SYNC_PAGE_SIZE,
          cursor,
        });
        if (page.nextCursor) store.dispatch(setHasMorePages({ name, hasMorePages: true }));
        store.dispatch(createMergeAction(page.items));
        checkpoint = page.items.at(-1)?.updatedAt ?? checkpoint;
        cursor = page.nextCursor;
      } while (cursor);
      store.dispatch(setCheckpoint({ name, checkpoint }));
    }

    return coalesceRuns(() =>
      fetchChanges().finally(() => store.dispatch(setHasMorePages({ name, hasMorePages: false }))),
    );
  }

  const syncProducts = createReplicaSync('products', fetchProductPage, mergeProducts);
  const syncCustomers = createReplicaSync('customers', fetchCustomerPage, mergeCustomers);
  const syncReferenceData = coalesceRuns(async () => {
    await catalogRestored;
    const [settings, brands, categories, rates] = await Promise.all([
      fetchSettings(client),
      fetchBrands(client),
      fetchCategories(client),
      fetchRates(client),
    ]);
    store.dispatch(setReferenceData({ settings, brands, categories, rates }));
  });

  async function syncCatalog(): Promise<void> {
    store.dispatch(startSync());
    try {
      await Promise.all([syncReferenceData(), syncCustomers(), syncProducts()]);
      store.dispatch(completeSync(Date.now()));
    } catch (error) {
      store.dispatch(failSync());
      throw error;
    }
  }

  return { syncCatalog, syncReferenceData, syncProducts, syncCustomers };
}
