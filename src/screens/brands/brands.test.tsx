import { screen } from '@testing-library/react-native';
import { advanceClock, fillField, pressButton, runExternalEvent } from '../../../test/app/actions';
import { openMenuScreen } from '../../../test/app/catalog';
import { buildAccount, buildBrand } from '../../../test/builders';
import { navigationRef } from '../../navigation/actions';

describe('a brand', () => {
  it('is created with a blank zone unset and an explicit 0 set', async () => {
    const { store } = await openMenuScreen('Brands');
    await pressButton('Add brand');
    await fillField('Name', 'Mar de Brea');
    await fillField('General minimum order', '150');
    await fillField('Canary Islands', '300');
    await fillField('Balearic Islands', '0');

    await pressButton('Create brand');

    expect(store.data.brands[1].minByZone).toEqual({ baleares: '0.00', canarias: '300.00' });
    expect(screen.getByText('0 products · Minimum €150.00')).toBeOnTheScreen();
  });

  it('loses only the zone minimum that is cleared', async () => {
    const { store } = await openMenuScreen('Brands', {
      brands: [buildBrand({ minByZone: { peninsula: '90.00', baleares: '200.00', canarias: '300.00' } })],
    });
    await pressButton(/^Valdeluna/);
    await fillField('Canary Islands', '');

    await pressButton('Save changes');

    expect(store.data.brands[0].minByZone).toEqual({ peninsula: '90.00', baleares: '200.00' });
  });

  it('keeps a zone minimum that a colleague has just set', async () => {
    const { store } = await openMenuScreen('Brands');
    await pressButton(/^Valdeluna/);
    await fillField('Canary Islands', '300');
    store.data.brands[0].minByZone = { baleares: '200.00' };

    await pressButton('Save changes');

    expect(store.data.brands[0].minByZone).toEqual({ baleares: '200.00', canarias: '300.00' });
  });

  it('does not close a screen that was opened during its slow save', async () => {
    const { faults } = await openMenuScreen('Brands');
    await pressButton('Add brand');
    await fillField('Name', 'Mar de Brea');
    faults.addFault({ method: 'POST', path: '/brands', type: 'delay', delayMs: 5_000 });
    await pressButton('Create brand');

    await runExternalEvent(() => navigationRef.navigate('Inbox'));
    await advanceClock(5_000);
    expect(navigationRef.getCurrentRoute().name).toBe('Inbox');
    await pressButton('Back');

    expect(navigationRef.getCurrentRoute().name).toBe('Brands');
  });

  it('counts as saved if the sync after the write fails', async () => {
    const { faults } = await openMenuScreen('Brands');
    await pressButton('Add brand');
    await fillField('Name', 'Mar de Brea');
    faults.addFault({ method: 'GET', path: '/brands', type: 'rawResponse', status: 500, count: Infinity });

    await pressButton('Create brand');

    expect(screen.getByText('Brand saved')).toBeOnTheScreen();
  });

  it('is deleted when it has no products', async () => {
    await openMenuScreen('Brands', { products: [] });
    await pressButton(/^Valdeluna/);

    await pressButton('Delete brand');
    await pressButton('Delete');

    expect(screen.getByText('No brands yet')).toBeOnTheScreen();
  });

  it('is read-only for a manager', async () => {
    await openMenuScreen('Brands', { accounts: [buildAccount({ role: 'shop_manager' })] });

    await pressButton(/^Valdeluna/);

    expect(screen.getByText('Only an administrator can change this.')).toBeOnTheScreen();
    expect(screen.getByLabelText('General minimum order')).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^(Save|Delete|Add)/ })).toBeNull();
  });
});
