import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, runExternalEvent } from '../../../test/app/actions';
import { launchSignedIn, restartApp } from '../../../test/app/launch';
import { getQuantityField, waitForDoubleTapGuard } from '../../../test/app/ordering';
import { waitUntilCached } from '../../../test/app/queryCache';
import { buildCart, buildCustomer, buildProduct } from '../../../test/builders';

const CART_LINES = [
  { productId: 1, qty: 3 },
  { productId: 2, qty: 12 },
];

async function openCartsSegment() {
  await pressControl('tab', /^Orders/);
  await pressControl('radio', 'Carts 1');
}

async function launchToCarts(data = {}) {
  const environment = await launchSignedIn({
    products: [buildProduct(), buildProduct({ id: 2 })],
    carts: [buildCart({ lines: CART_LINES })],
    ...data,
  });
  await openCartsSegment();
  return environment;
}

describe('an abandoned cart', () => {
  it('shows its customer, lines and value', async () => {
    await launchToCarts();

    expect(screen.getByText('Ultramarinos Tajinaste')).toBeOnTheScreen();
    expect(screen.getByText('12 × €20.00')).toBeOnTheScreen();
    expect(screen.getByText('€300.00')).toBeOnTheScreen();
  });

  it('acceptance check 8: becomes a draft with the same customer and lines', async () => {
    const { readStoredDrafts } = await launchToCarts();

    await pressButton(/^Complete order/);

    expect(await readStoredDrafts()).toMatchObject([{ customerId: 1, lines: CART_LINES }]);
  });

  it('resumes its draft on a second tap', async () => {
    const environment = await launchToCarts();
    await pressButton(/^Complete order/);
    await pressButton('One more Product 1');
    await restartApp(environment);
    await openCartsSegment();

    await pressButton(/^Complete order/);

    expect(getQuantityField()).toHaveDisplayValue('4');
    expect(await environment.readStoredDrafts()).toHaveLength(1);
  });

  it('leaves the list once its order is placed', async () => {
    await launchToCarts();
    await pressButton(/^Complete order/);
    await waitForDoubleTapGuard();

    await pressButton('Submit order');
    await waitForDoubleTapGuard();
    await pressButton('Done');

    expect(screen.getByText('No abandoned carts')).toBeOnTheScreen();
  });

  it('asks first if the customer has ordered since', async () => {
    const lastOrder = { id: 7, createdAt: '2025-01-16T09:00:00.000000Z', total: '20.00', lines: [] };
    const { readStoredDrafts } = await launchToCarts({ customers: [buildCustomer({ lastOrder })] });
    expect(screen.getByText('Has ordered since: #7')).toBeOnTheScreen();

    await pressButton(/^Complete order/);
    expect(await readStoredDrafts()).toEqual([]);
    await pressButton('Complete anyway');

    expect(await readStoredDrafts()).toHaveLength(1);
  });

  it('is listed with "Last updated" after a restart without a connection', async () => {
    const environment = await launchToCarts();
    await waitUntilCached(environment, 'lastActivity');
    await runExternalEvent(environment.disconnectNetwork);
    await restartApp(environment);

    await openCartsSegment();

    expect(screen.getByText('€300.00')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });
});
