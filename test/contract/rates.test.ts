import { createBrand } from '../../src/services/api/brands';
import { createCustomer } from '../../src/services/api/customers';
import { createProduct } from '../../src/services/api/products';
import { createRate, deleteRate, fetchRates, updateRate } from '../../src/services/api/rates';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { NEW_BRAND, NEW_CUSTOMER, NEW_PRODUCT } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('rates on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  beforeEach(() => createRate(store.admin, { name: 'Shops' }));

  it('renames a rate', async () => {
    await updateRate(store.admin, 1, { name: ' Bars ' });

    expect(await fetchRates(store.manager)).toEqual([{ id: 1, name: 'Bars', updatedAt: ANY_TIMESTAMP }]);
  });

  it('refuses a duplicate name', async () => {
    await expectFieldError(createRate(store.admin, { name: 'shops' }), 'name', 'duplicate');
  });

  it('deletes an unused rate', async () => {
    await deleteRate(store.admin, 1);

    expect(await fetchRates(store.admin)).toEqual([]);
  });

  it('refuses to delete a rate that has a customer', async () => {
    await createCustomer(store.admin, { ...NEW_CUSTOMER, rateId: 1 });

    await expectProblem(deleteRate(store.admin, 1), 409, 'in_use');
  });

  it('refuses to delete a rate that has a price', async () => {
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.admin, { ...NEW_PRODUCT, ratePrices: [{ rateId: 1, price: '18' }] });

    await expectProblem(deleteRate(store.admin, 1), 409, 'in_use');
  });

  it("refuses a manager's writes", async () => {
    await expectProblem(createRate(store.manager, { name: 'Bars' }), 403, 'forbidden');
    await expectProblem(updateRate(store.manager, 1, { name: 'Bars' }), 403, 'forbidden');
    await expectProblem(deleteRate(store.manager, 1), 403, 'forbidden');
  });
});
