import type { Brand, Customer, Product, Zone } from '../services/api/schema';
import { type DraftLine, type DraftOrder, isSameProduct } from './draft';
import { parseDecimal } from './money';
import { calculateUnitPrice, type PricingRules, type UnitPrice } from './pricing';
import { calculateOrderTotals, type OrderTotals } from './totals';

export interface PricedLine {
  availability: 'available';
  line: DraftLine;
  product: Product;
  brandId: number;
  price: UnitPrice;
  lineTotalCents: number;
  /** The last unit price that staff saw, or null if it is still the current one. */
  previousUnitPriceCents: number | null;
}

/** A line that is left out of the totals and must be removed before a submit. */
export interface FlaggedLine {
  availability: 'deactivated' | 'missing';
  line: DraftLine;
}

export interface PricedDraft {
  draft: DraftOrder;
  customer: Customer;
  deliveryZone: Zone;
  pricedLines: PricedLine[];
  flaggedLines: FlaggedLine[];
  repricedLines: PricedLine[];
  totals: OrderTotals;
}

export function priceLine(
  line: DraftLine,
  product: Product | undefined,
  rules: PricingRules,
): PricedLine | FlaggedLine {
  if (!product || !isSameProduct(line, product)) return { availability: 'missing', line };
  if (product.status !== 'publish') return { availability: 'deactivated', line };

  const price = calculateUnitPrice(product, rules);
  const lastSeenCents = parseDecimal(line.unitPrice);
  return {
    availability: 'available',
    line,
    product,
    brandId: product.brandId,
    price,
    lineTotalCents: price.unitPriceCents * line.qty,
    previousUnitPriceCents: lastSeenCents === price.unitPriceCents ? null : lastSeenCents,
  };
}

interface DraftPricingInput {
  draft: DraftOrder;
  /** The result of `priceLine` for each line of `draft`. */
  lines: readonly (PricedLine | FlaggedLine)[];
  customer: Customer;
  brandsById: ReadonlyMap<number, Brand>;
  proformaDiscount: string;
}

export function priceDraft({
  draft,
  lines,
  customer,
  brandsById,
  proformaDiscount,
}: DraftPricingInput): PricedDraft {
  const pricedLines = lines.filter((line) => line.availability === 'available');
  return {
    draft,
    customer,
    deliveryZone: draft.zone ?? customer.zone,
    pricedLines,
    flaggedLines: lines.filter((line) => line.availability !== 'available'),
    repricedLines: pricedLines.filter((line) => line.previousUnitPriceCents !== null),
    totals: calculateOrderTotals({ lines: pricedLines, customer, brandsById, proformaDiscount }),
  };
}
