import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  advanceClock,
  getButton,
  pressButton,
  pressControl,
  runExternalEvent,
  selectOption,
} from '../../../test/app/actions';
import { launchToCustomerDetail, listPatchBodies } from '../../../test/app/customers';
import { launchSignedIn } from '../../../test/app/launch';
import { buildCustomer, buildOrder, buildRate, buildSettings } from '../../../test/builders';
import { allocateTimestamp, updateRecord } from '../../demo/records';
import { navigationRef } from '../../navigation/actions';

function openCustomerById(customerId) {
  return runExternalEvent(() => navigationRef.navigate('CustomerDetail', { customerId }));
}

describe('a customer', () => {
  it.each([
    ['Call: +34 600 000 142', 'tel:+34600000142'],
    ['Write: yaiza@shop.example', 'mailto:yaiza@shop.example'],
  ])('has the link "%s"', async (linkName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await launchToCustomerDetail({
      customers: [buildCustomer({ phone: '+34 600 000 142', email: 'yaiza@shop.example' })],
    });

    await pressControl('link', linkName);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('lists only their own orders', async () => {
    await launchToCustomerDetail({ orders: [buildOrder(), buildOrder({ id: 2, customerId: 2 })] });

    expect(getButton(/^Order #1/)).toBeOnTheScreen();
    expect(screen.queryByText('Order #2')).toBeNull();
  });

  it('lists older orders on request', async () => {
    await launchToCustomerDetail({ orders: [1, 2, 3, 4, 5, 6].map((id) => buildOrder({ id })) });
    expect(screen.getAllByText(/^Order #/)).toHaveLength(5);

    await pressButton('Show more');

    expect(screen.getAllByText(/^Order #/)).toHaveLength(6);
  });

  it('starts an order at the brand picker', async () => {
    await launchToCustomerDetail();

    await pressButton('New order');

    expect(screen.getByText('Choose a brand')).toBeOnTheScreen();
  });

  it('sends only the payment method when it changes', async () => {
    const environment = await launchToCustomerDetail();

    await selectOption('Payment method', 'Proforma');

    expect(listPatchBodies(environment)).toEqual([{ paymentMethod: 'proforma' }]);
    expect(getButton('Payment method: Proforma')).toBeOnTheScreen();
  });

  it('has a rate in place of discounts in rates mode', async () => {
    const environment = await launchToCustomerDetail({
      settings: buildSettings({ priceMode: 'rates' }),
      rates: [buildRate()],
    });

    await selectOption('Rate', 'Shops');

    expect(listPatchBodies(environment)).toEqual([{ rateId: 1 }]);
    expect(screen.getByText(/discounts do not apply/)).toBeOnTheScreen();
    expect(screen.queryByText('Brand discounts')).toBeNull();
  });

  it('disables every write offline', async () => {
    const environment = await launchToCustomerDetail({
      customers: [buildCustomer({ status: 'pending', brandDiscounts: [{ brandId: 1, percent: '8.00' }] })],
    });

    await runExternalEvent(environment.disconnectNetwork);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Peninsula' })).toBeDisabled();
    for (const name of ['Activate', 'Edit customer', 'Send notification', 'Valdeluna: 8%', /^Payment method/])
      expect(getButton(name)).toBeDisabled();
  });
});

describe('the allowed zones', () => {
  it('keep both of two taps made before the store answers', async () => {
    const { faults, store } = await launchToCustomerDetail();
    faults.addFault({ method: 'PATCH', type: 'delay', delayMs: 2_000 });

    await pressControl('checkbox', 'Peninsula');
    await pressControl('checkbox', 'Canary Islands');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    await advanceClock(2_000);

    expect(store.data.customers[0].allowedZones).toEqual(['peninsula', 'canarias']);
  });

  it('keep a zone that a colleague has just allowed', async () => {
    const { store } = await launchToCustomerDetail();
    updateRecord(store.data, store.data.customers[0], { allowedZones: ['baleares'] });

    await pressControl('checkbox', 'Peninsula');

    expect(store.data.customers[0].allowedZones).toEqual(['peninsula', 'baleares']);
  });

  it('undo a tap that the store refuses', async () => {
    const { faults } = await launchToCustomerDetail();
    faults.addFault({ method: 'PATCH', type: 'problem', status: 503, code: 'store_busy' });

    await pressControl('checkbox', 'Peninsula');

    expect(screen.getByRole('checkbox', { name: 'Peninsula' })).not.toBeChecked();
    expect(screen.getByText(/^The store is busy/)).toBeOnTheScreen();
  });

  it("warn when they leave out the customer's own zone", async () => {
    await launchToCustomerDetail();

    await pressControl('checkbox', 'Canary Islands');

    expect(screen.getByText('Their own zone, Peninsula, is not allowed')).toBeOnTheScreen();
  });
});

describe('a customer that the replica lacks', () => {
  it('shows a skeleton, and the record after a sync', async () => {
    const { store, faults } = await launchSignedIn();
    store.data.customers.push(
      buildCustomer({ id: 2, company: 'Casa Quintela', updatedAt: allocateTimestamp(store.data) }),
    );
    faults.addFault({ path: '/customers', type: 'delay', delayMs: 2_000 });

    await openCustomerById(2);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await advanceClock(2_000);

    expect(screen.getByRole('heading', { name: 'Casa Quintela' })).toBeOnTheScreen();
  });

  it('shows an error if the store lacks it too', async () => {
    await launchSignedIn();

    await openCustomerById(99);

    expect(screen.getByText('It is no longer in the store.')).toBeOnTheScreen();
  });
});
