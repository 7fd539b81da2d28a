import { parseDecimal } from '../../src/domain/money';
import type { ApiClient } from '../../src/services/api/client';
import { fetchAllPages } from '../../src/services/api/paging';
import type { LineRequest, Order, StorefrontBrand, StorefrontProduct } from '../../src/services/api/schema';
import { saveCart, submitOrder } from './storefront';

const MAX_LINE_COUNT = 3;

/** Splits the brand's minimum among its products, in whole cases. Returns no lines if stock is too low. */
function buildBrandLines(brand: StorefrontBrand, products: StorefrontProduct[]): LineRequest[] {
  const brandProducts = products.filter(
    ({ brandId, unitPrice }) => brandId === brand.id && parseDecimal(unitPrice) > 0,
  );
  const lineCount = Math.min(MAX_LINE_COUNT, brandProducts.length);
  const lines = brandProducts.flatMap(({ id, unitPrice, unitsPerCase, stock }) => {
    const caseQty = unitsPerCase ?? 1;
    const caseCount = Math.ceil(
      parseDecimal(brand.minOrder) / (lineCount * caseQty * parseDecimal(unitPrice)),
    );
    const qty = Math.max(1, caseCount) * caseQty;
    return stock === null || stock >= qty ? [{ productId: id, qty }] : [];
  });
  return lines.length < lineCount ? [] : lines.slice(0, lineCount);
}

/** Returns lines that meet the customer's minimum for the first brand that has enough stock. */
export async function selectOrderLines(client: ApiClient): Promise<LineRequest[]> {
  const brands = await fetchAllPages<StorefrontBrand>(client, '/storefront/brands');
  const products = await fetchAllPages<StorefrontProduct>(client, '/storefront/products');
  const lines = brands.map((brand) => buildBrandLines(brand, products)).find(({ length }) => length > 0);
  if (!lines) throw new Error('No brand has enough published stock to meet its minimum order');
  return lines;
}

/** Fills the cart with lines that meet a brand's minimum, and orders them at the cart's total. */
export async function placeOrder(client: ApiClient): Promise<Order> {
  const lines = await selectOrderLines(client);
  const { total } = await saveCart(client, lines);
  return submitOrder(client, { lines, expectedTotal: total });
}
