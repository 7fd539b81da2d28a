import { createBrand } from '../../src/services/api/brands';
import { createCategory } from '../../src/services/api/categories';
import { createProduct, fetchProductPage, updateProduct } from '../../src/services/api/products';
import { ANY_TIMESTAMP, expectFieldError } from './assertions';
import { NEW_BRAND, NEW_PRODUCT } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('products on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  beforeEach(async () => {
    await createBrand(store.admin, NEW_BRAND);
    for (const fields of [
      { name: 'Piña "Gold"', sku: 'PG_1', ean: '0012345000010', stock: 10 },
      { name: 'Atún claro', sku: 'AB-1234', ean: '8412345000010' },
      { name: 'cacao 50%', sku: 'CA-1', status: 'draft' },
    ]) {
      await createProduct(store.manager, { ...NEW_PRODUCT, ...fields });
    }
  });

  async function fetchProductIds(params) {
    return (await fetchProductPage(store.manager, params)).items.map(({ id }) => id);
  }

  it('creates a product with the defaults', async () => {
    expect(await createProduct(store.manager, NEW_PRODUCT)).toEqual({
      id: 4,
      name: 'Picual 2 L',
      sku: 'VL-1020',
      ean: null,
      brandId: 1,
      categoryIds: [],
      price: '20.00',
      stock: null,
      unitsPerCase: null,
      status: 'publish',
      ratePrices: [],
      images: [],
      updatedAt: ANY_TIMESTAMP,
    });
  });

  it('stores an EAN without its separators', async () => {
    expect((await updateProduct(store.manager, 2, { ean: '84-12345-00001-0' })).ean).toBe('8412345000010');
  });

  it.each([
    ['name', 'required', ' '],
    ['name', 'too_long', 'a'.repeat(201)],
    ['sku', 'duplicate', ' ab-1234 '],
    ['ean', 'duplicate', '012345000010'],
    ['ean', 'invalid_check_digit', '8412345000011'],
    ['ean', 'invalid_length', '84123'],
    ['price', 'too_large', '1000000'],
    ['unitsPerCase', 'out_of_range', 0],
    ['brandId', 'not_found', 99],
    ['categoryIds', 'not_found', [99]],
    ['ratePrices', 'not_found', [{ rateId: 99, price: '18' }]],
  ])('refuses %s as %s', async (field, code, value) => {
    await expectFieldError(createProduct(store.manager, { ...NEW_PRODUCT, [field]: value }), field, code);
  });

  it('changes only the fields sent', async () => {
    expect(await updateProduct(store.manager, 1, { name: 'Piña' })).toMatchObject({
      name: 'Piña',
      stock: 10,
    });
  });

  it('clears the fields sent as null', async () => {
    await createCategory(store.manager, { name: 'Fruit' });
    await updateProduct(store.manager, 1, { categoryIds: [1] });

    const product = await updateProduct(store.manager, 1, { ean: null, stock: null, categoryIds: null });

    expect(product).toMatchObject({ ean: null, stock: null, categoryIds: [] });
  });

  it.each([
    [{}, [2, 3, 1]],
    [{ search: 'claro ATUN' }, [2]],
    [{ search: 'AB-1234' }, [2]],
    [{ search: '50%' }, [3]],
    [{ search: '_' }, [1]],
    [{ search: '"' }, [1]],
    [{ search: 'ñ' }, [2, 1]],
    [{ scanned_code: '012345000010' }, [1]],
    [{ scanned_code: '010841234500001010L7' }, [2]],
    [{ scanned_code: 'ca-1' }, [3]],
    [{ scanned_code: '' }, []],
    [{ status: 'draft' }, [3]],
    [{ brand_id: 99 }, []],
  ])('lists for %j the products %j', async (params, expectedIds) => {
    expect(await fetchProductIds(params)).toEqual(expectedIds);
  });

  it('repeats no row when a product is inserted between two pages', async () => {
    const { nextCursor } = await fetchProductPage(store.manager, { limit: 2 });
    await createProduct(store.manager, { ...NEW_PRODUCT, name: 'Almonds' });

    const lastPage = await fetchProductPage(store.manager, { limit: 2, cursor: nextCursor });

    expect(lastPage).toMatchObject({ items: [{ id: 1 }], nextCursor: null });
  });

  it('lists the changes after updated_since in the order of their writes', async () => {
    const { updatedAt } = await updateProduct(store.manager, 2, { price: '21' });
    await updateProduct(store.manager, 1, { price: '22' });
    await updateProduct(store.manager, 3, { price: '23' });

    expect(await fetchProductIds({ updated_since: updatedAt })).toEqual([1, 3]);
  });

  it('refuses a page of more than 1000 rows', async () => {
    await expectFieldError(fetchProductIds({ limit: 1_001 }), 'limit', 'out_of_range');
  });
});
