import { seedStore } from '../../dev/seed';
import { fetchBanners } from '../../src/services/api/banners';
import { fetchCustomerPage } from '../../src/services/api/customers';
import { fetchDashboard } from '../../src/services/api/dashboard';
import { fetchDocuments } from '../../src/services/api/documents';
import { fetchNotificationSummary } from '../../src/services/api/notifications';
import { fetchProductPage } from '../../src/services/api/products';
import { openServerStore, setUpStore } from './stores';

describe('seedStore', () => {
  const store = setUpStore(openServerStore);

  beforeEach(() => seedStore(store.url, store.logins.admin));

  it("places a customer's last order at the total that the demo shows", async () => {
    const { items } = await fetchCustomerPage(store.admin, { search: 'tajinaste' });

    expect(items).toMatchObject([{ lastOrder: { total: '594.94' } }]);
  });

  it('gives Home the counts that the demo shows', async () => {
    expect(await fetchDashboard(store.admin)).toMatchObject({
      pendingCustomers: 2,
      openTickets: 3,
      abandonedCarts: 5,
    });
    expect(await fetchNotificationSummary(store.admin)).toMatchObject({ unreadCount: 3 });
  });

  it('leaves the stock that the demo shows', async () => {
    const { items } = await fetchProductPage(store.admin, { scanned_code: '8400000710206' });

    expect(items).toMatchObject([{ sku: 'VL-1020', stock: 146 }]);
  });
});

describe('seedStore with media', () => {
  const store = setUpStore(openServerStore);

  it('uploads the pictures, banners and documents that the demo shows', async () => {
    await seedStore(store.url, store.logins.admin, { includesMedia: true });

    const [product] = (await fetchProductPage(store.admin, { scanned_code: 'VL-1020' })).items;
    expect(product.images).toHaveLength(1);
    expect(await fetchBanners(store.admin)).toHaveLength(3);
    expect(await fetchDocuments(store.admin, product.brandId)).toHaveLength(2);
  });
});
