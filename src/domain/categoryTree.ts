import type { Category } from '../services/api/schema';

export interface CategoryNode {
  category: Category;
  /** From the root to the parent. Empty for a root category. */
  ancestors: Category[];
}

/** Lists the tree depth first. Siblings keep the order that they have in `categories`. */
export function flattenCategoryTree(categories: readonly Category[]): CategoryNode[] {
  const childrenByParentId = new Map<number | null, Category[]>();
  for (const category of categories) {
    const siblings = childrenByParentId.get(category.parentId) ?? [];
    siblings.push(category);
    childrenByParentId.set(category.parentId, siblings);
  }

  function listSubtree(parentId: number | null, ancestors: Category[]): CategoryNode[] {
    return (childrenByParentId.get(parentId) ?? []).flatMap((category) => [
      { category, ancestors },
      ...listSubtree(category.id, [...ancestors, category]),
    ]);
  }
  return listSubtree(null, []);
}

export function formatCategoryPath({ category, ancestors }: CategoryNode): string {
  return [...ancestors, category].map(({ name }) => name).join(' › ');
}
