import type { FileChooser, Page } from '@playwright/test';
import type { ImageSize } from '../../src/domain/media';
import { createBrand } from '../../src/services/api/brands';
import type { ApiClient } from '../../src/services/api/client';
import { createProduct } from '../../src/services/api/products';
import { getButton } from './locators';

export async function createFirstProduct(client: ApiClient) {
  const brand = await createBrand(client, { name: 'Valdeluna', minOrder: '0.00' });
  await createProduct(client, {
    name: 'Picual 1 l',
    sku: 'VL-2000',
    brandId: brand.id,
    price: '12.50',
    stock: 7,
  });
}

export async function openMenuScreen(page: Page, name: string) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

export function buildFile(name: string, mimeType: string, content: string) {
  return { name, mimeType, buffer: Buffer.from(content) };
}

export async function createTransparentPng(page: Page, size: ImageSize) {
  const dataUrl = await page.evaluate(
    (canvasSize) => Object.assign(document.createElement('canvas'), canvasSize).toDataURL(),
    size,
  );
  return { name: 'image.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Taps the button that opens the file chooser, and picks `files`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}
