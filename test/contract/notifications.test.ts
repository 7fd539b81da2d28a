import { createCustomer } from '../../src/services/api/customers';
import {
  acknowledgeNotifications,
  fetchDeliveryStatus,
  fetchNotificationPage,
  fetchNotificationPreferences,
  fetchNotificationSummary,
  markNotificationsRead,
  registerDevice,
  sendTestNotification,
  updateNotificationPreferences,
} from '../../src/services/api/notifications';
import { ANY_TIMESTAMP } from './assertions';
import { NEW_CUSTOMER } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('notifications on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  const fetchInboxPage = (params = {}) => fetchNotificationPage(store.admin, 'en', params);

  beforeEach(async () => {
    await sendTestNotification(store.admin);
    await createCustomer(store.manager, NEW_CUSTOMER);
    await sendTestNotification(store.admin);
  });

  it('filters by kind', async () => {
    expect((await fetchInboxPage({ kind: 'customers' })).items).toEqual([
      {
        id: 2,
        type: 'customer_registered',
        resourceId: 1,
        title: 'New customer',
        body: 'Ultramarinos Tajinaste · Yaiza Bethencourt',
        createdAt: ANY_TIMESTAMP,
        read: false,
        muted: false,
        pushed: false,
      },
    ]);
  });

  it('pages from the newest', async () => {
    const firstPage = await fetchInboxPage({ limit: 2 });
    const lastPage = await fetchInboxPage({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: 3 }, { id: 2 }]);
    expect(lastPage).toMatchObject({ items: [{ id: 1 }], nextCursor: null });
  });

  it('lists those after after_id from the oldest', async () => {
    expect((await fetchInboxPage({ after_id: 1 })).items).toMatchObject([{ id: 2 }, { id: 3 }]);
  });

  it("summarizes each account's own inbox", async () => {
    expect(await fetchNotificationSummary(store.admin)).toEqual({ unreadCount: 3, lastId: 3 });
    expect(await fetchNotificationSummary(store.manager)).toEqual({ unreadCount: 0, lastId: 0 });
  });

  it.each([
    [{ ids: [1, 3] }, [2]],
    [{ upToId: 2 }, [3]],
  ])('marks %j as read and leaves %j unread', async (request, expectedIds) => {
    await markNotificationsRead(store.admin, request);

    const { items } = await fetchInboxPage();

    expect(items.filter(({ read }) => !read).map(({ id }) => id)).toEqual(expectedIds);
  });

  it("does not mark another account's notifications as read", async () => {
    await markNotificationsRead(store.manager, { upToId: 3 });

    expect(await fetchNotificationSummary(store.admin)).toMatchObject({ unreadCount: 3 });
  });

  it('leaves acknowledged notifications unread', async () => {
    await acknowledgeNotifications(store.admin, 3);

    expect(await fetchNotificationSummary(store.admin)).toMatchObject({ unreadCount: 3 });
  });

  describe('with a toggle off', () => {
    const preferences = { orders: true, customers: false, tickets: true, emailFallback: false };

    beforeEach(() => updateNotificationPreferences(store.admin, preferences));

    it('stores the toggles for that account only', async () => {
      expect(await fetchNotificationPreferences(store.admin)).toEqual(preferences);
      expect(await fetchNotificationPreferences(store.manager)).toEqual({
        orders: true,
        customers: true,
        tickets: true,
        emailFallback: true,
      });
    });

    it('mutes only the later notifications of that kind', async () => {
      await createCustomer(store.manager, NEW_CUSTOMER);
      await sendTestNotification(store.admin);

      const { items } = await fetchInboxPage();

      expect(items.filter(({ muted }) => muted)).toMatchObject([{ id: 4 }]);
    });
  });

  it('reports that no delivery path is set up', async () => {
    expect(await fetchDeliveryStatus(store.admin)).toEqual({
      relayConfigured: false,
      mailConfigured: false,
      deviceRegistered: false,
      storeId: expect.any(String),
    });
  });

  it('gives a device token to the last session that registers it', async () => {
    const device = { token: 'device-token', platform: 'android', locale: 'es' };

    await registerDevice(store.admin, device);
    await registerDevice(store.manager, device);

    expect(await fetchDeliveryStatus(store.admin)).toMatchObject({ deviceRegistered: false });
    expect(await fetchDeliveryStatus(store.manager)).toMatchObject({ deviceRegistered: true });
  });
});
