import { fetchSettings, updateSettings } from '../../src/services/api/settings';
import { ANY_TIMESTAMP, expectFieldError, expectProblem } from './assertions';
import { setUpStore, STORES } from './stores';

describe.each(STORES)('settings on the $name', ({ openStore }) => {
  const store = setUpStore(openStore);

  it('starts with the defaults', async () => {
    expect(await fetchSettings(store.manager)).toEqual({
      storeName: 'Granel',
      timeZone: 'Europe/Madrid',
      proformaDiscount: '0.00',
      priceMode: 'percent',
      abandonedCartMinutes: 60,
      updatedAt: ANY_TIMESTAMP,
    });
  });

  it('changes only the fields sent', async () => {
    await updateSettings(store.admin, { proformaDiscount: '2.5' });

    expect(await updateSettings(store.admin, { priceMode: 'rates' })).toMatchObject({
      proformaDiscount: '2.50',
      priceMode: 'rates',
    });
  });

  it.each([
    ['storeName', ' ', 'required'],
    ['timeZone', 'Europe/Atlantis', 'invalid'],
    ['proformaDiscount', '100.01', 'invalid'],
    ['abandonedCartMinutes', -1, 'out_of_range'],
  ])('refuses %s %j as %s', async (field, value, code) => {
    await expectFieldError(updateSettings(store.admin, { [field]: value }), field, code);
  });

  it("refuses a manager's write", async () => {
    await expectProblem(updateSettings(store.manager, { priceMode: 'rates' }), 403, 'forbidden');
  });
});
