import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, pressControl, runExternalEvent } from '../../../test/app/actions';
import { openProductList } from '../../../test/app/catalog';
import { buildBrand, buildProduct } from '../../../test/builders';

function openCatalog() {
  return openProductList({
    brands: [buildBrand(), buildBrand({ id: 2, name: 'Mar de Brea' })],
    products: [
      buildProduct({ name: 'Arbequina 500 ml', status: 'draft' }),
      buildProduct({ id: 2, name: 'Atún claro', brandId: 2, ean: '8412345000010' }),
    ],
  });
}

function expectOnlyProduct(name: string) {
  expect(screen.getByText(/^(Arbequina 500 ml|Atún claro)$/)).toHaveTextContent(name);
}

describe('the products list', () => {
  it('searches without regard to accents or word order', async () => {
    await openCatalog();

    await fillField('Name, SKU or EAN', 'claro atun');

    expectOnlyProduct('Atún claro');
  });

  it('filters by status', async () => {
    await openCatalog();

    await pressControl('radio', 'Deactivated');

    expectOnlyProduct('Arbequina 500 ml');
  });

  it('filters by brand', async () => {
    await openCatalog();

    await pressButton('Brand: All brands');
    await pressControl('radio', 'Mar de Brea');

    expectOnlyProduct('Atún claro');
  });

  it('shows its cache offline, and disables Add', async () => {
    const environment = await openCatalog();

    await runExternalEvent(environment.disconnectNetwork);

    expect(screen.getByText('Atún claro')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(getButton('Add product')).toBeDisabled();
  });

  it('opens the product with a scanned code', async () => {
    const { services } = await openCatalog();
    await pressButton('Scan');

    await runExternalEvent(() => services.barcodeCamera.emitCode('8412345000010'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Atún claro');
  });

  it('offers to create the product with an unknown code', async () => {
    const { services } = await openCatalog();
    await pressButton('Scan');
    await runExternalEvent(() => services.barcodeCamera.emitCode('012345000010'));

    await pressButton('Create this product');

    expect(screen.getByLabelText('EAN barcode')).toHaveDisplayValue('0012345000010');
  });
});
