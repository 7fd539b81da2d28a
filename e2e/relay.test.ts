import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { placeOrder } from '../dev/simulator/orders';
import { signInCustomer } from '../dev/simulator/storefront';
import { test as baseTest, expect } from './support/fixtures';
import { enterPin, signIn } from './support/signIn';

const pushes = [];

/** Starts the server with a relay that accepts every push and adds it to `pushes`. */
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern
  async serverEnv({}, provideValue) {
    const relay = createServer(async (request, response) => {
      pushes.push(...(await json(request)).notifications);
      response.end(JSON.stringify({ success: 'ok', counts: 1, logs: [] }));
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    await provideValue({ GRANEL_PUSH_RELAY_URL: `http://127.0.0.1:${relay.address().port}` });
    relay.close().closeAllConnections();
  },
});

test('a tap on the push that the server sent opens its order after the lock', async ({
  loginPage: page,
  store,
}) => {
  await page.evaluate(
    () => (standIns.push.system.deviceToken = { token: 'device-token', platform: 'android' }),
  );
  const registration = page.waitForResponse('**/devices');
  await signIn(page, store.logins.admin);
  await registration;
  await page.reload();

  const order = await placeOrder(await signInCustomer(store.url, 'pedidos@elcandil.example'));
  await expect.poll(() => pushes, { timeout: 10_000 }).toMatchObject([{ tokens: ['device-token'] }]);
  await page.evaluate((data) => standIns.push.system.tapMessage({ data }), pushes[0].data.body);
  await enterPin(page);

  await expect(page.getByRole('heading', { name: `Order #${order.id}` })).toBeVisible();
});
