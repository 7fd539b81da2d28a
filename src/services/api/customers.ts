import type { ApiClient } from './client';
import { fetchPage, type Page, type PageParams } from './paging';
import type { Customer, CustomerPatch, NewCustomer } from './schema';

export interface DiscountTarget {
  customerId: number;
  kind: 'brand' | 'category';
  /** The id of the brand or category. */
  targetId: number;
}

function buildDiscountPath({ customerId, kind, targetId }: DiscountTarget): string {
  return `/customers/${customerId}/${kind}-discounts/${targetId}`;
}

export function fetchCustomerPage(client: ApiClient, params: PageParams): Promise<Page<Customer>> {
  return fetchPage(client, '/customers', params);
}

export async function createCustomer(client: ApiClient, customer: NewCustomer): Promise<Customer> {
  return (await client.post<Customer>('/customers', customer)).data;
}

export async function updateCustomer(
  client: ApiClient,
  customerId: number,
  patch: CustomerPatch,
): Promise<Customer> {
  return (await client.patch<Customer>(`/customers/${customerId}`, patch)).data;
}

export async function activateCustomer(client: ApiClient, customerId: number): Promise<Customer> {
  return (await client.post<Customer>(`/customers/${customerId}/activate`)).data;
}

export async function setDiscount(
  client: ApiClient,
  target: DiscountTarget,
  percent: string,
): Promise<Customer> {
  return (await client.put<Customer>(buildDiscountPath(target), { percent })).data;
}

export async function deleteDiscount(client: ApiClient, target: DiscountTarget): Promise<void> {
  await client.delete(buildDiscountPath(target));
}
