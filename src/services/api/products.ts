import type { ApiClient } from './client';
import { fetchPage, type Page, type PageParams } from './paging';
import type { NewProduct, Product, ProductImage, ProductPatch } from './schema';
import { type FileUpload, uploadFile } from './upload';

export function fetchProductPage(client: ApiClient, params: PageParams): Promise<Page<Product>> {
  return fetchPage(client, '/products', params);
}

export async function fetchProduct(client: ApiClient, productId: number): Promise<Product> {
  return (await client.get<Product>(`/products/${productId}`)).data;
}

export async function createProduct(client: ApiClient, product: NewProduct): Promise<Product> {
  return (await client.post<Product>('/products', product)).data;
}

export async function updateProduct(
  client: ApiClient,
  productId: number,
  patch: ProductPatch,
): Promise<Product> {
  return (await client.patch<Product>(`/products/${productId}`, patch)).data;
}

export function uploadProductImage(
  client: ApiClient,
  productId: number,
  upload: FileUpload,
): Promise<ProductImage> {
  return uploadFile(client, `/products/${productId}/images`, upload);
}

export async function reorderProductImages(
  client: ApiClient,
  productId: number,
  imageIds: number[],
): Promise<Product> {
  return (await client.put<Product>(`/products/${productId}/images/order`, { imageIds })).data;
}

export async function deleteProductImage(
  client: ApiClient,
  productId: number,
  imageId: number,
): Promise<void> {
  await client.delete(`/products/${productId}/images/${imageId}`);
}
