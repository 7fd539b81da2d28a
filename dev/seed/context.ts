import type { StoreData } from '../../src/demo/storeData';
import type { ApiClient } from '../../src/services/api/client';

/** Maps the id of a sample record to the id that the server gave it. */
export type IdMap = Map<number, number>;

export interface SeedContext {
  /** Signed in as an administrator. */
  client: ApiClient;
  sample: StoreData;
  ids: Record<'brands' | 'categories' | 'rates' | 'products' | 'customers', IdMap>;
}

export function getServerId(idMap: IdMap, sampleId: number): number {
  const serverId = idMap.get(sampleId);
  if (serverId === undefined) throw new Error(`Sample record ${sampleId} is referenced before it is seeded`);
  return serverId;
}

export function getOptionalServerId(idMap: IdMap, sampleId: number | null): number | null {
  return sampleId === null ? null : getServerId(idMap, sampleId);
}
