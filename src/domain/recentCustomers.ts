import type { Customer } from '../services/api/schema';

const RECENT_CUSTOMER_COUNT = 5;

function getLastOrderTime(customer: Customer): string {
  return customer.lastOrder?.createdAt ?? '';
}

/** Returns the customers with the latest orders, the latest first. */
export function findRecentCustomers<T extends Customer>(customers: readonly T[]): T[] {
  return customers
    .filter((customer) => customer.lastOrder !== null)
    .sort((left, right) => (getLastOrderTime(left) < getLastOrderTime(right) ? 1 : -1))
    .slice(0, RECENT_CUSTOMER_COUNT);
}
