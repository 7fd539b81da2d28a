import { createBrand } from '../../src/services/api/brands';
import { activateCustomer, createCustomer } from '../../src/services/api/customers';
import {
  fetchNotificationPage,
  fetchNotificationSummary,
  sendTestNotification,
} from '../../src/services/api/notifications';
import { createOrder, updateOrderStatus } from '../../src/services/api/orders';
import { createProduct } from '../../src/services/api/products';
import { NEW_BRAND, NEW_CUSTOMER, NEW_ORDER, NEW_PRODUCT, NEW_TICKET, SIGN_UP } from './requests';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('notification events on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);
  const listInbox = async (client, language = 'en') =>
    (await fetchNotificationPage(client, language, { after_id: 0 })).items;
  let customer;

  beforeEach(async () => {
    await createBrand(store.admin, NEW_BRAND);
    await createProduct(store.admin, NEW_PRODUCT);
    customer = await store.signUpCustomer(SIGN_UP);
    await activateCustomer(store.manager, 1);
    await createCustomer(store.manager, NEW_CUSTOMER);
    await createOrder(store.manager, 'key-1', NEW_ORDER);
    await updateOrderStatus(store.manager, 1, 'processing');
    await updateOrderStatus(store.manager, 1, 'cancelled');
    await customer.openTicket(NEW_TICKET);
    await customer.answerTicket(1, 'Any news?');
    await sendTestNotification(store.admin);
  });

  it('notifies the staff who did not cause an event', async () => {
    expect(await listInbox(store.admin)).toMatchObject([
      { type: 'customer_registered', resourceId: 1 },
      { type: 'customer_registered', resourceId: 2 },
      { type: 'order_created', resourceId: 1 },
      { type: 'order_status_changed', resourceId: 1 },
      { type: 'ticket_opened', resourceId: 1 },
      { type: 'ticket_message', resourceId: 1 },
      { type: 'test', resourceId: null },
    ]);
  });

  it('does not notify the staff user who caused an event', async () => {
    expect(await listInbox(store.manager)).toMatchObject([
      { type: 'customer_registered', resourceId: 1 },
      { type: 'ticket_opened', resourceId: 1 },
      { type: 'ticket_message', resourceId: 1 },
    ]);
  });

  it('notifies the customer', async () => {
    expect(await customer.listNotifications()).toMatchObject([
      { type: 'order_status_changed', resourceId: 1 },
      { type: 'order_status_changed', resourceId: 1 },
      { type: 'order_created', resourceId: 1 },
      { type: 'customer_approved', resourceId: 1 },
    ]);
  });

  it('raises nothing for a replayed order', async () => {
    await createOrder(store.manager, 'key-1', NEW_ORDER);

    expect(await fetchNotificationSummary(store.admin)).toMatchObject({ unreadCount: 7 });
  });

  it('renders the text in English', async () => {
    expect(await listInbox(store.admin, 'en')).toMatchObject([
      { title: 'New customer to approve', body: 'Casa Quintela · Brais Quintela' },
      { title: 'New customer', body: 'Ultramarinos Tajinaste · Yaiza Bethencourt' },
      { title: 'New order #1', body: 'Casa Quintela · €60.00' },
      { title: 'Order #1 cancelled', body: 'Casa Quintela · €60.00' },
      { title: 'New ticket', body: 'Casa Quintela · Broken jars' },
      { title: 'New ticket message', body: 'Casa Quintela · Any news?' },
      { title: 'Test notification', body: 'Notifications from your store are working.' },
    ]);
  });

  it('renders the text in Spanish', async () => {
    expect(await listInbox(store.admin, 'es')).toMatchObject([
      { title: 'Nuevo cliente por aprobar', body: 'Casa Quintela · Brais Quintela' },
      { title: 'Nuevo cliente', body: 'Ultramarinos Tajinaste · Yaiza Bethencourt' },
      { title: 'Nuevo pedido #1', body: 'Casa Quintela · 60,00\u00a0€' },
      { title: 'Pedido #1 cancelado', body: 'Casa Quintela · 60,00\u00a0€' },
      { title: 'Nueva consulta', body: 'Casa Quintela · Broken jars' },
      { title: 'Nuevo mensaje en una consulta', body: 'Casa Quintela · Any news?' },
      { title: 'Notificación de prueba', body: 'Las notificaciones de tu tienda funcionan.' },
    ]);
  });
});
