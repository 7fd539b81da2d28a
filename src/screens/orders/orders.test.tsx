import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  runExternalEvent,
  selectOption,
} from '../../../test/app/actions';
import { launchSignedIn, restartApp } from '../../../test/app/launch';
import { getTotal } from '../../../test/app/ordering';
import { waitUntilCached } from '../../../test/app/queryCache';
import { buildCustomer, buildOrder, buildProduct } from '../../../test/builders';

async function openOrderList(data = {}) {
  const environment = await launchSignedIn({
    customers: [buildCustomer(), buildCustomer({ id: 2, company: 'Casa Quintela' })],
    orders: [
      buildOrder(),
      buildOrder({ id: 2, customerId: 2, customerCompany: 'Casa Quintela', status: 'completed' }),
    ],
    ...data,
  });
  await pressControl('tab', 'Orders');
  return environment;
}

describe('the orders list', () => {
  it('filters by status', async () => {
    await openOrderList();

    await pressControl('radio', 'Completed');

    expect(screen.getByText('Casa Quintela')).toBeOnTheScreen();
    expect(screen.queryByText('Ultramarinos Tajinaste')).toBeNull();
  });

  it('searches by customer', async () => {
    await openOrderList();

    await fillField('Customer or order number', 'quintela');

    await waitFor(() => expect(screen.queryByText('Ultramarinos Tajinaste')).not.toBeOnTheScreen());
    expect(await screen.findByText('Casa Quintela')).toBeOnTheScreen();
  });

  it('shows its cache and "Last updated" after a restart without a connection', async () => {
    const environment = await openOrderList();
    await waitUntilCached(environment, 'Casa Quintela');
    await runExternalEvent(environment.disconnectNetwork);
    await restartApp(environment);

    await pressControl('tab', 'Orders');

    expect(screen.getByText('Casa Quintela')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const { faults } = await openOrderList();
    faults.addFault({ path: '/orders', type: 'rawResponse', status: 500 });
    await pressControl('radio', 'Completed');

    await pressButton('Retry');

    expect(screen.getByText('Casa Quintela')).toBeOnTheScreen();
  });
});

describe('an order', () => {
  it('changes its status', async () => {
    const { store } = await openOrderList();
    await pressButton(/Ultramarinos Tajinaste/);

    await selectOption('Status', 'Processing');

    expect(store.data.orders[0].status).toBe('processing');
  });

  it('is not cancelled if staff decline the confirmation', async () => {
    const { store } = await openOrderList();
    await pressButton(/Ultramarinos Tajinaste/);

    await selectOption('Status', 'Cancelled');
    await pressButton('Keep order');

    expect(store.data.orders[0].status).toBe('pending');
  });

  it('opens its customer', async () => {
    await openOrderList();
    await pressButton(/Casa Quintela/);

    await pressButton(/Casa Quintela/);

    expect(screen.getByRole('heading', { name: 'Casa Quintela' })).toBeOnTheScreen();
  });

  it('is shared as a PDF without a connection', async () => {
    const { services, disconnectNetwork } = await openOrderList();
    await pressButton(/Casa Quintela/);
    await runExternalEvent(disconnectNetwork);

    await pressButton('Share order');

    expect(services.pdfSharing.sharedDocuments).toEqual([
      { fileName: 'Order-2.pdf', html: expect.stringContaining('Casa Quintela') },
    ]);
  });

  it('says so if its PDF cannot be shared', async () => {
    const { services } = await openOrderList();
    jest.spyOn(services.pdfSharing, 'sharePdf').mockRejectedValue(new Error('ENOSPC'));
    await pressButton(/Casa Quintela/);

    await pressButton('Share order');

    expect(screen.getByText('The PDF could not be shared. Try again.')).toBeOnTheScreen();
  });

  it("is repeated at today's prices", async () => {
    await openOrderList({ products: [buildProduct({ price: '25.00' })] });
    await pressButton(/Ultramarinos Tajinaste/);

    await pressButton('Repeat order');

    expect(getTotal()).toHaveTextContent(/€25\.00/);
  });
});
