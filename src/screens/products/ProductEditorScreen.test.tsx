import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  fillField,
  getButton,
  pressButton,
  pressControl,
  runExternalEvent,
} from '../../../test/app/actions';
import { fillNewProduct, openProductEditor, openProductList } from '../../../test/app/catalog';
import { buildCategory, buildProduct, buildRate } from '../../../test/builders';

const LATER_TIMESTAMP = '2025-01-15T10:00:00.000000Z';

describe('a new product', () => {
  it('is created with every field', async () => {
    const { store } = await openProductList({
      products: [],
      categories: [buildCategory()],
      rates: [buildRate()],
    });
    await fillNewProduct();
    await fillField('EAN barcode', '84-12345-00001-0');
    await fillField('Stock', '-3');
    await fillField('Units per case', '12');
    await fillField('Shops', '11');
    await pressButton('Categories');
    await pressControl('checkbox', 'Olive oils');
    await pressButton('Done');

    await pressButton('Create product');

    expect(store.data.products).toMatchObject([
      {
        name: 'Picual 1 l',
        sku: 'VL-2000',
        ean: '8412345000010',
        brandId: 1,
        categoryIds: [1],
        price: '12.50',
        stock: -3,
        unitsPerCase: 12,
        status: 'publish',
        ratePrices: [{ rateId: 1, price: '11.00' }],
      },
    ]);
    expect(getButton(/^Picual 1 l/)).toBeOnTheScreen();
  });

  it('takes the first brand, created from its editor', async () => {
    await openProductList({ brands: [], products: [] });
    await fillNewProduct();
    await pressButton('New brand');
    await fillField('Name', 'Valdeluna');

    await pressButton('Create brand');

    expect(getButton('Brand: Valdeluna')).toBeOnTheScreen();
  });

  it('is sent once after a double tap', async () => {
    const { faults } = await openProductList({ products: [] });
    await fillNewProduct();
    const button = getButton('Create product');

    await runExternalEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(
      faults.requests.filter(({ method, path }) => method === 'POST' && path === '/products'),
    ).toHaveLength(1);
  });

  it('is saved once if the reply to its create is lost', async () => {
    const { store, faults } = await openProductList({ products: [] });
    await fillNewProduct();
    faults.addFault({ method: 'POST', path: '/products', type: 'lostReply' });
    await pressButton('Create product');
    await advanceClock(3_000);

    await pressButton('Create product');

    expect(screen.getByText('Product saved')).toBeOnTheScreen();
    expect(store.data.products).toHaveLength(1);
  });
});

describe('the product editor', () => {
  it('keeps stock 7 if 3 of 10 are sold and synced while the name is edited', async () => {
    const environment = await openProductEditor({ products: [buildProduct({ stock: 10 })] });
    await fillField('Name', 'Arbequina 500 ml');
    await runExternalEvent(environment.disconnectNetwork);
    Object.assign(environment.store.data.products[0], { stock: 7, updatedAt: LATER_TIMESTAMP });
    await runExternalEvent(environment.reconnectNetwork);

    await pressButton('Save changes');

    expect(environment.store.data.products[0]).toMatchObject({ name: 'Arbequina 500 ml', stock: 7 });
  });

  it('keeps a rate price that someone else set while another rate is edited', async () => {
    const { store } = await openProductEditor({ rates: [buildRate(), buildRate({ id: 2, name: 'Bars' })] });
    await fillField('Bars', '18');
    store.data.products[0].ratePrices = [{ rateId: 1, price: '15.00' }];

    await pressButton('Save changes');

    expect(store.data.products[0].ratePrices).toEqual([
      { rateId: 1, price: '15.00' },
      { rateId: 2, price: '18.00' },
    ]);
  });

  it('stops tracking stock that is left blank', async () => {
    const { store } = await openProductEditor({ products: [buildProduct({ stock: 10 })] });
    await fillField('Stock', '');

    await pressButton('Save changes');

    expect(store.data.products[0].stock).toBeNull();
  });

  it.each([
    ['SKU', ' sku-2', '“Product 2” already has this SKU. Use another.'],
    ['EAN barcode', '012345000010', '“Product 2” already has this barcode.'],
    ['EAN barcode', '8412345000011', 'One of the digits is wrong. Compare it with the label.'],
    ['Price, excl. tax', '1.234', 'Is this thousands or decimals? Write it as 1234 or 1.23.'],
    ['Stock', '1.000', 'Enter a whole number, or leave it blank.'],
  ])('refuses the %s "%s" under its field', async (label, text, expectedError) => {
    await openProductEditor({ products: [buildProduct(), buildProduct({ id: 2, ean: '0012345000010' })] });
    await fillField(label, text);

    await pressButton('Save changes');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('fills the EAN from a GS1-128 scan and keeps what was typed', async () => {
    const { store, services } = await openProductEditor();
    await fillField('Name', 'Arbequina 500 ml');
    await pressButton('Scan the barcode');
    await runExternalEvent(() => services.barcodeCamera.emitCode('010841234500001010L7'));

    await pressButton('Save changes');

    expect(store.data.products).toMatchObject([{ name: 'Arbequina 500 ml', ean: '8412345000010' }]);
  });

  it('deactivates a product', async () => {
    const { store } = await openProductEditor();

    await pressButton('Deactivate');
    await pressButton('Deactivate product');

    expect(store.data.products[0].status).toBe('draft');
  });

  it('publishes a deactivated product', async () => {
    const { store } = await openProductEditor({ products: [buildProduct({ status: 'draft' })] });

    await pressButton('Publish');

    expect(store.data.products[0].status).toBe('publish');
  });

  it('disables its writes offline', async () => {
    const environment = await openProductEditor();

    await runExternalEvent(environment.disconnectNetwork);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getButton('Save changes')).toBeDisabled();
    expect(getButton('Deactivate')).toBeDisabled();
  });
});
