import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, pressControl } from '../../../test/app/actions';
import { openMenuScreen } from '../../../test/app/catalog';
import { buildAccount, buildCustomer, buildRate } from '../../../test/builders';

function expectReadOnlySettings() {
  expect(screen.getByText('Only an administrator can change this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Proforma discount')).toBeDisabled();
  expect(screen.getByLabelText('Proforma discount')).toHaveDisplayValue('0');
  expect(screen.queryByRole('button', { name: /^(Save|Add)/ })).toBeNull();
}

describe('the store settings', () => {
  it('send only the fields that changed', async () => {
    const { faults } = await openMenuScreen('Store settings');
    await fillField('Proforma discount', '2,5');

    await pressButton('Save changes');

    expect(faults.requests.find(({ method }) => method === 'PATCH').body).toEqual({
      proformaDiscount: '2.50',
    });
    expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  });

  it('accept no edit during a slow save', async () => {
    const { faults } = await openMenuScreen('Store settings');
    await fillField('Proforma discount', '3');
    faults.addFault({ method: 'PATCH', type: 'delay', delayMs: 5_000 });
    await pressButton('Save changes');

    await pressButton(/^Time zone/);

    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  it('take a time zone from a searchable list', async () => {
    const { store } = await openMenuScreen('Store settings');
    await pressButton('Time zone: Madrid, Spain');
    await fillField('Search', 'lisbon');
    await pressControl('radio', 'Lisbon, Europe');

    await pressButton('Save changes');

    expect(store.data.settings.timeZone).toBe('Europe/Lisbon');
  });

  it('count the customers without a rate before the switch to rates', async () => {
    const { store } = await openMenuScreen('Store settings', {
      rates: [buildRate()],
      customers: [buildCustomer({ rateId: 1 }), buildCustomer({ id: 2 }), buildCustomer({ id: 3 })],
    });

    await pressControl('radio', 'Rates');
    expect(screen.getByText('2 customers have no rate')).toBeOnTheScreen();
    await pressButton('Switch to rates');
    await pressButton('Save changes');

    expect(store.data.settings.priceMode).toBe('rates');
  });

  it('list a rate that was just added', async () => {
    await openMenuScreen('Store settings');
    await pressButton('Add rate');
    await fillField('Name', 'Restaurants');

    await pressButton('Save');

    expect(getButton(/^Restaurants/)).toBeOnTheScreen();
  });

  it('are read-only for a manager', async () => {
    await openMenuScreen('Store settings', { accounts: [buildAccount({ role: 'shop_manager' })] });

    expectReadOnlySettings();
  });

  it('become read-only after a 403', async () => {
    const { store } = await openMenuScreen('Store settings');
    await fillField('Proforma discount', '5');
    store.data.accounts[0].role = 'shop_manager';

    await pressButton('Save changes');

    expectReadOnlySettings();
  });
});
