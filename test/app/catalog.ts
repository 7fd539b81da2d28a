import { advanceClock, fillField, pressButton, pressControl } from './actions';
import { launchSignedIn } from './launch';

/** After a request with no reply, writes stay disabled until the app's next probe reaches the store. */
export function waitForReconnection() {
  return advanceClock(3_000);
}

export async function goToMenuScreen(name: string) {
  await pressControl('tab', /^More/);
  await pressButton(new RegExp(`^${name}`));
}

/** Launches the app and opens an entry of More. */
export async function openMenuScreen(name: string, data = {}) {
  const environment = await launchSignedIn(data);
  await goToMenuScreen(name);
  return environment;
}

export async function openProductList(data = {}) {
  const environment = await launchSignedIn(data);
  await pressControl('tab', 'Products');
  return environment;
}

/** Launches the app and opens the editor of "Product 1". */
export async function openProductEditor(data = {}) {
  const environment = await openProductList(data);
  await pressButton(/^Product 1/);
  return environment;
}

/** Goes from the products list to a new product whose required fields are filled. */
export async function fillNewProduct() {
  await pressButton('Add product');
  await fillField('Name', 'Picual 1 l');
  await fillField('SKU', 'VL-2000');
  await fillField('Price, excl. tax', '12,50');
}
