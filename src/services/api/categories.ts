import type { ApiClient } from './client';
import { fetchAllPages } from './paging';
import type { Category, CategoryPatch, NewCategory } from './schema';

export function fetchCategories(client: ApiClient): Promise<Category[]> {
  return fetchAllPages(client, '/categories');
}

export async function createCategory(client: ApiClient, category: NewCategory): Promise<Category> {
  return (await client.post<Category>('/categories', category)).data;
}

export async function updateCategory(
  client: ApiClient,
  categoryId: number,
  patch: CategoryPatch,
): Promise<Category> {
  return (await client.patch<Category>(`/categories/${categoryId}`, patch)).data;
}

export async function deleteCategory(client: ApiClient, categoryId: number): Promise<void> {
  await client.delete(`/categories/${categoryId}`);
}
