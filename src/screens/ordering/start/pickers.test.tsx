import { screen } from '@testing-library/react-native';
import { getButton, pressButton } from '../../../../test/app/actions';
import { launchSignedIn } from '../../../../test/app/launch';
import { BUILD_TIMESTAMP, buildBrand, buildCustomer } from '../../../../test/builders';

describe('the customer picker', () => {
  it('lists recent customers first', async () => {
    const lastOrder = { id: 1, createdAt: BUILD_TIMESTAMP, total: '20.00', lines: [] };
    await launchSignedIn({
      customers: [
        buildCustomer({ company: 'Shop A' }),
        buildCustomer({ id: 2, company: 'Shop Z', lastOrder }),
      ],
    });

    await pressButton('New order');

    expect(screen.getAllByText(/^Shop [AZ]/).map(({ props }) => props.children)).toEqual([
      'Shop Z',
      'Shop A',
    ]);
  });

  it('marks a pending customer', async () => {
    await launchSignedIn({ customers: [buildCustomer({ status: 'pending' })] });

    await pressButton('New order');

    expect(getButton(/Ultramarinos Tajinaste/)).toHaveTextContent(/Pending/);
  });
});

describe('the brand picker', () => {
  it('activates a pending customer, and the order goes on', async () => {
    await launchSignedIn({ customers: [buildCustomer({ status: 'pending' })] });
    await pressButton('New order');
    await pressButton(/Ultramarinos Tajinaste/);

    await pressButton('Activate');
    await pressButton(/^Valdeluna/);
    await pressButton('Add Product 1');

    expect(getButton('Submit')).toBeEnabled();
  });

  it("shows the customer's discount and the minimum of the customer's zone", async () => {
    await launchSignedIn({
      brands: [buildBrand({ minOrder: '100.00', minByZone: { canarias: '300.00' } })],
      customers: [buildCustomer({ zone: 'canarias', brandDiscounts: [{ brandId: 1, percent: '12.50' }] })],
    });
    await pressButton('New order');

    await pressButton(/Ultramarinos Tajinaste/);

    expect(getButton(/^Valdeluna/)).toHaveTextContent(/12\.5% discount.*€300\.00/);
  });
});
