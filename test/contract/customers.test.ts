import { createBrand } from '../../src/services/api/brands';
import { createCategory } from '../../src/services/api/categories';
import {
  activateCustomer,
  createCustomer,
  deleteDiscount,
  fetchCustomerPage,
  setDiscount,
  updateCustomer,
} from '../../src/services/api/customers';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { NEW_BRAND, NEW_CUSTOMER } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('customers on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  let customer;

  beforeEach(async () => {
    customer = await createCustomer(store.manager, NEW_CUSTOMER);
    await createCustomer(store.manager, {
      name: 'Pelayo',
      company: 'Confitería Ordóñez',
      zone: 'peninsula',
      email: 'pedidos@dulce.example',
      customerCode: 'C-108',
    });
  });

  it('creates an active customer with the defaults', () => {
    expect(customer).toEqual({
      id: 1,
      name: 'Yaiza Bethencourt',
      company: 'Ultramarinos Tajinaste',
      email: null,
      customerCode: null,
      phone: null,
      taxId: null,
      address: null,
      status: 'active',
      zone: 'canarias',
      allowedZones: [],
      paymentMethod: 'transfer',
      rateId: null,
      brandDiscounts: [],
      categoryDiscounts: [],
      lastOrder: null,
      recentProductIds: [],
      createdAt: ANY_TIMESTAMP,
      updatedAt: ANY_TIMESTAMP,
    });
  });

  it.each([
    ['company', '', 'required'],
    ['email', 'pedidos', 'invalid'],
    ['email', ' Pedidos@Dulce.example ', 'duplicate'],
    ['customerCode', 'c-108', 'duplicate'],
    ['rateId', 99, 'not_found'],
  ])('refuses %s %j as %s', async (field, value, code) => {
    await expectFieldError(updateCustomer(store.manager, 1, { [field]: value }), field, code);
  });

  it('stores blank optional text as null', async () => {
    expect(await updateCustomer(store.manager, 2, { email: ' ' })).toMatchObject({
      email: null,
      customerCode: 'C-108',
    });
  });

  it.each([
    [{}, [2, 1]],
    [{ search: 'pelayo ordonez' }, [2]],
    [{ search: 'c-108' }, [2]],
    [{ status: 'pending' }, []],
  ])('lists for %j the customers %j', async (params, expectedIds) => {
    const { items } = await fetchCustomerPage(store.manager, params);

    expect(items.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('changes nothing when an active customer is activated', async () => {
    expect(await activateCustomer(store.manager, 1)).toEqual(customer);
  });

  describe.each([
    { kind: 'brand', field: 'brandDiscounts', expected: [{ brandId: 1, percent: '12.50' }] },
    { kind: 'category', field: 'categoryDiscounts', expected: [{ categoryId: 1, percent: '12.50' }] },
  ])('$kind discounts', ({ kind, field, expected }) => {
    const target = { customerId: 1, kind, targetId: 1 };

    beforeEach(async () => {
      await createBrand(store.admin, NEW_BRAND);
      await createCategory(store.admin, { name: 'Olive oils' });
      customer = await setDiscount(store.manager, target, '10');
    });

    it('replaces the previous discount', async () => {
      expect(await setDiscount(store.manager, target, '12.5')).toHaveProperty(field, expected);
    });

    it('reports a deleted discount as a change to the customer', async () => {
      await deleteDiscount(store.manager, target);

      const { items } = await fetchCustomerPage(store.manager, { updated_since: customer.updatedAt });

      expect(items).toMatchObject([{ id: 1, [field]: [] }]);
    });

    it('refuses more than 100 percent', async () => {
      await expectFieldError(setDiscount(store.manager, target, '100.01'), 'percent', 'invalid');
    });

    it('answers not_found for an unknown target', async () => {
      await expectProblem(setDiscount(store.manager, { ...target, targetId: 99 }, '10'), 404, 'not_found');
    });
  });
});
