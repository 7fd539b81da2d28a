import { createSignedInClient } from '../dev/server/client';
import { signInCustomer } from '../dev/simulator/storefront';
import { fetchBrands } from '../src/services/api/brands';
import { setDiscount } from '../src/services/api/customers';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

async function openCustomer(page, company) {
  await page.getByRole('tab', { name: 'Customers' }).click();
  await page.getByRole('searchbox', { name: 'Shop, contact or code' }).fill(company);
  await getButton(page, new RegExp(`^${company}`)).click();
}

async function findCustomers({ client }, search) {
  return (await client.get('/customers', { params: { search } })).data.items;
}

test('acceptance check 7: an activated customer is listed as active and gets the approval', async ({
  app,
  store,
}) => {
  await openCustomer(app, 'La Despensa de Inés');

  await getButton(app, 'Activate').click();
  await expect(getVisibleText(app, 'Account activated')).toBeVisible();
  await getButton(app, 'Back').click();
  await app.getByRole('radio', { name: 'Active' }).click();

  await expect(getButton(app, /^La Despensa de Inés/)).not.toContainText('Pending');
  const customerClient = await signInCustomer(store.url, 'pedidos@ladespensa.example');
  const { data } = await customerClient.get('/storefront/notifications');
  expect(data.items[0].type).toBe('customer_approved');
});

test('two staff who change different discounts of one customer both keep their change', async ({
  app,
  store,
}) => {
  const managerClient = await createSignedInClient(store.url, store.logins.manager);
  const [{ id: customerId }] = await findCustomers(store, 'Sa Figuera');
  const brand = (await fetchBrands(managerClient)).find(({ name }) => name === 'Mar de Brea');
  await openCustomer(app, 'Colmado Sa Figuera');
  await getButton(app, 'Valdeluna: 8%').click();
  await app.getByRole('textbox', { name: 'Discount' }).fill('12,5');

  await setDiscount(managerClient, { customerId, kind: 'brand', targetId: brand.id }, '3.00');
  await getButton(app, 'Save').click();

  await expect(getButton(app, 'Valdeluna: 12.5%')).toBeVisible();
  await expect(getButton(app, 'Mar de Brea: 3%')).toBeVisible();
});

test('a create whose reply is lost ends as one customer, and the order goes on', async ({ app, store }) => {
  await getButton(app, 'New order').click();
  await getButton(app, 'New customer').click();
  await app.getByLabel('Shop or company').fill('Bar Nuevo');
  await app.getByLabel('Contact person').fill('Ana Ruiz');
  await app.route('**/customers', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(app, 'Save and continue').click();
  await expect(getVisibleText(app, /^No connection\. Check/)).toBeVisible();

  await getButton(app, 'Save and continue').click();
  await getButton(app, /^Bar Nuevo/).click();

  await expect(getVisibleText(app, 'Choose a brand')).toBeVisible();
  expect(await findCustomers(store, 'Bar Nuevo')).toHaveLength(1);
});
