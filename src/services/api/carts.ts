import type { ApiClient } from './client';
import { fetchPage, type Page, type PageParams } from './paging';
import type { AbandonedCart } from './schema';

export function fetchCartPage(client: ApiClient, params: PageParams): Promise<Page<AbandonedCart>> {
  return fetchPage(client, '/carts', params);
}
