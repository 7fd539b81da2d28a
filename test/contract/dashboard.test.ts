import { createBrand } from '../../src/services/api/brands';
import { activateCustomer, createCustomer } from '../../src/services/api/customers';
import { fetchDashboard } from '../../src/services/api/dashboard';
import { createOrder, updateOrderStatus } from '../../src/services/api/orders';
import { createProduct } from '../../src/services/api/products';
import { updateSettings } from '../../src/services/api/settings';
import { updateTicketStatus } from '../../src/services/api/tickets';
import {
  NEW_BRAND,
  NEW_CUSTOMER,
  NEW_ORDER,
  NEW_PRODUCT,
  NEW_TICKET,
  OTHER_SIGN_UP,
  SIGN_UP,
} from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('the dashboard on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  beforeEach(async () => {
    // In the selected time zone, midnight is at least three hours away.
    const timeZone = new Date().getUTCHours() < 12 ? 'Asia/Dubai' : 'America/Lima';
    await updateSettings(store.admin, { timeZone, abandonedCartMinutes: 0 });
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.admin, NEW_PRODUCT);
  });

  it('lists 14 ascending days that end on its date', async () => {
    const { date, salesByDay } = await fetchDashboard(store.manager);

    const dayOffsets = salesByDay.map((sales) => (Date.parse(date) - Date.parse(sales.date)) / 86_400_000);
    expect(dayOffsets).toEqual([13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);
  });

  it("sums today's orders that are not cancelled", async () => {
    await createCustomer(store.manager, NEW_CUSTOMER);
    for (const key of ['key-1', 'key-2', 'key-3']) await createOrder(store.manager, key, NEW_ORDER);
    await updateOrderStatus(store.manager, 3, 'cancelled');

    const { ordersToday, salesByDay } = await fetchDashboard(store.manager);

    expect(ordersToday).toBe(2);
    expect(salesByDay.slice(-2)).toMatchObject([
      { total: '0.00', orderCount: 0 },
      { total: '120.00', orderCount: 2 },
    ]);
  });

  it('counts pending customers, open tickets and abandoned carts', async () => {
    const customer = await store.signUpCustomer(SIGN_UP);
    await store.signUpCustomer(OTHER_SIGN_UP);
    await activateCustomer(store.manager, 1);
    await customer.saveCart(NEW_ORDER.lines);
    await customer.openTicket(NEW_TICKET);
    await customer.openTicket(NEW_TICKET);
    await updateTicketStatus(store.manager, 2, 'pending');

    expect(await fetchDashboard(store.manager)).toMatchObject({
      pendingCustomers: 1,
      ordersToday: 0,
      openTickets: 1,
      abandonedCarts: 1,
    });
  });
});
