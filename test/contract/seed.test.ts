import { seedStore } from '../../dev/seed';
import { fetchCustomerPage } from '../../src/services/api/customers';
import { fetchProductPage } from '../../src/services/api/products';
import { openServerStore, setUpStore } from './stores';

describe('seedStore', () => {
  const store = setUpStore(openServerStore);

  beforeEach(() => seedStore(store.url, store.logins.admin));

  it("places a customer's last order at the total that the demo shows", async () => {
    const { items } = await fetchCustomerPage(store.admin, { search: 'tajinaste' });

    expect(items).toMatchObject([{ lastOrder: { total: '594.94' } }]);
  });

  it('leaves the stock that the demo shows', async () => {
    const { items } = await fetchProductPage(store.admin, { scanned_code: '8400000710206' });

    expect(items).toMatchObject([{ sku: 'VL-1020', stock: 146 }]);
  });
});
