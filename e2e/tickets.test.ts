import { answerTicket, signInCustomer } from '../dev/simulator/storefront';
import { fetchTicketPage } from '../src/services/api/tickets';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { restartApp } from './support/signIn';

async function openThread(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Tickets/).click();
  await getButton(page, /^Broken jars/).click();
}

async function findTicket({ client }) {
  return (await fetchTicketPage(client, { search: 'Broken jars' })).items[0];
}

async function postCustomerMessages(store, bodies) {
  const customerClient = await signInCustomer(store.url, 'pedidos@quintela.example');
  const { id } = await findTicket(store);
  for (const body of bodies) await answerTicket(customerClient, id, body);
}

test('acceptance check 10: the reply and the closed status remain after a restart', async ({
  app,
  store,
}) => {
  await openThread(app);

  await app.getByLabel('Reply to Brais').fill('Three new jars leave today.');
  await getButton(app, 'Send reply').click();
  await app.getByRole('radio', { name: 'Closed' }).click();
  await expect
    .poll(() => findTicket(store))
    .toMatchObject({ status: 'closed', lastMessage: { author: 'staff' } });
  await restartApp(app);
  await openThread(app);

  await expect(getVisibleText(app, 'Three new jars leave today.')).toBeVisible();
  await expect(app.getByRole('radio', { name: 'Closed' })).toBeChecked();
});

test('a long thread opens at its latest message, and follows a live one as plain text', async ({
  app,
  store,
}) => {
  await postCustomerMessages(
    store,
    Array.from({ length: 12 }, (_, index) => `Message ${index + 1}`),
  );
  await openThread(app);
  await expect(getVisibleText(app, 'Message 12').first()).toBeInViewport();

  await postCustomerMessages(store, ['<b>Jars</b> & lids']);

  await expect(getVisibleText(app, '<b>Jars</b> & lids').first()).toBeInViewport();
});
