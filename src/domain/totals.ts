import type { Brand, Customer, Order, Zone } from '../services/api/schema';
import { calculatePercentage, divideRoundingDown, parseDecimal } from './money';

export interface BrandProgress {
  brandId: number;
  brandName: string;
  subtotalCents: number;
  minimumCents: number;
  missingCents: number;
  /** Rounded down and capped, so that 100 always means that the minimum is met. */
  progressPercent: number;
}

export interface OrderTotals {
  /** In the order in which the brands first appear in the lines. */
  brands: BrandProgress[];
  subtotalCents: number;
  proformaBasisPoints: number;
  proformaDiscountCents: number;
  totalCents: number;
}

interface TotalsInput {
  lines: readonly { brandId: number; lineTotalCents: number }[];
  customer: Pick<Customer, 'zone' | 'paymentMethod'>;
  brandsById: ReadonlyMap<number, Brand>;
  proformaDiscount: string;
}

export function resolveMinimumCents(brand: Brand, customerZone: Zone): number {
  return parseDecimal(brand.minByZone[customerZone] ?? brand.minOrder);
}

function calculateBrandProgress(brandId: number, subtotalCents: number, input: TotalsInput): BrandProgress {
  // A product can be synced before its new brand. The server still checks that brand's minimum.
  const brand = input.brandsById.get(brandId);
  const minimumCents = brand ? resolveMinimumCents(brand, input.customer.zone) : 0;
  const missingCents = Math.max(0, minimumCents - subtotalCents);
  return {
    brandId,
    brandName: brand?.name ?? '',
    subtotalCents,
    minimumCents,
    missingCents,
    progressPercent: missingCents === 0 ? 100 : divideRoundingDown(subtotalCents * 100, minimumCents),
  };
}

export function calculateOrderTotals(input: TotalsInput): OrderTotals {
  const subtotalByBrandId = new Map<number, number>();
  let subtotalCents = 0;
  for (const { brandId, lineTotalCents } of input.lines) {
    subtotalByBrandId.set(brandId, (subtotalByBrandId.get(brandId) ?? 0) + lineTotalCents);
    subtotalCents += lineTotalCents;
  }

  const proformaBasisPoints =
    input.customer.paymentMethod === 'proforma' ? parseDecimal(input.proformaDiscount) : 0;
  const proformaDiscountCents = calculatePercentage(subtotalCents, proformaBasisPoints);
  return {
    brands: [...subtotalByBrandId].map(([brandId, cents]) => calculateBrandProgress(brandId, cents, input)),
    subtotalCents,
    proformaBasisPoints,
    proformaDiscountCents,
    totalCents: subtotalCents - proformaDiscountCents,
  };
}

/** Reads the totals that the store computed for a placed order. */
export function parseOrderTotals(order: Order): Omit<OrderTotals, 'brands'> {
  return {
    subtotalCents: parseDecimal(order.subtotal),
    proformaBasisPoints: parseDecimal(order.proformaDiscountPercent),
    proformaDiscountCents: parseDecimal(order.proformaDiscountAmount),
    totalCents: parseDecimal(order.total),
  };
}
