import { readFile } from 'node:fs/promises';
import { fetchProductPage } from '../src/services/api/products';
import { buildFile, chooseFile, createFirstProduct, openMenuScreen } from './support/catalog';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

test.use({ isSeeded: false });

test.beforeEach(async ({ app, store }) => {
  await createFirstProduct(store.client);
  await openMenuScreen(app, 'Import and export');
});

async function previewCsv(page, screenName, lines) {
  await getButton(page, new RegExp(`^${screenName}`)).click();
  await chooseFile(page, 'Choose a file', buildFile('import.csv', 'text/csv', lines.join('\r\n')));
}

test('an import shows its preview, and saves only once confirmed', async ({ app, store }) => {
  await previewCsv(app, 'Import products', [
    'Referencia;Nombre;Marca;Precio;Inventario;Pasillo',
    'VL-2000;;;13,90;50;A',
    'MB-1;Atún claro;Mar de Brea;4,25;24;B',
  ]);
  await expect(getVisibleText(app, 'Price: €12.50 → €13.90')).toBeVisible();
  await expect(getVisibleText(app, 'Pasillo')).toBeVisible();
  expect((await fetchProductPage(store.client, {})).items).toMatchObject([{ price: '12.50' }]);

  await getButton(app, 'Import 2 products').click();

  await expect(getVisibleText(app, 'Import finished')).toBeVisible();
  expect((await fetchProductPage(store.client, {})).items).toMatchObject([
    { name: 'Atún claro', price: '4.25', stock: 24 },
    { name: 'Picual 1 l', price: '13.90', stock: 7 },
  ]);
});

test('a rounded EAN is reported by its row and its cause', async ({ app }) => {
  await previewCsv(app, 'Import products', ['SKU;EAN', 'VL-2000;8,41235E+12']);

  await expect(getVisibleText(app, 'Row 2 · EAN')).toBeVisible();
  await expect(getVisibleText(app, /^A spreadsheet rounded this code/)).toBeVisible();
});

test('an unknown zone is reported with the zones that exist', async ({ app }) => {
  await previewCsv(app, 'Import customers', ['Code,Name,Company,Zone', 'C-1,Brais,Casa Quintela,Galicia']);

  await expect(getVisibleText(app, 'Row 2 · Zone')).toBeVisible();
  await expect(getVisibleText(app, /^Write Peninsula, Balearic Islands/)).toBeVisible();
});

test('an export that is imported again has nothing to change', async ({ app }) => {
  const download = app.waitForEvent('download');
  await getButton(app, /^Export products/).click();
  const buffer = await readFile(await (await download).path());
  await getButton(app, /^Import products/).click();

  await chooseFile(app, 'Choose a file', {
    name: 'products.xlsx',
    mimeType: 'application/octet-stream',
    buffer,
  });

  await expect(getButton(app, 'Nothing to change')).toBeDisabled();
});

test('orders are exported for a range picked in the calendar', async ({ app }) => {
  await app.clock.setFixedTime('2025-03-15T12:00:00');
  await getButton(app, /^Export orders/).click();
  await getButton(app, /^Dates/).click();
  await getButton(app, '10 Mar').click();
  await getButton(app, 'Previous month').click();
  await getButton(app, '20 Feb').click();
  await getButton(app, 'Use 20 Feb – 10 Mar').click();
  const download = app.waitForEvent('download');

  await getButton(app, 'Export').click();

  expect((await download).suggestedFilename()).toBe('Orders-2025-02-20-2025-03-10.xlsx');
});
