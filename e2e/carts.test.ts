import { fetchCartPage } from '../src/services/api/carts';
import { fetchOrder, fetchOrderPage } from '../src/services/api/orders';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

test('acceptance check 8: a cart becomes a draft, and then an order, with its customer and lines', async ({
  app,
  store: { client },
}) => {
  await app.getByRole('tab', { name: 'Orders' }).click();
  await app.getByRole('radio', { name: 'Carts 5' }).click();

  await getButton(app, 'Complete order for Ultramarinos Tajinaste').click();
  await getButton(app, 'Submit order').click();

  await expect(getVisibleText(app, 'Order placed')).toBeVisible();
  const { items } = await fetchOrderPage(client, { limit: 1 });
  const { customerCompany, lines } = await fetchOrder(client, items[0].id);
  expect(customerCompany).toBe('Ultramarinos Tajinaste');
  expect(Object.fromEntries(lines.map(({ sku, qty }) => [sku, qty]))).toEqual({
    'VL-1020': 8,
    'VL-1150': 12,
    'VL-3035': 12,
    'MB-4220': 12,
    'MB-5115': 24,
  });
  expect((await fetchCartPage(client, {})).items).toHaveLength(4);
});
