import { randomUUID } from 'node:crypto';
import { createOrder, updateOrderStatus } from '../../src/services/api/orders';
import { updateProduct } from '../../src/services/api/products';
import type { Order } from '../../src/services/api/schema';
import { getServerId, type SeedContext } from './context';

async function seedOrder({ client, ids }: SeedContext, order: Order): Promise<void> {
  const { id } = await createOrder(client, randomUUID(), {
    customerId: getServerId(ids.customers, order.customerId),
    lines: order.lines.map(({ productId, qty }) => ({
      productId: getServerId(ids.products, productId),
      qty,
    })),
    expectedTotal: order.total,
    note: order.note,
  });
  await updateOrderStatus(client, id, order.status);
}

/** Places only each customer's last order, because the API cannot backdate one. */
export async function seedOrders(context: SeedContext): Promise<void> {
  const { client, sample, ids } = context;
  const lastOrderIds = new Set(sample.customers.map(({ lastOrder }) => lastOrder?.id));
  for (const order of sample.orders.filter(({ id }) => lastOrderIds.has(id))) {
    await seedOrder(context, order);
  }
  // The sample's stock figures are those that remain after its orders.
  for (const { id, stock } of sample.products) {
    await updateProduct(client, getServerId(ids.products, id), { stock });
  }
}
