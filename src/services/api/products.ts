import type { ApiClient } from './client';
import { fetchPage, type Page, type PageParams } from './paging';
import type { NewProduct, Product, ProductPatch } from './schema';

export function fetchProductPage(client: ApiClient, params: PageParams): Promise<Page<Product>> {
  return fetchPage(client, '/products', params);
}

export async function createProduct(client: ApiClient, product: NewProduct): Promise<Product> {
  return (await client.post<Product>('/products', product)).data;
}

export async function updateProduct(
  client: ApiClient,
  productId: number,
  patch: ProductPatch,
): Promise<Product> {
  return (await client.patch<Product>(`/products/${productId}`, patch)).data;
}
