import { buildAccount, buildBrand, buildCustomer, buildOrder, buildProduct } from '../../test/builders';
import { requestToken } from '../services/api/auth';
import { createApiClient } from '../services/api/client';
import { activateCustomer } from '../services/api/customers';
import { createOrder, fetchOrderPage } from '../services/api/orders';
import { fetchAllPages } from '../services/api/paging';
import { updateProduct } from '../services/api/products';
import { createMemoryStore } from './memoryStore';
import { createEmptyStoreData } from './storeData';

// The contract tests cover every state that the staff API can arrange. These need direct access to the data.
describe('createMemoryStore', () => {
  let store, client;

  beforeEach(() => {
    store = createMemoryStore({
      ...createEmptyStoreData(),
      accounts: [buildAccount()],
      brands: [buildBrand()],
      products: [buildProduct()],
      customers: [buildCustomer({ status: 'pending' })],
    });
    client = createApiClient({
      baseUrl: 'https://shop.example',
      transport: store.transport,
      token: store.issueToken(1),
    });
  });

  it('returns copies of its records', async () => {
    const product = await updateProduct(client, 1, { stock: 5 });

    product.stock = 0;

    expect(store.data.products[0].stock).toBe(5);
  });

  it('emits a changed event for each write until the listener unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);

    await updateProduct(client, 1, { stock: 5 });
    unsubscribe();
    await updateProduct(client, 1, { stock: 6 });

    expect(listener.mock.calls).toEqual([[{ type: 'changed', resource: 'products' }]]);
  });

  it("refuses a customer's correct credentials", async () => {
    const credentials = { username: 'yaiza@tajinaste.example', applicationPassword: 'password' };
    store.data.accounts.push(
      buildAccount({ ...credentials, id: 2, role: 'customer', email: credentials.username }),
    );

    await expect(requestToken(client, credentials)).rejects.toMatchObject({ code: 'role_not_allowed' });
  });

  it('accepts an order only once its customer is activated', async () => {
    const order = { customerId: 1, lines: [{ productId: 1, qty: 1 }], expectedTotal: '20.00' };

    await expect(createOrder(client, 'key-1', order)).rejects.toMatchObject({ code: 'customer_not_active' });
    await activateCustomer(client, 1);

    expect(await createOrder(client, 'key-1', order)).toMatchObject({ id: 1 });
  });

  it('dates an order at 23:30 UTC on the next day in Madrid', async () => {
    store.data.orders.push(buildOrder({ createdAt: '2025-01-14T23:30:00.000000Z' }));

    expect((await fetchOrderPage(client, { date: '2025-01-15' })).items).toHaveLength(1);
  });

  it('returns each row once across pages with equal sort keys', async () => {
    const productIds = Array.from({ length: 2_500 }, (_, index) => index + 1);
    store.data.products = productIds.map((id) => buildProduct({ id, name: 'Picual' }));

    const products = await fetchAllPages(client, '/products');

    expect(products.map(({ id }) => id)).toEqual(productIds);
  });
});
