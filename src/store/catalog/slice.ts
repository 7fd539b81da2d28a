import { createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  type CatalogCustomer,
  type CatalogProduct,
  indexCustomer,
  indexProduct,
  type ReferenceData,
} from '../../domain/catalog';
import { createReplica, mergeRecords, type Replica } from '../../domain/replica';
import type { Customer, Product } from '../../services/api/schema';

/** A sync stores each changed chunk whole, and a scan probes every chunk. This size balances the two. */
export const PRODUCT_CHUNK_SIZE = 64;
/** A customer carries its last order, and a chunk must stay far below Android's limit of 2 MB a value. */
export const CUSTOMER_CHUNK_SIZE = 10;

export type ReplicaName = 'products' | 'customers';

export interface StoredCatalog {
  reference: ReferenceData | null;
  products: Replica<CatalogProduct>;
  customers: Replica<CatalogCustomer>;
  /** When the last sync of the whole catalog ended, or null before the first one. */
  syncedAtMs: number | null;
}

interface CatalogState extends StoredCatalog {
  isRestored: boolean;
  hasSyncFailed: boolean;
  /** True while a sync is between two pages of that replica. */
  hasMorePages: Record<ReplicaName, boolean>;
}

const initialState: CatalogState = {
  reference: null,
  products: createReplica(PRODUCT_CHUNK_SIZE),
  customers: createReplica(CUSTOMER_CHUNK_SIZE),
  syncedAtMs: null,
  isRestored: false,
  hasSyncFailed: false,
  hasMorePages: { products: false, customers: false },
};

// Immer does not walk into a frozen object, so the shallow `freeze` of each replica spares it a visit to
// every record. The replica's arrays stay unfrozen, which makes them several times faster to iterate.
const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    restoreCatalog(state, { payload }: PayloadAction<StoredCatalog>) {
      state.reference = payload.reference;
      state.products = freeze(payload.products);
      state.customers = freeze(payload.customers);
      state.syncedAtMs = payload.syncedAtMs;
      state.isRestored = true;
    },
    setReferenceData(state, { payload }: PayloadAction<ReferenceData>) {
      state.reference = replaceEqualDeep(current(state).reference, payload);
    },
    mergeProducts(state, { payload }: PayloadAction<Product[]>) {
      state.products = freeze(mergeRecords(current(state).products, payload.map(indexProduct)));
    },
    mergeCustomers(state, { payload }: PayloadAction<Customer[]>) {
      state.customers = freeze(mergeRecords(current(state).customers, payload.map(indexCustomer)));
    },
    setCheckpoint(state, { payload }: PayloadAction<{ name: ReplicaName; checkpoint: string }>) {
      const { name, checkpoint } = payload;
      const replica = current(state)[name];
      if (replica.checkpoint !== checkpoint)
        Object.assign(state, { [name]: freeze({ ...replica, checkpoint }) });
    },
    setHasMorePages(state, { payload }: PayloadAction<{ name: ReplicaName; hasMorePages: boolean }>) {
      state.hasMorePages[payload.name] = payload.hasMorePages;
    },
    startSync(state) {
      state.hasSyncFailed = false;
    },
    completeSync(state, { payload: syncedAtMs }: PayloadAction<number>) {
      state.syncedAtMs = syncedAtMs;
      state.hasSyncFailed = false;
    },
    failSync(state) {
      state.hasSyncFailed = true;
    },
  },
});

export const {
  restoreCatalog,
  setReferenceData,
  mergeProducts,
  mergeCustomers,
  setCheckpoint,
  setHasMorePages,
  startSync,
  completeSync,
  failSync,
} = catalogSlice.actions;
export const catalogReducer = catalogSlice.reducer;
