import { readFile } from 'node:fs/promises';
import { fetchBanners } from '../src/services/api/banners';
import { fetchOrderPage } from '../src/services/api/orders';
import { fetchProductPage } from '../src/services/api/products';
import {
  buildFile,
  chooseFile,
  createFirstProduct,
  createTransparentPng,
  openMenuScreen,
} from './support/catalog';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

test.use({ isSeeded: false });

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function openFirstProduct(page, store) {
  await createFirstProduct(store.client);
  await page.getByRole('tab', { name: 'Products' }).click();
  await getButton(page, /^Picual 1 l/).click();
}

async function saveProductImages(page, store) {
  await getButton(page, 'Save changes').click();
  await expect(getVisibleText(page, 'Product saved')).toBeVisible();
  return (await fetchProductPage(store.client, {})).items[0].images;
}

/** Returns the size of an image of the store, and the alpha of its top left pixel. */
function inspectImage(page, src) {
  return page.evaluate(async (path) => {
    const bitmap = await createImageBitmap(await (await fetch(path)).blob());
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    return { width: bitmap.width, height: bitmap.height, alpha: context.getImageData(0, 0, 1, 1).data[3] };
  }, src);
}

test('an empty store gets a brand, a product, a customer and an order from the first steps', async ({
  app,
  store,
}) => {
  await getButton(app, /^Add a brand/).click();
  await getField(app, 'Name').fill('Valdeluna');
  await getButton(app, 'Create brand').click();

  await getButton(app, /^Add a product/).click();
  await chooseFile(app, 'Library', ['assets/demo/bottle-green.png', 'assets/demo/bottle-gold.png']);
  await getField(app, 'Name').fill('Picual 1 l');
  await getField(app, 'SKU').fill('VL-2000');
  await getField(app, 'Price, excl. tax').fill('12,50');
  await getButton(app, 'Create product').click();

  await getButton(app, /^Add a customer/).click();
  await getField(app, 'Shop or company').fill('Casa Quintela');
  await getField(app, 'Contact person').fill('Brais Quintela');
  await getButton(app, 'Save customer').click();
  await getButton(app, 'Back').click();

  await getButton(app, /^Take the first order/).click();
  await getButton(app, /Casa Quintela/).click();
  await getButton(app, /^Valdeluna/).click();
  await getButton(app, 'Add Picual 1 l').click();
  await getButton(app, 'Submit').click();
  await getButton(app, 'Submit order').click();

  await expect(getVisibleText(app, 'Order placed')).toBeVisible();
  expect((await fetchProductPage(store.client, {})).items[0].images).toHaveLength(2);
  expect((await fetchOrderPage(store.client, {})).items).toMatchObject([
    { customerCompany: 'Casa Quintela', total: '12.50' },
  ]);
});

test('acceptance check 9: two camera photos reach the store, and a tap opens the zoom view', async ({
  app,
  store,
}) => {
  await openFirstProduct(app, store);
  await chooseFile(app, 'Camera', 'assets/demo/bottle-green.png');
  await getButton(app, 'Zoom in on photo 1').waitFor();
  await chooseFile(app, 'Camera', 'assets/demo/bottle-gold.png');

  expect(await saveProductImages(app, store)).toHaveLength(2);

  await getButton(app, /^Picual 1 l/).click();
  await getButton(app, 'Zoom in on photo 2').click();
  await expect(app.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport();
});

test('the viewer turns the page on a swipe and zooms on a double tap', async ({ app, store }) => {
  await openFirstProduct(app, store);
  await chooseFile(app, 'Library', ['assets/demo/bottle-green.png', 'assets/demo/bottle-gold.png']);
  await getButton(app, 'Zoom in on photo 1').click();
  await app.getByRole('img', { name: 'Photo 1 of 2' }).waitFor();
  const secondPhoto = app.getByRole('img', { name: 'Photo 2 of 2' });

  await app.mouse.move(340, 400);
  await app.mouse.down();
  await app.mouse.move(40, 400, { steps: 10 });
  await app.mouse.up();
  await expect.poll(() => secondPhoto.boundingBox()).toMatchObject({ x: 0, width: 390 });
  await app.mouse.dblclick(195, 400);

  await expect.poll(() => secondPhoto.boundingBox()).toMatchObject({ width: 975 });
});

test('a large transparent PNG is stored at 2048 px and stays transparent', async ({ app, store }) => {
  await openFirstProduct(app, store);
  await chooseFile(app, 'Library', await createTransparentPng(app, { width: 4000, height: 3000 }));

  const [image] = await saveProductImages(app, store);

  expect(await inspectImage(app, image.src)).toEqual({ width: 2048, height: 1536, alpha: 0 });
});

// Chromium cannot decode HEIC. WebP is another format that the server refuses by content.
test('a photo of another format that is named .jpg is converted to JPEG', async ({ app, store }) => {
  await openFirstProduct(app, store);
  const dataUrl = await app.evaluate(() => document.createElement('canvas').toDataURL('image/webp'));
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await chooseFile(app, 'Library', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

  const [image] = await saveProductImages(app, store);

  expect((await fetch(store.url + image.src)).headers.get('content-type')).toBe('image/jpeg');
});

test('a renamed non-image is refused', async ({ app, store }) => {
  await openFirstProduct(app, store);

  await chooseFile(app, 'Library', buildFile('notes.jpg', 'image/jpeg', 'plain text'));

  await expect(getVisibleText(app, 'That photo could not be opened. Try another.')).toBeVisible();
});

test('a banner is created with an image and a web address', async ({ app, store }) => {
  await openMenuScreen(app, 'Store settings');
  await getButton(app, /^Banners/).click();
  await getButton(app, 'Add banner').click();
  await chooseFile(app, 'Library', await createTransparentPng(app, { width: 1200, height: 600 }));
  await app.getByRole('radio', { name: 'Web page' }).click();
  await getField(app, 'Web address').fill('shop.example.com/offers');

  await getButton(app, 'Create banner').click();

  await expect(getButton(app, 'Banner: shop.example.com/offers')).toBeVisible();
  expect(await fetchBanners(store.client)).toMatchObject([
    { targetType: 'url', target: 'https://shop.example.com/offers', placement: 'both' },
  ]);
});

test.describe('a brand document', () => {
  async function uploadDocument(page, store, content) {
    await createFirstProduct(store.client);
    await openMenuScreen(page, 'Brands');
    await getButton(page, /^Valdeluna/).click();
    await chooseFile(page, 'Add PDF', buildFile('Spring catalogue.pdf', 'application/pdf', content));
    await getButton(page, 'Upload').click();
  }

  test('opens with the content that was uploaded', async ({ app, store }) => {
    await uploadDocument(app, store, '%PDF-1.4\n%%EOF\n');
    const download = app.waitForEvent('download');

    await getButton(app, 'Open Spring catalogue').click();

    expect(await readFile(await (await download).path(), 'utf8')).toBe('%PDF-1.4\n%%EOF\n');
  });

  test('is refused if it is not a PDF', async ({ app, store }) => {
    await uploadDocument(app, store, 'plain text');

    await expect(getVisibleText(app, 'This file is not a PDF.')).toBeVisible();
  });
});
