import type { ApiClient } from './client';
import { ApiError } from './errors';

const MAX_PAGE_SIZE = 1_000;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export interface PageParams {
  cursor?: string | null;
  limit?: number;
  updated_since?: string;
}

export async function fetchPage<T>(client: ApiClient, path: string, params: PageParams): Promise<Page<T>> {
  const { data } = await client.get<Page<T>>(path, { params });
  if (!Array.isArray(data.items))
    throw new ApiError('unexpected_response', `${path} answered without an items array`);
  return data;
}

export async function fetchAllPages<T>(client: ApiClient, path: string): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<T> = await fetchPage(client, path, { limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
