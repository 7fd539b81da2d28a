import { randomUUID } from 'node:crypto';
import type { StoreData } from '../../src/demo/storeData';
import { createOrder, updateOrderStatus } from '../../src/services/api/orders';
import type { Order, Product } from '../../src/services/api/schema';
import { submitOrder } from '../simulator/storefront';
import { getCustomerClient, getServerId, mapLineRequests, type SeedContext } from './context';

/** Only each customer's last order is seeded, because the API cannot backdate one. */
export function listLastOrders({ customers, orders }: StoreData): Order[] {
  const lastOrderIds = new Set(customers.map(({ lastOrder }) => lastOrder?.id));
  return orders.filter(({ id }) => lastOrderIds.has(id));
}

/** Returns the stock that leaves the sample's figure once the seeded orders are placed. */
export function calculateInitialStock(sample: StoreData, { id, stock }: Product): number | null {
  if (stock === null) return null;
  return listLastOrders(sample)
    .flatMap(({ lines }) => lines)
    .filter(({ productId }) => productId === id)
    .reduce((sum, { qty }) => sum + qty, stock);
}

export async function seedOrder(context: SeedContext, order: Order): Promise<void> {
  const { client, ids } = context;
  const customerId = getServerId(ids.customers, order.customerId);
  const request = {
    lines: mapLineRequests(context, order.lines),
    expectedTotal: order.total,
    note: order.note,
  };
  const { id } =
    order.createdBy.type === 'staff'
      ? await createOrder(client, randomUUID(), { ...request, customerId })
      : await submitOrder(getCustomerClient(context, order.customerId), request);
  await updateOrderStatus(client, id, order.status);
}
