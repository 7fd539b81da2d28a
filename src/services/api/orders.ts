import type { ApiClient } from './client';
import { fetchPage, type Page, type PageParams } from './paging';
import type { NewOrder, Order, OrderStatus, OrderSummary } from './schema';

export interface OrderFilter {
  search?: string;
  status?: OrderStatus;
  customer_id?: number;
  /** A day in the store's time zone, as YYYY-MM-DD. */
  date?: string;
  idempotency_key?: string;
}

export function fetchOrderPage(
  client: ApiClient,
  params: OrderFilter & PageParams,
): Promise<Page<OrderSummary>> {
  return fetchPage(client, '/orders', params);
}

export async function fetchOrder(client: ApiClient, orderId: number): Promise<Order> {
  return (await client.get<Order>(`/orders/${orderId}`)).data;
}

export async function createOrder(
  client: ApiClient,
  idempotencyKey: string,
  order: NewOrder,
): Promise<Order> {
  return (await client.post<Order>('/orders', order, { headers: { 'Idempotency-Key': idempotencyKey } }))
    .data;
}

export async function updateOrderStatus(
  client: ApiClient,
  orderId: number,
  status: OrderStatus,
): Promise<Order> {
  return (await client.patch<Order>(`/orders/${orderId}`, { status })).data;
}
