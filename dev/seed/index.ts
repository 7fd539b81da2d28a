import { createSampleStoreData } from '../../src/demo/sample';
import type { LoginRequest } from '../../src/services/api/schema';
import { createSignedInClient } from '../server/client';
import { seedProducts, seedReferenceData } from './catalog';
import type { SeedContext } from './context';
import { seedActiveCustomers } from './customers';
import { seedOrders } from './orders';

/** Loads the sample wholesaler into an empty store through its API. `credentials` are an administrator's. */
export async function seedStore(serverUrl: string, credentials: LoginRequest): Promise<void> {
  const context: SeedContext = {
    client: await createSignedInClient(serverUrl, credentials),
    sample: createSampleStoreData(new Date()),
    ids: {
      brands: new Map(),
      categories: new Map(),
      rates: new Map(),
      products: new Map(),
      customers: new Map(),
    },
  };
  await seedReferenceData(context);
  await seedProducts(context);
  await seedActiveCustomers(context);
  await seedOrders(context);
}
