import { CUSTOMER_PASSWORD } from '../../dev/simulator/storefront';
import { requestToken } from '../../src/services/api/auth';
import { createBrand } from '../../src/services/api/brands';
import { activateCustomer, createCustomer, fetchCustomerPage } from '../../src/services/api/customers';
import { createOrder } from '../../src/services/api/orders';
import { createProduct } from '../../src/services/api/products';
import { expectProblem } from './assertions';
import { NEW_BRAND, NEW_CUSTOMER, NEW_ORDER, NEW_PRODUCT, SIGN_UP } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('a sign-up on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  let customer;

  beforeEach(async () => {
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.admin, NEW_PRODUCT);
    customer = await store.signUpCustomer(SIGN_UP);
  });

  it('is listed as pending', async () => {
    await createCustomer(store.manager, NEW_CUSTOMER);

    const { items } = await fetchCustomerPage(store.manager, { status: 'pending' });

    expect(items).toMatchObject([{ id: 1, company: 'Casa Quintela', status: 'pending' }]);
  });

  it('cannot receive an order', async () => {
    await expectProblem(createOrder(store.manager, 'key-1', NEW_ORDER), 422, 'customer_not_active');
  });

  it('can receive an order once activated', async () => {
    await activateCustomer(store.manager, 1);

    expect(await createOrder(store.manager, 'key-1', NEW_ORDER)).toMatchObject({ id: 1 });
  });

  it('is notified once when activated twice', async () => {
    await activateCustomer(store.manager, 1);
    await activateCustomer(store.admin, 1);

    expect(await customer.listNotifications()).toMatchObject([{ type: 'customer_approved', resourceId: 1 }]);
  });

  it.each([
    [CUSTOMER_PASSWORD, 403, 'role_not_allowed'],
    ['wrong', 401, 'invalid_credentials'],
  ])(
    'is refused at the staff sign-in with the password %s as %i %s',
    async (applicationPassword, status, code) => {
      const credentials = { username: 'pedidos@quintela.example', applicationPassword };

      await expectProblem(requestToken(store.createClient(), credentials), status, code);
    },
  );
});
