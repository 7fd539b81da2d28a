import type { ApiClient } from './client';
import { fetchAllPages } from './paging';
import type { Rate, RatePatch, NewRate } from './schema';

export function fetchRates(client: ApiClient): Promise<Rate[]> {
  return fetchAllPages(client, '/rates');
}

export async function createRate(client: ApiClient, rate: NewRate): Promise<Rate> {
  return (await client.post<Rate>('/rates', rate)).data;
}

export async function updateRate(client: ApiClient, rateId: number, patch: RatePatch): Promise<Rate> {
  return (await client.patch<Rate>(`/rates/${rateId}`, patch)).data;
}

export async function deleteRate(client: ApiClient, rateId: number): Promise<void> {
  await client.delete(`/rates/${rateId}`);
}
