import type { Customer, Product, Zone } from '../services/api/schema';
import { serializeDecimal } from './money';
import { calculateUnitPrice, type PricingRules, type UnitPrice } from './pricing';

/** The fields that the lines of drafts, orders and carts have in common. */
export interface LineQuantity {
  productId: number;
  name: string;
  sku: string;
  qty: number;
}

export interface DraftLine extends LineQuantity {
  /** The last price that staff saw. Totals use the catalog; this only serves to point out a change. */
  unitPrice: string;
  discountPercent: string;
}

export interface DraftOrder {
  /** Also the idempotency key of the order. */
  id: string;
  customerId: number;
  customerName: string;
  /** Tells the customer apart from another that gets the same id after the store is restored. */
  customerCreatedAt: string;
  /** The brand that the builder lists, or null for all. */
  brandId: number | null;
  /** The delivery zone, or null for the customer's own. */
  zone: Zone | null;
  note: string;
  lines: DraftLine[];
  /** Set if the draft was made from an abandoned cart. */
  cartLastActivity: string | null;
  /** True from just before a submit until the store gives a definite answer. */
  isPossiblySubmitted: boolean;
  createdAt: string;
  updatedAt: string;
}

export function createDraft(id: string, customer: Customer, createdAt: string): DraftOrder {
  return {
    id,
    customerId: customer.id,
    customerName: customer.company,
    customerCreatedAt: customer.createdAt,
    brandId: null,
    zone: null,
    note: '',
    lines: [],
    cartLastActivity: null,
    isPossiblySubmitted: false,
    createdAt,
    updatedAt: createdAt,
  };
}

export function serializePrice(price: UnitPrice): Pick<DraftLine, 'unitPrice' | 'discountPercent'> {
  return {
    unitPrice: serializeDecimal(price.unitPriceCents),
    discountPercent: serializeDecimal(price.discountBasisPoints),
  };
}

export function createDraftLine(product: Product, qty: number, rules: PricingRules): DraftLine {
  const { id: productId, name, sku } = product;
  return { productId, name, sku, qty, ...serializePrice(calculateUnitPrice(product, rules)) };
}

/** After a restore an id can name another product. An edit of the name or the SKU alone keeps the identity. */
export function isSameProduct(line: LineQuantity, product: Product): boolean {
  return product.sku === line.sku || product.name === line.name;
}

/** Copies a line of an order or cart at today's price. A line without its product is kept, to be flagged. */
export function copyLine(line: LineQuantity, product: Product | undefined, rules: PricingRules): DraftLine {
  if (product && isSameProduct(line, product)) return createDraftLine(product, line.qty, rules);
  const { productId, name, sku, qty } = line;
  return { productId, name, sku, qty, unitPrice: '0.00', discountPercent: '0.00' };
}

export function isDraftEmpty(draft: DraftOrder): boolean {
  return draft.lines.length === 0 && draft.note === '' && !draft.isPossiblySubmitted;
}
