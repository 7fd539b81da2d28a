import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, pressControl, runExternalEvent } from '../../../test/app/actions';
import { launchToCustomers } from '../../../test/app/customers';
import { restartApp } from '../../../test/app/launch';
import { buildCustomer } from '../../../test/builders';

function openCustomerList() {
  return launchToCustomers({
    customers: [buildCustomer(), buildCustomer({ id: 2, company: 'La Despensa de Inés', status: 'pending' })],
  });
}

describe('the customers list', () => {
  it('searches without regard to accents', async () => {
    await openCustomerList();

    await fillField('Shop, contact or code', 'ines');

    expect(screen.getByText('La Despensa de Inés')).toBeOnTheScreen();
    expect(screen.queryByText('Ultramarinos Tajinaste')).toBeNull();
  });

  it('filters by status', async () => {
    await openCustomerList();

    await pressControl('radio', 'Pending');

    expect(screen.getByText('La Despensa de Inés')).toBeOnTheScreen();
    expect(screen.queryByText('Ultramarinos Tajinaste')).toBeNull();
  });

  it('acceptance check 7: an activated customer is listed as active, and gets the approval push', async () => {
    const { store } = await openCustomerList();
    await pressButton(/La Despensa de Inés/);

    await pressButton('Activate');
    await pressButton('Back');
    await pressControl('radio', 'Active');

    expect(getButton(/La Despensa de Inés/)).not.toHaveTextContent(/Pending/);
    expect(store.data.customerNotifications).toEqual([
      { customerId: 2, type: 'customer_approved', resourceId: 2 },
    ]);
  });

  it('shows its cache and "Last updated" after a restart without a connection', async () => {
    const environment = await openCustomerList();
    await runExternalEvent(environment.disconnectNetwork);
    await restartApp(environment);

    await pressControl('tab', /^Customers/);

    expect(screen.getByText('La Despensa de Inés')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(getButton('Add customer')).toBeDisabled();
  });
});
