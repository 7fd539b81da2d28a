import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  getButton,
  pressButton,
  pressControl,
  runExternalEvent,
} from '../../../../test/app/actions';
import { launchSignedIn } from '../../../../test/app/launch';
import { getQuantityField, getTotal, resumeDraft, startOrder } from '../../../../test/app/ordering';
import {
  buildBrand,
  buildCategory,
  buildCustomer,
  buildDraft,
  buildDraftLine,
  buildProduct,
  buildRate,
  buildSettings,
} from '../../../../test/builders';

const TWO_BRANDS = {
  brands: [buildBrand(), buildBrand({ id: 2, name: 'Mar de Brea' })],
  products: [buildProduct(), buildProduct({ id: 2, name: 'Atún claro', brandId: 2, ean: '8412345000010' })],
};

describe('prices in the builder', () => {
  it('acceptance check 3: the category discount wins over the brand discount', async () => {
    await launchSignedIn({
      categories: [buildCategory()],
      products: [buildProduct({ price: '20.00', categoryIds: [1] })],
      customers: [
        buildCustomer({
          brandDiscounts: [{ brandId: 1, percent: '10.00' }],
          categoryDiscounts: [{ categoryId: 1, percent: '15.00' }],
        }),
      ],
    });
    await startOrder();

    await pressButton('Add Product 1');

    expect(screen.getByText('15% category discount')).toBeOnTheScreen();
    expect(getTotal()).toHaveTextContent(/€17\.00/);
  });

  it("uses the customer's rate and no percentage in rates mode", async () => {
    await launchSignedIn({
      settings: buildSettings({ priceMode: 'rates' }),
      rates: [buildRate()],
      products: [buildProduct({ ratePrices: [{ rateId: 1, price: '16.40' }] })],
      customers: [buildCustomer({ rateId: 1, brandDiscounts: [{ brandId: 1, percent: '10.00' }] })],
    });

    await startOrder();

    expect(screen.getByText('€16.40')).toBeOnTheScreen();
    expect(screen.getByText('Customer’s rate')).toBeOnTheScreen();
  });

  it('includes the proforma discount in the total', async () => {
    await launchSignedIn({
      settings: buildSettings({ proformaDiscount: '3.00' }),
      products: [buildProduct({ price: '30.50' })],
      customers: [buildCustomer({ paymentMethod: 'proforma' })],
    });
    await startOrder();

    await pressButton('Add Product 1');

    expect(getTotal()).toHaveTextContent(/€29\.58/);
  });
});

describe('acceptance check 4: brand minimum', () => {
  beforeEach(async () => {
    await launchSignedIn({
      brands: [buildBrand({ minOrder: '100.00', minByZone: { canarias: '300.00' } })],
      products: [buildProduct({ price: '50.00', unitsPerCase: 5 })],
      customers: [buildCustomer({ zone: 'canarias' })],
    });
    await startOrder();
    await pressButton('Add a case of 5: Product 1');
  });

  it('shows 83% and disables Submit at 250 of 300', () => {
    expect(screen.getByRole('progressbar', { name: 'Valdeluna' })).toHaveAccessibilityValue({ now: 83 });
    expect(screen.getByText('Add €50.00 more')).toBeOnTheScreen();
    expect(getButton('Submit')).toBeDisabled();
  });

  it('enables Submit at 300 of 300', async () => {
    await pressButton('One more Product 1');

    expect(getButton('Submit')).toBeEnabled();
  });
});

describe('quantities', () => {
  beforeEach(async () => {
    await launchSignedIn({ drafts: [buildDraft({ lines: [buildDraftLine({ qty: 3 })] })] });
    await resumeDraft();
  });

  it('applies a typed quantity before the field loses the focus', async () => {
    await fillField('Quantity of Product 1', '12');

    expect(getTotal()).toHaveTextContent(/€240\.00/);
  });

  it('stops selecting the quantity once typing has begun', async () => {
    expect(getQuantityField()).toHaveProp('selectTextOnFocus', true);

    await fillField('Quantity of Product 1', '1');

    expect(getQuantityField()).toHaveProp('selectTextOnFocus', false);
  });

  it('keeps the old quantity when a barcode is typed into the field', async () => {
    const barcode = '8412345000010';

    for (let length = 1; length <= barcode.length; length += 1)
      await fillField('Quantity of Product 1', barcode.slice(0, length));

    expect(getTotal()).toHaveTextContent(/€60\.00/);
    expect(screen.getByText('Enter a whole quantity, up to 99,999')).toBeOnTheScreen();
  });

  it('shows the old quantity again when an emptied field loses the focus', async () => {
    await fillField('Quantity of Product 1', '');

    fireEvent(getQuantityField(), 'blur');

    expect(getQuantityField()).toHaveDisplayValue('3');
  });

  it('restores a removed line with Undo', async () => {
    await fillField('Quantity of Product 1', '0');

    await pressButton('Undo');

    expect(getQuantityField()).toHaveDisplayValue('3');
  });
});

describe('finding products', () => {
  it('lists only the chosen brand', async () => {
    await launchSignedIn(TWO_BRANDS);

    await startOrder();

    expect(screen.getByText('Product 1')).toBeOnTheScreen();
    expect(screen.queryByText('Atún claro')).toBeNull();
  });

  it('searches every brand', async () => {
    await launchSignedIn(TWO_BRANDS);
    await startOrder();

    await fillField('Name, SKU or EAN', 'claro atun');

    expect(screen.getByText('Atún claro')).toBeOnTheScreen();
  });

  it('treats the search text as a scanned code on Enter', async () => {
    await launchSignedIn(TWO_BRANDS);
    await startOrder();

    await runExternalEvent(() =>
      fireEvent(screen.getByLabelText('Name, SKU or EAN'), 'submitEditing', {
        nativeEvent: { text: '8412345000010' },
      }),
    );

    expect(screen.getByRole('progressbar', { name: 'Mar de Brea' })).toHaveTextContent(/€20\.00/);
  });

  it('filters by what the customer has bought before', async () => {
    await launchSignedIn({
      products: [buildProduct(), buildProduct({ id: 2 })],
      customers: [buildCustomer({ recentProductIds: [2] })],
    });
    await startOrder();

    await pressControl('checkbox', 'Bought before');

    expect(screen.getByText('Product 2')).toBeOnTheScreen();
    expect(screen.queryByText('Product 1')).toBeNull();
  });
});

describe('leaving the builder', () => {
  it('leaves no empty draft behind', async () => {
    const { readStoredDrafts } = await launchSignedIn();
    await startOrder();

    await pressButton('Back');

    expect(await readStoredDrafts()).toEqual([]);
  });
});
