import { fetchOrder, fetchOrderPage } from '../src/services/api/orders';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { restartApp } from './support/signIn';
import { TABLET_VIEWPORT } from './support/viewports';

/** Counts in the page, so that a tap which a helper makes is not missed. Returns a function that reads the count. */
async function countTaps(page) {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    addEventListener('pointerdown', () => (globalThis.tapCount += 1), true);
  });
  return () => page.evaluate(() => globalThis.tapCount);
}

async function fetchLatestOrder({ client }) {
  const { items } = await fetchOrderPage(client, { limit: 1 });
  return fetchOrder(client, items[0].id);
}

async function startOrder(page, choice = /^Valdeluna/) {
  await getButton(page, 'New order').click();
  await getButton(page, /Taberna El Candil/).click();
  await getButton(page, choice).click();
}

async function addOneCaseEach(page, productCount) {
  const addedLabels = new Set();
  while (addedLabels.size < productCount) {
    const labels = await getButton(page, /^Add a case/).evaluateAll((buttons) =>
      buttons.map(({ ariaLabel }) => ariaLabel),
    );
    const label = labels.find((candidate) => !addedLabels.has(candidate));
    if (label) {
      await getButton(page, label).click();
      addedLabels.add(label);
    } else {
      await page.mouse.wheel(0, 200);
    }
  }
}

test('ten products, a case of each, go from Home to the database in 15 taps', async ({ app, store }) => {
  const readTapCount = await countTaps(app);

  await startOrder(app);
  await addOneCaseEach(app, 10);
  await getButton(app, 'Submit').click();
  await getButton(app, 'Submit order').click();

  await expect(getVisibleText(app, 'Order placed')).toBeVisible();
  const { lines } = await fetchLatestOrder(store);
  expect(lines.filter(({ qty, unitsPerCase }) => qty === unitsPerCase)).toHaveLength(10);
  expect(await readTapCount()).toBe(15);
});

test("a customer's last order is repeated in 4 taps", async ({ app }) => {
  const readTapCount = await countTaps(app);

  await startOrder(app, /^Repeat at/);
  await getButton(app, 'Submit order').click();

  await expect(getVisibleText(app, 'Order placed')).toBeVisible();
  expect(await readTapCount()).toBe(4);
});

test('a submit whose reply is lost ends as one confirmed order', async ({ app, store }) => {
  const previousOrder = await fetchLatestOrder(store);
  await startOrder(app, /^Repeat at/);
  await app.route('**/orders', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await getButton(app, 'Submit order').click();

  await expect(getVisibleText(app, 'Order placed')).toBeVisible();
  expect((await fetchLatestOrder(store)).id).toBe(previousOrder.id + 1);
});

test('a restarted app builds a draft at the right total while the store is down', async ({ app, store }) => {
  await startOrder(app);
  await getButton(app, 'Back').click();
  await store.stop('SIGKILL');
  await restartApp(app);

  await startOrder(app);
  await app.getByRole('searchbox', { name: 'Name, SKU or EAN' }).fill('VL-1020');
  await app.keyboard.press('Enter');

  await expect(app.getByLabel('Total excluding tax: €19.00')).toBeVisible();
});

test('a toast in the builder stays above the products, the minimum bars and Submit', async ({ app }) => {
  await startOrder(app);
  await getButton(app, 'Add Arbequina 500 ml').click();

  await getButton(app, 'One less Arbequina 500 ml').click();

  await getButton(app, 'Undo').click({ trial: true });
  const undoBox = await getButton(app, 'Undo').boundingBox();
  const scanBox = await getButton(app, 'Scan').boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThanOrEqual(scanBox.y);
});

test('fast searches raise no page error while the rows are being measured', async ({ app }) => {
  await startOrder(app);

  await app.getByRole('searchbox', { name: 'Name, SKU or EAN' }).evaluate(async (input) => {
    const setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set;
    const { style } = document.getElementById('root');
    const resizeTimer = setInterval(() => (style.width = `${380 + Math.random() * 10}px`), 5);
    for (let index = 0; index < 60; index += 1) {
      setValue.call(input, index % 2 === 0 ? '' : 'MB-4220');
      input.dispatchEvent(new Event('input', { bubbles: true }));
      await new Promise((resolve) => setTimeout(resolve, 20 + index));
    }
    clearInterval(resizeTimer);
  });

  await expect(getButton(app, 'Add Bonito in olive oil 220 g')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('the products and the order are side by side', async ({ app }) => {
    await startOrder(app);

    await getButton(app, 'Add Arbequina 500 ml').click();

    await expect(app.getByRole('textbox', { name: 'Quantity of Arbequina 500 ml' })).toHaveCount(2);
  });
});
