import type { ApiClient } from './client';
import { fetchAllPages } from './paging';
import type { Brand, BrandPatch, NewBrand } from './schema';

export function fetchBrands(client: ApiClient): Promise<Brand[]> {
  return fetchAllPages(client, '/brands');
}

export async function createBrand(client: ApiClient, brand: NewBrand): Promise<Brand> {
  return (await client.post<Brand>('/brands', brand)).data;
}

export async function updateBrand(client: ApiClient, brandId: number, patch: BrandPatch): Promise<Brand> {
  return (await client.patch<Brand>(`/brands/${brandId}`, patch)).data;
}

export async function deleteBrand(client: ApiClient, brandId: number): Promise<void> {
  await client.delete(`/brands/${brandId}`);
}
