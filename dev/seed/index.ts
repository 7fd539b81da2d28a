import { createSampleStoreData } from '../../src/demo/sample';
import type { LoginRequest } from '../../src/services/api/schema';
import { createSignedInClient } from '../server/client';
import { markOlderNotificationsRead, seedActivity } from './activity';
import { seedProducts, seedReferenceData } from './catalog';
import type { SeedContext } from './context';
import { seedActiveCustomers } from './customers';
import { seedMedia } from './media';

interface SeedOptions {
  /** Also uploads the pictures, banners and documents, which takes longer than the rest. */
  includesMedia?: boolean;
}

/** Loads the sample wholesaler into an empty store through its API. `credentials` are an administrator's. */
export async function seedStore(
  serverUrl: string,
  credentials: LoginRequest,
  { includesMedia = false }: SeedOptions = {},
): Promise<void> {
  const context: SeedContext = {
    serverUrl,
    client: await createSignedInClient(serverUrl, credentials),
    customerClients: new Map(),
    sample: createSampleStoreData(new Date()),
    ids: {
      brands: new Map(),
      categories: new Map(),
      rates: new Map(),
      products: new Map(),
      customers: new Map(),
      tickets: new Map(),
    },
  };
  await seedReferenceData(context);
  await Promise.all([seedProducts(context), seedActiveCustomers(context)]);
  if (includesMedia) await seedMedia(context);
  await seedActivity(context);
  await markOlderNotificationsRead(context);
}
