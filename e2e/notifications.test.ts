import { placeOrder } from '../dev/simulator/orders';
import { signInCustomer } from '../dev/simulator/storefront';
import { fetchDashboard } from '../src/services/api/dashboard';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { restartApp } from './support/signIn';

async function placeStorefrontOrder(store) {
  return placeOrder(await signInCustomer(store.url, 'pedidos@elcandil.example'));
}

async function waitUntilConnected(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Settings').click();
  await getVisibleText(page, /^Connected\./).waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

async function setOnline(page, isOnline) {
  await page.context().setOffline(!isOnline);
  await page.evaluate((isConnected) => standIns.network.setConnected(isConnected), isOnline);
}

test.beforeEach(({ app }) => waitUntilConnected(app));

test('a storefront order raises a toast and the count on Home, and the toast opens it', async ({
  app,
  store,
}) => {
  const { ordersToday } = await fetchDashboard(store.client);

  const order = await placeStorefrontOrder(store);

  await expect(getVisibleText(app, `New order #${order.id}`)).toBeVisible();
  await expect(getButton(app, `Orders today: ${ordersToday + 1}`)).toBeVisible();
  await getButton(app, 'View').click();
  await expect(app.getByRole('heading', { name: `Order #${order.id}` })).toBeVisible();
});

test('an order placed while the app was offline is shown once', async ({ app, store }) => {
  await setOnline(app, false);
  await getVisibleText(app, 'No connection').waitFor();
  const missedOrder = await placeStorefrontOrder(store);
  await expect(app.getByText(`New order #${missedOrder.id}`)).toBeHidden();

  await setOnline(app, true);
  await expect(getVisibleText(app, `New order #${missedOrder.id}`)).toBeVisible();

  // A repeat would turn the next backlog into a summary of two.
  await app.evaluate(() => standIns.network.setConnected(false));
  const nextOrder = await placeStorefrontOrder(store);
  await restartApp(app);
  await expect(getVisibleText(app, `New order #${nextOrder.id}`)).toBeVisible();
});

test('an order is shown on a network that blocks WebSockets', async ({ app, store }) => {
  await app.routeWebSocket('**/notifications/stream', (socket) => socket.close());
  await restartApp(app);

  const order = await placeStorefrontOrder(store);

  await expect(getVisibleText(app, `New order #${order.id}`)).toBeVisible({ timeout: 35_000 });
});
