import { parseEanInput } from '../../domain/barcodes';
import { fetchCartPage } from '../../services/api/carts';
import { createApiClient } from '../../services/api/client';
import { fetchDashboard } from '../../services/api/dashboard';
import { createMemoryStore } from '../memoryStore';
import { priceOrder } from '../orderPricing';
import { getRecord } from '../records';
import { SPANISH_TEXTS } from './translation';
import { createSampleStoreData } from '.';

describe('createSampleStoreData', () => {
  const data = createSampleStoreData(new Date('2026-05-20T12:00:00Z'));

  it('gives every product a valid and distinct EAN', () => {
    const eans = data.products.flatMap(({ ean }) => parseEanInput(ean).value ?? []);

    expect(new Set(eans).size).toBe(data.products.length);
  });

  it('uses every Spanish text, so no English key is outdated', () => {
    const json = JSON.stringify(createSampleStoreData(new Date('2026-05-20T12:00:00Z'), 'es'));

    expect(Object.values(SPANISH_TEXTS).filter((text) => !json.includes(`"${text}"`))).toEqual([]);
  });

  it('meets every brand minimum in every order', () => {
    const unmetBrands = data.orders
      .flatMap(
        (order) => priceOrder(data, getRecord(data.customers, order.customerId), order.lines).totals.brands,
      )
      .filter(({ missingCents }) => missingCents > 0);

    expect(unmetBrands).toEqual([]);
  });

  it('has no account with a password', () => {
    expect(data.accounts.map(({ applicationPassword }) => applicationPassword)).toEqual([null]);
  });

  describe.each(['2026-05-19T22:01:30Z', '2026-05-20T06:00:00Z', '2026-05-20T21:59:00Z'])(
    'at %s',
    (timestamp) => {
      const now = new Date(timestamp);
      const store = createMemoryStore(createSampleStoreData(now));
      const client = createApiClient({ baseUrl: '', transport: store.transport, token: store.issueToken(1) });

      beforeEach(() => jest.useFakeTimers({ now }));
      afterEach(() => jest.useRealTimers());

      it('has the same dashboard counts', async () => {
        expect(await fetchDashboard(client)).toMatchObject({
          date: '2026-05-20',
          pendingCustomers: 2,
          ordersToday: 4,
          openTickets: 3,
          abandonedCarts: 5,
        });
      });

      it('has an unread sign-up, ticket message and order', () => {
        const unreadTitles = store.data.notifications.filter(({ read }) => !read).map(({ title }) => title);

        expect(unreadTitles).toEqual(['New customer to approve', 'New ticket message', 'New order #1048']);
      });

      it('has no notification in the future', () => {
        expect(store.data.notifications.filter(({ createdAt }) => new Date(createdAt) > now)).toEqual([]);
      });

      it('has one cart whose customer has ordered since', async () => {
        const { items } = await fetchCartPage(client, {});

        expect(items.map(({ laterOrderId }) => laterOrderId)).toEqual([null, null, null, null, 1040]);
      });
    },
  );
});
