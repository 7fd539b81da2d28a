import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/app/actions';
import { launchFreshInstall, launchSignedIn } from '../../../test/app/launch';
import { buildAccount } from '../../../test/builders';

function launchEmptyStore(data = {}) {
  return launchSignedIn({ brands: [], products: [], customers: [], ...data });
}

describe('the first steps on Home', () => {
  it('lead an empty store to its first order', async () => {
    await launchEmptyStore();

    expect(screen.getAllByText(/^(Add a|Take the) /).map(({ props }) => props.children)).toEqual([
      'Add a brand',
      'Add a product',
      'Add a customer',
      'Take the first order',
    ]);
  });

  it('mark a step once it is done', async () => {
    await launchEmptyStore();
    await pressButton(/^Add a brand/);
    await fillField('Name', 'Valdeluna');

    await pressButton('Create brand');

    expect(screen.getByText('First brand added')).toBeOnTheScreen();
    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  });

  it('tell a manager that an administrator adds the brand', async () => {
    await launchEmptyStore({ accounts: [buildAccount({ role: 'shop_manager' })] });

    expect(screen.getByText('Only an administrator can do this.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add a brand/ })).toBeNull();
  });

  it('are absent from a store that has orders', async () => {
    await launchFreshInstall();

    await pressButton('View demo');

    expect(screen.getByText(/^Hello, /)).toBeOnTheScreen();
    expect(screen.queryByText('First steps')).toBeNull();
  });
});
