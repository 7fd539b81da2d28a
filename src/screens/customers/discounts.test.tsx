import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { fillField, getButton, pressButton, pressControl } from '../../../test/app/actions';
import { launchToCustomerDetail } from '../../../test/app/customers';
import { buildBrand, buildCategory, buildCustomer, buildDraft, buildDraftLine } from '../../../test/builders';
import { updateRecord } from '../../demo/records';

async function openBrandDiscount(data = {}) {
  const environment = await launchToCustomerDetail({
    customers: [buildCustomer({ brandDiscounts: [{ brandId: 1, percent: '8.00' }] })],
    ...data,
  });
  await pressButton('Valdeluna: 8%');
  return environment;
}

async function saveDiscount(text) {
  await fillField('Discount', text);
  await pressButton('Save');
}

describe('a discount', () => {
  it.each(['12,5', '12.5 %'])('typed as "%s" is saved', async (text) => {
    const { store } = await openBrandDiscount();

    await saveDiscount(text);

    expect(store.data.customers[0].brandDiscounts).toEqual([{ brandId: 1, percent: '12.50' }]);
    expect(getButton('Valdeluna: 12.5%')).toBeOnTheScreen();
  });

  it('of 101 gets an inline error', async () => {
    const { store } = await openBrandDiscount();

    await saveDiscount('101');

    expect(screen.getByText(/^Enter a percentage from 0 to 100/)).toBeOnTheScreen();
    expect(store.data.customers[0].brandDiscounts).toEqual([{ brandId: 1, percent: '8.00' }]);
  });

  it('has its error announced on iOS only, where live regions are ignored', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
    await openBrandDiscount();

    await saveDiscount('101');

    const isAnnounced = announce.mock.calls.some(([text]) => text.startsWith('Discount: Enter a percentage'));
    expect(isAnnounced).toBe(Platform.OS === 'ios');
  });

  it('is not discarded without a question', async () => {
    await openBrandDiscount();
    await fillField('Discount', '15');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps its text when the save fails', async () => {
    const { faults } = await openBrandDiscount();
    faults.addFault({ path: /discounts/, type: 'problem', status: 503, code: 'store_busy' });

    await saveDiscount('15');

    expect(screen.getByLabelText('Discount')).toHaveDisplayValue('15');
    expect(screen.getByText(/^The store is busy/)).toBeOnTheScreen();
  });

  it('is added on a category picked from the tree', async () => {
    const { store } = await launchToCustomerDetail({
      categories: [buildCategory({ name: 'Drinks' }), buildCategory({ id: 2, name: 'Wine', parentId: 1 })],
    });
    await pressButton('Add a category discount');

    await pressControl('radio', 'Drinks › Wine');
    expect(screen.getByText(/^Subcategories are included/)).toBeOnTheScreen();
    await saveDiscount('0');

    expect(store.data.customers[0].categoryDiscounts).toEqual([{ categoryId: 2, percent: '0.00' }]);
  });

  it('is removed', async () => {
    await openBrandDiscount();

    await pressButton('Remove');

    expect(screen.getByText('No brand discounts.')).toBeOnTheScreen();
  });

  it('comes back on Undo', async () => {
    await openBrandDiscount();
    await pressButton('Remove');

    await pressButton('Undo');

    expect(getButton('Valdeluna: 8%')).toBeOnTheScreen();
  });

  it('does not overwrite another that a colleague has just set', async () => {
    const { store } = await openBrandDiscount({
      brands: [buildBrand(), buildBrand({ id: 2, name: 'Mar de Brea' })],
    });
    const [customer] = store.data.customers;
    updateRecord(store.data, customer, {
      brandDiscounts: [...customer.brandDiscounts, { brandId: 2, percent: '5.00' }],
    });

    await saveDiscount('10');

    expect(getButton('Valdeluna: 10%')).toBeOnTheScreen();
    expect(getButton('Mar de Brea: 5%')).toBeOnTheScreen();
  });

  it("reprices the customer's open draft", async () => {
    await openBrandDiscount({
      drafts: [buildDraft({ lines: [buildDraftLine({ unitPrice: '18.40', discountPercent: '8.00' })] })],
    });

    await saveDiscount('25');
    await pressButton('Back');
    await pressControl('tab', /^Orders/);
    await pressControl('radio', 'Drafts 1');

    expect(screen.getByText('€15.00')).toBeOnTheScreen();
  });
});
