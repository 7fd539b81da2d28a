import type { CatalogCustomer, CatalogProduct } from '../../domain/catalog';
import { type CacheStorage, readCachedJson } from '../../services/cacheStorage';
import { coalesceRuns } from '../../utils/coalesceRuns';
import type { AppStore } from '../createAppStore';
import { observeState } from '../observeState';
import { createReplicaStorage } from './replicaStorage';
import { selectHasMorePages } from './selectors';
import { CUSTOMER_CHUNK_SIZE, PRODUCT_CHUNK_SIZE, restoreCatalog, type StoredCatalog } from './slice';

const HEADER_KEY = 'catalog';
type CatalogHeader = Pick<StoredCatalog, 'reference' | 'syncedAtMs'>;

/** Loads the stored catalog into `store`, and from then on stores each change to it. */
export async function persistCatalog(store: AppStore, cache: CacheStorage): Promise<void> {
  const productStorage = createReplicaStorage<CatalogProduct>(cache, 'products', PRODUCT_CHUNK_SIZE);
  const customerStorage = createReplicaStorage<CatalogCustomer>(cache, 'customers', CUSTOMER_CHUNK_SIZE);

  const [header, products, customers] = await Promise.all([
    readCachedJson<CatalogHeader>(cache, HEADER_KEY),
    productStorage.readReplica(),
    customerStorage.readReplica(),
  ]);
  store.dispatch(
    restoreCatalog({
      reference: header?.reference ?? null,
      syncedAtMs: header?.syncedAtMs ?? null,
      products,
      customers,
    }),
  );

  let storedHeader = header;
  async function writeHeader({ reference, syncedAtMs }: CatalogHeader): Promise<void> {
    if (reference === storedHeader?.reference && syncedAtMs === storedHeader.syncedAtMs) return;
    await cache.setItem(HEADER_KEY, JSON.stringify({ reference, syncedAtMs }));
    storedHeader = { reference, syncedAtMs };
  }

  const writeCatalog = coalesceRuns(async () => {
    if (selectHasMorePages(store.getState())) return;
    const { catalog } = store.getState();
    await productStorage.writeReplica(catalog.products);
    await customerStorage.writeReplica(catalog.customers);
    await writeHeader(catalog);
  });

  observeState(
    store,
    (state) => state.catalog,
    // On a full disk the catalog stays in memory, and the next change writes what is still missing.
    () => void writeCatalog().catch(() => undefined),
  );
}
