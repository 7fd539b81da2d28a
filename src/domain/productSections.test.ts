import { buildCategory, buildProduct } from '../../test/builders';
import { flattenCategoryTree } from './categoryTree';
import { filterProducts, groupByCategory, listUsedCategories } from './productSections';

const categoryTree = flattenCategoryTree([
  buildCategory({ id: 1, name: 'Oils' }),
  buildCategory({ id: 2, name: 'Preserves' }),
  buildCategory({ id: 3, name: 'Gifts' }),
  buildCategory({ id: 4, name: 'Wines' }),
]);
const products = [
  buildProduct({ id: 1, brandId: 1, categoryIds: [2, 3] }),
  buildProduct({ id: 2, brandId: 2, categoryIds: [] }),
  buildProduct({ id: 3, brandId: 1, categoryIds: [1] }),
];

describe('filterProducts', () => {
  it.each([
    [{ brandId: null, productIds: null }, [1, 2, 3]],
    [{ brandId: 1, productIds: null }, [1, 3]],
    [{ brandId: 1, productIds: [2, 3] }, [3]],
    [{ brandId: null, productIds: [] }, []],
  ])('keeps for %j the products %j', (filter, expectedIds) => {
    expect(filterProducts(products, filter).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('groupByCategory', () => {
  it('lists each product under its first category, and those without one last', () => {
    const labels = groupByCategory(products, categoryTree).map(
      (item) => item.id ?? item.category?.name ?? 'None',
    );

    expect(labels).toEqual(['Oils', 3, 'Preserves', 1, 'None', 2]);
  });
});

describe('listUsedCategories', () => {
  it("includes a product's further categories", () => {
    expect(listUsedCategories(products, categoryTree).map(({ id }) => id)).toEqual([1, 2, 3]);
  });
});
