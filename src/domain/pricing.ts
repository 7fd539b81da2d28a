import type { Category, Customer, PriceMode, PriceSource, Product } from '../services/api/schema';
import { BASIS_POINTS_PER_WHOLE, calculatePercentage, parseDecimal } from './money';

/** Everything that decides one customer's unit prices. Discounts are in basis points. */
export interface PricingRules {
  priceMode: PriceMode;
  rateId: number | null;
  discountByBrandId: ReadonlyMap<number, number>;
  discountByCategoryId: ReadonlyMap<number, number>;
  parentIdByCategoryId: ReadonlyMap<number, number | null>;
}

export interface UnitPrice {
  source: PriceSource;
  listPriceCents: number;
  discountBasisPoints: number;
  unitPriceCents: number;
}

type PricedFields = Pick<Product, 'price' | 'brandId' | 'categoryIds' | 'ratePrices'>;

export function buildPricingRules(
  customer: Pick<Customer, 'rateId' | 'brandDiscounts' | 'categoryDiscounts'>,
  priceMode: PriceMode,
  categories: readonly Pick<Category, 'id' | 'parentId'>[],
): PricingRules {
  return {
    priceMode,
    rateId: customer.rateId,
    discountByBrandId: new Map(
      customer.brandDiscounts.map(({ brandId, percent }) => [brandId, parseDecimal(percent)]),
    ),
    discountByCategoryId: new Map(
      customer.categoryDiscounts.map(({ categoryId, percent }) => [categoryId, parseDecimal(percent)]),
    ),
    parentIdByCategoryId: new Map(categories.map(({ id, parentId }) => [id, parentId])),
  };
}

/** Returns the highest discount on the nearest level of the category tree that has any. */
function findCategoryDiscount(categoryIds: readonly number[], rules: PricingRules): number | undefined {
  if (categoryIds.length === 0) return undefined;
  const discounts = categoryIds.flatMap((id) => rules.discountByCategoryId.get(id) ?? []);
  if (discounts.length > 0) return Math.max(...discounts);
  const parentIds = categoryIds.flatMap((id) => rules.parentIdByCategoryId.get(id) ?? []);
  return findCategoryDiscount(parentIds, rules);
}

function resolveDiscount(
  product: PricedFields,
  rules: PricingRules,
): { source: PriceSource; basisPoints: number } {
  const categoryDiscount = findCategoryDiscount(product.categoryIds, rules);
  if (categoryDiscount !== undefined) return { source: 'category', basisPoints: categoryDiscount };
  const brandDiscount = rules.discountByBrandId.get(product.brandId);
  if (brandDiscount !== undefined) return { source: 'brand', basisPoints: brandDiscount };
  return { source: 'list', basisPoints: 0 };
}

export function calculateUnitPrice(product: PricedFields, rules: PricingRules): UnitPrice {
  const listPriceCents = parseDecimal(product.price);

  if (rules.priceMode === 'rates') {
    const ratePrice = product.ratePrices.find(({ rateId }) => rateId === rules.rateId);
    return {
      source: ratePrice ? 'rate' : 'list',
      listPriceCents,
      discountBasisPoints: 0,
      unitPriceCents: ratePrice ? parseDecimal(ratePrice.price) : listPriceCents,
    };
  }

  const { source, basisPoints } = resolveDiscount(product, rules);
  return {
    source,
    listPriceCents,
    discountBasisPoints: basisPoints,
    unitPriceCents: calculatePercentage(listPriceCents, BASIS_POINTS_PER_WHOLE - basisPoints),
  };
}
