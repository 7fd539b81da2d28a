import type { Product } from '../services/api/schema';

/** A null `stock` is not tracked, so no `qty` exceeds it. */
export function exceedsStock({ stock }: Product, qty: number): boolean {
  return stock !== null && qty > stock;
}
