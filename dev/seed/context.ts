import type { StoreData } from '../../src/demo/storeData';
import type { ApiClient } from '../../src/services/api/client';
import type { LineRequest } from '../../src/services/api/schema';

/** Maps the id of a sample record to the id that the server gave it. */
export type IdMap = Map<number, number>;

export interface SeedContext {
  serverUrl: string;
  /** Signed in as an administrator. */
  client: ApiClient;
  /** The storefront clients of the active customers, by sample id. */
  customerClients: Map<number, ApiClient>;
  sample: StoreData;
  ids: Record<'brands' | 'categories' | 'rates' | 'products' | 'customers' | 'tickets', IdMap>;
}

export function getServerId(idMap: IdMap, sampleId: number): number {
  const serverId = idMap.get(sampleId);
  if (serverId === undefined) throw new Error(`Sample record ${sampleId} is referenced before it is seeded`);
  return serverId;
}

export function getOptionalServerId(idMap: IdMap, sampleId: number | null): number | null {
  return sampleId === null ? null : getServerId(idMap, sampleId);
}

export function getCustomerClient({ customerClients }: SeedContext, sampleId: number): ApiClient {
  const client = customerClients.get(sampleId);
  if (!client) throw new Error(`Sample customer ${sampleId} is not signed in`);
  return client;
}

export function mapLineRequests({ ids }: SeedContext, sampleLines: readonly LineRequest[]): LineRequest[] {
  return sampleLines.map(({ productId, qty }) => ({ productId: getServerId(ids.products, productId), qty }));
}
