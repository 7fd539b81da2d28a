import type { Category, Product } from '../services/api/schema';
import type { CategoryNode } from './categoryTree';

export interface ProductSection {
  /** Null for the products that have no category. */
  category: Category | null;
  products: Product[];
}

/** Groups `products` by their first category, in the order of the tree. */
export function groupByCategory(
  products: readonly Product[],
  categoryTree: readonly CategoryNode[],
): ProductSection[] {
  const uncategorizedSection: ProductSection = { category: null, products: [] };
  const sectionsById = new Map<number | undefined, ProductSection>(
    categoryTree.map(({ category }) => [category.id, { category, products: [] }]),
  );
  for (const product of products) {
    (sectionsById.get(product.categoryIds[0]) ?? uncategorizedSection).products.push(product);
  }
  return [...sectionsById.values(), uncategorizedSection].filter((section) => section.products.length > 0);
}

/** Returns the categories that any of `products` is in, in the order of the tree. */
export function listUsedCategories(
  products: readonly Product[],
  categoryTree: readonly CategoryNode[],
): Category[] {
  const usedIds = new Set(products.flatMap((product) => product.categoryIds));
  return categoryTree.map(({ category }) => category).filter(({ id }) => usedIds.has(id));
}
