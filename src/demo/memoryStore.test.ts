import { readSampleFile } from '../../dev/seed/sampleFiles';
import { buildAccount, buildBrand, buildCustomer, buildOrder, buildProduct } from '../../test/builders';
import { createApiClient } from '../services/api/client';
import { fetchOrderPage } from '../services/api/orders';
import { fetchAllPages } from '../services/api/paging';
import { updateProduct, uploadProductImage } from '../services/api/products';
import { createMemoryStore } from './memoryStore';
import { notifyStaff } from './notifications';
import { describeNewOrder } from './notificationText';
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
      customers: [buildCustomer()],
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

  it('emits a notification event for each staff account', () => {
    store.data.accounts.push(buildAccount({ id: 2, role: 'customer' }), buildAccount({ id: 3 }));
    const events = [];
    store.subscribe((event) => events.push(event));

    notifyStaff(store, describeNewOrder(buildOrder()));

    expect(events.filter(({ type }) => type === 'notification')).toMatchObject([
      { accountId: 1, notification: { id: 1, title: 'New order #1' } },
      { accountId: 3, notification: { id: 2, title: 'New order #1' } },
    ]);
  });

  it('resolves the URL of an upload to the URI of the picked file', async () => {
    const file = readSampleFile('can-green.png');

    const { src } = await uploadProductImage(client, 1, { file });

    expect(store.transport.resolveUrl(`https://shop.example${src}`)).toBe(file.uri);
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
