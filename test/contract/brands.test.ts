import { createBrand, deleteBrand, fetchBrands, updateBrand } from '../../src/services/api/brands';
import { createCustomer, setDiscount } from '../../src/services/api/customers';
import { createProduct } from '../../src/services/api/products';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { NEW_CUSTOMER, NEW_PRODUCT } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('brands on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  beforeEach(() =>
    createBrand(store.admin, { name: ' Valdeluna ', minOrder: '150', minByZone: { canarias: '300' } }),
  );

  it('lists normalized brands by name', async () => {
    await createBrand(store.admin, { name: 'ágora', minOrder: '0' });

    expect(await fetchBrands(store.manager)).toEqual([
      { id: 2, name: 'ágora', minOrder: '0.00', minByZone: {}, updatedAt: ANY_TIMESTAMP },
      {
        id: 1,
        name: 'Valdeluna',
        minOrder: '150.00',
        minByZone: { canarias: '300.00' },
        updatedAt: ANY_TIMESTAMP,
      },
    ]);
  });

  it.each([
    [{ baleares: '0' }, { baleares: '0.00' }],
    [null, {}],
  ])('replaces the zone minimums with %j', async (minByZone, expected) => {
    expect((await updateBrand(store.admin, 1, { minByZone })).minByZone).toEqual(expected);
  });

  it.each([
    [{ name: 'VALDELUNA' }, 'name', 'duplicate'],
    [{ name: '' }, 'name', 'required'],
    [{ minOrder: '12,50' }, 'minOrder', 'invalid'],
    [{ minByZone: { canarias: '100000000' } }, 'minByZone.canarias', 'too_large'],
  ])('refuses a new brand with %j', async (fields, field, code) => {
    await expectFieldError(
      createBrand(store.admin, { name: 'Cierzal', minOrder: '0', ...fields }),
      field,
      code,
    );
  });

  it('does not reuse the id of a deleted brand', async () => {
    await deleteBrand(store.admin, 1);
    await createBrand(store.admin, { name: 'Cierzal', minOrder: '0' });

    expect(await fetchBrands(store.admin)).toMatchObject([{ id: 2 }]);
  });

  it('refuses to delete a brand that has a product', async () => {
    await createProduct(store.admin, NEW_PRODUCT);

    await expectProblem(deleteBrand(store.admin, 1), 409, 'in_use');
  });

  it('refuses to delete a brand that has a discount', async () => {
    await createCustomer(store.admin, NEW_CUSTOMER);
    await setDiscount(store.admin, { customerId: 1, kind: 'brand', targetId: 1 }, '10');

    await expectProblem(deleteBrand(store.admin, 1), 409, 'in_use');
  });

  it('answers not_found for an unknown id', async () => {
    await expectProblem(updateBrand(store.admin, 99, { name: 'Cierzal' }), 404, 'not_found');
  });

  it("refuses a manager's writes", async () => {
    await expectProblem(createBrand(store.manager, { name: 'Cierzal', minOrder: '0' }), 403, 'forbidden');
    await expectProblem(updateBrand(store.manager, 1, { minOrder: '0' }), 403, 'forbidden');
    await expectProblem(deleteBrand(store.manager, 1), 403, 'forbidden');
  });
});
