import type { Category, Product } from '../services/api/schema';
import type { CategoryNode } from './categoryTree';

export interface ProductSection {
  /** Null for the products that have no category. */
  category: Category | null;
  products: Product[];
}

/** A section is listed as its heading, followed by its products. */
export type ProductListItem = Product | ProductSection;

/** A null field does not restrict the products. */
interface ProductFilter {
  brandId: number | null;
  productIds: readonly number[] | null;
}

export function filterProducts(
  products: readonly Product[],
  { brandId, productIds }: ProductFilter,
): readonly Product[] {
  const brandProducts =
    brandId === null ? products : products.filter((product) => product.brandId === brandId);
  if (productIds === null) return brandProducts;
  const allowedIds = new Set(productIds);
  return brandProducts.filter((product) => allowedIds.has(product.id));
}

/** Groups `products` by their first category, in the order of the tree. */
export function groupByCategory(
  products: readonly Product[],
  categoryTree: readonly CategoryNode[],
): ProductListItem[] {
  const uncategorizedSection: ProductSection = { category: null, products: [] };
  const sectionsById = new Map<number | undefined, ProductSection>(
    categoryTree.map(({ category }) => [category.id, { category, products: [] }]),
  );
  for (const product of products) {
    (sectionsById.get(product.categoryIds[0]) ?? uncategorizedSection).products.push(product);
  }
  const sections = [...sectionsById.values(), uncategorizedSection].filter(
    (section) => section.products.length > 0,
  );
  // `concat` copies whole arrays, where `flat` visits each product.
  return ([] as ProductListItem[]).concat(...sections.map((section) => [section, ...section.products]));
}

/** Returns the categories that any of `products` is in, in the order of the tree. */
export function listUsedCategories(
  products: readonly Product[],
  categoryTree: readonly CategoryNode[],
): Category[] {
  const usedIds = new Set<number>();
  for (const { categoryIds } of products) categoryIds.forEach((id) => usedIds.add(id));
  return categoryTree.map(({ category }) => category).filter(({ id }) => usedIds.has(id));
}
