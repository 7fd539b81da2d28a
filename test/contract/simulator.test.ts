import { seedStore } from '../../dev/seed';
import { COMMANDS } from '../../dev/simulator/commands';
import { placeOrder } from '../../dev/simulator/orders';
import { signInCustomer } from '../../dev/simulator/storefront';
import { fetchCartPage } from '../../src/services/api/carts';
import { fetchNotificationPage } from '../../src/services/api/notifications';
import { openServerStore, setUpStore } from './stores';

describe('the shop simulator', () => {
  const store = setUpStore(openServerStore);

  beforeEach(() => seedStore(store.url, store.logins.admin));

  it('raises a notification with each of signup, order and ticket', async () => {
    for (const name of ['signup', 'order', 'ticket']) await COMMANDS.get(name)(store.url);

    expect((await fetchNotificationPage(store.admin, 'en', { limit: 3 })).items).toMatchObject([
      { type: 'ticket_opened', resourceId: 7 },
      { type: 'order_created', resourceId: 13 },
      { type: 'customer_registered', resourceId: 15 },
    ]);
  });

  it('leaves the cart that it describes', async () => {
    const description = await COMMANDS.get('cart')(store.url);

    const [cart] = (await fetchCartPage(store.admin, {})).items;

    expect(description).toBe(`${cart.customerCompany} left a cart worth €${cart.value}.`);
  });

  it("meets the customer's zone minimum of 400 with whole cases", async () => {
    const order = await placeOrder(await signInCustomer(store.url, 'pedidos@tajinaste.example'));

    expect(order.lines).toMatchObject([
      { sku: 'BC-9120', qty: 18 },
      { sku: 'BC-9010', qty: 30 },
      { sku: 'BC-9130', qty: 30 },
    ]);
  });
});
