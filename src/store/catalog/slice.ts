import { createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  type CatalogCustomer,
  type CatalogProduct,
  indexCustomer,
  indexProduct,
  type ReferenceData,
} from '../../domain/catalog';
import { createReplica, mergeRecords, type Replica, type ReplicaRecord } from '../../domain/replica';
import type { Customer, Product } from '../../services/api/schema';

/** Sized so that a stored chunk stays far below Android's limit of 2 MB a value. A customer carries its last order. */
export const PRODUCT_CHUNK_SIZE = 100;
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
}

const initialState: CatalogState = {
  reference: null,
  products: createReplica(PRODUCT_CHUNK_SIZE),
  customers: createReplica(CUSTOMER_CHUNK_SIZE),
  syncedAtMs: null,
  isRestored: false,
  hasSyncFailed: false,
};

/** Immer does not walk into a frozen object, so a shallow freeze spares it a visit to every record. */
function freezeReplica<T extends ReplicaRecord>(replica: Replica<T>): Replica<T> {
  freeze(replica.chunks);
  freeze(replica.sortedRecords);
  return replica;
}

const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    restoreCatalog(state, { payload }: PayloadAction<StoredCatalog>) {
      state.reference = payload.reference;
      state.products = freezeReplica(payload.products);
      state.customers = freezeReplica(payload.customers);
      state.syncedAtMs = payload.syncedAtMs;
      state.isRestored = true;
    },
    setReferenceData(state, { payload }: PayloadAction<ReferenceData>) {
      state.reference = replaceEqualDeep(current(state).reference, payload);
    },
    mergeProducts(state, { payload }: PayloadAction<Product[]>) {
      state.products = freezeReplica(mergeRecords(current(state).products, payload.map(indexProduct)));
    },
    mergeCustomers(state, { payload }: PayloadAction<Customer[]>) {
      state.customers = freezeReplica(mergeRecords(current(state).customers, payload.map(indexCustomer)));
    },
    setCheckpoint(state, { payload }: PayloadAction<{ name: ReplicaName; checkpoint: string }>) {
      state[payload.name].checkpoint = payload.checkpoint;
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
  startSync,
  completeSync,
  failSync,
} = catalogSlice.actions;
export const catalogReducer = catalogSlice.reducer;
