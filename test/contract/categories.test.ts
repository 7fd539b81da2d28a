import { createBrand } from '../../src/services/api/brands';
import {
  createCategory,
  deleteCategory,
  fetchCategories,
  updateCategory,
} from '../../src/services/api/categories';
import { createProduct } from '../../src/services/api/products';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { NEW_BRAND, NEW_PRODUCT } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('categories on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  beforeEach(async () => {
    await createCategory(store.manager, { name: 'Drinks' });
    await createCategory(store.manager, { name: 'Wine', parentId: 1 });
  });

  it('moves a category to the root', async () => {
    expect(await updateCategory(store.manager, 2, { parentId: null })).toEqual({
      id: 2,
      name: 'Wine',
      parentId: null,
      updatedAt: ANY_TIMESTAMP,
    });
  });

  it.each([
    [1, 'cycle'],
    [2, 'cycle'],
    [99, 'not_found'],
  ])('refuses parentId %i as %s', async (parentId, code) => {
    await expectFieldError(updateCategory(store.manager, 1, { parentId }), 'parentId', code);
  });

  it("refuses a sibling's name", async () => {
    await expectFieldError(createCategory(store.manager, { name: 'wine', parentId: 1 }), 'name', 'duplicate');
  });

  it('accepts the same name under another parent', async () => {
    expect(await createCategory(store.manager, { name: 'Wine' })).toMatchObject({ id: 3, parentId: null });
  });

  it('deletes an unused category', async () => {
    await deleteCategory(store.manager, 2);

    expect(await fetchCategories(store.manager)).toMatchObject([{ name: 'Drinks' }]);
  });

  it('refuses to delete a category that has a subcategory', async () => {
    await expectProblem(deleteCategory(store.manager, 1), 409, 'in_use');
  });

  it('refuses to delete a category that has a product', async () => {
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.manager, { ...NEW_PRODUCT, categoryIds: [2] });

    await expectProblem(deleteCategory(store.manager, 2), 409, 'in_use');
  });
});
